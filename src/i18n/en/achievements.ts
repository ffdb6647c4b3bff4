export const achievements = {
  title: 'Progress',
  outings_one: '{{count}} outing',
  outings_other: '{{count}} outings',
  rings: {
    moving: 'Moving',
    distance: 'Distance',
    goal: '/ {{goal}}',
    summary:
      '{{day}}: {{moving}} of {{movingGoal}} moving, {{distance}} of {{distanceGoal}}',
    closed: 'Both rings closed',
    week: 'Last 7 days',
    openProgress: 'Opens Progress',
  },
  firstWalk: {
    message:
      'Your rings fill as you move. One short walk earns your first badge.',
    action: 'Plan a route',
  },
  totals: { outings: 'Outings', distance: 'In total', badges: 'Badges' },
  badges: {
    sections: { outingCount: 'Outing badges', distanceM: 'Distance badges' },
    new: 'New badge',
    earned: 'Earned {{date}}',
    toGo: '{{amount}} to go',
    toNext: '{{amount}} more to your next one',
    setComplete: 'You have the whole set',
    rules: {
      outingCount:
        'Every completed walk of at least {{distance}} is an outing.',
      distanceM: 'Every walk, run and ride in your Library counts.',
    },
    names: {
      outings_1: 'First light',
      outings_10: 'Finding your stride',
      outings_50: 'Familiar face',
      outings_100: 'All seasons',
      distance_10km: 'Round the park',
      distance_100km: 'Over the hills',
      distance_500km: 'Far horizons',
    },
  },
} as const;
