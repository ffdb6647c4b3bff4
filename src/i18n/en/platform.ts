/** Names of the notification categories in Android's settings. */
export const platform = {
  channel: {
    daily: 'Daily best hour',
    alert: 'Alerts during a walk',
    tracking: 'Walk in progress',
  },
} as const;
