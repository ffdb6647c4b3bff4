export const home = {
  greetings: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  seasons: { summer: 'Shade mode', winter: 'Sun mode', neutral: 'Mild mode' },
  newRoute: 'New route',
  planner: 'Planner',
  mapCredit: 'Map © OpenStreetMap contributors',
  favourite: {
    title: 'Favourite walk',
    repeat: 'Repeat your favourite walk, {{name}}. {{description}}',
    shade: '{{distance}} · {{percent}}% shade now',
    sun: '{{distance}} · {{percent}}% sun now',
    dark: '{{distance}} · The sun is down',
    stored: '{{distance}} · {{percent}}% shade when saved',
  },
  recent: {
    title: 'Recent walks',
    seeAll: 'See all',
    repeat: 'Repeat {{name}}',
    emptyTitle: 'Your first walk is waiting',
    emptyMessage:
      'Plan a route. Once you’ve walked it, you can repeat it from here.',
  },
} as const;
