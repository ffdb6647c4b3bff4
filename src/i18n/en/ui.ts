export const ui = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  closeSheet: 'Close this sheet',
  undo: 'Undo',
  showDetails: 'Show details',
  showMore: 'Show more',
  hideDetails: 'Hide details',
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  disclaimer: 'Wellness guidance, not medical advice.',
} as const;
