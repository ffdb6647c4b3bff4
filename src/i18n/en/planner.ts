export const planner = {
  title: 'Best hours',
  target: {
    route: 'For “{{name}}”',
    area: 'For the streets around {{name}}',
    nearby: 'For the streets around you',
  },
  order: 'Order of the hours',
  orders: { rank: 'Best first', time: 'By time' },
  now: 'Now',
  tomorrowAt: '{{time}} tomorrow',
  rank: 'Rank {{rank}}',
  rowHint: 'Sets this as your departure time',
  feels: { long: 'Feels like {{temperature}}', short: 'Feels {{temperature}}' },
  uv: 'UV {{uv}}',
  light: { shade: 'shade', sun: 'sun', dark: 'dark' },
  rain: 'Rain likely',
  thunder: 'Thunder',
  noForecast: 'No forecast',
  needsLights: 'Needs bike lights',
  betterAt: 'Better at {{time}}',
  leaveAt: 'Leave at {{time}}',
  planRoute: 'Plan a route',
  card: {
    today: 'Best time today',
    tomorrow: 'Best time tomorrow',
    noDaylight: 'No daylight ahead',
    hint: 'Opens the hour planner',
  },
  caveats: {
    noForecast: 'No forecast: ranked by shade geometry only.',
    offline: 'You’re offline. This forecast is from {{age}}.',
    stale: 'This forecast is stale: it is from {{age}}.',
  },
  problems: {
    locationOff: {
      title: 'Location is off',
      message:
        'Allow it for best hours, loops and voice guidance. You can still plan between two addresses.',
    },
    noPosition: {
      title: 'Dapple can’t find you yet',
      message: 'Check that your phone’s location is on, then try again.',
    },
    outsideCoverage: {
      title: 'Dapple doesn’t cover this area yet',
      message: 'You can still plan a route in a city that it covers.',
    },
    routeChanged: {
      title: 'This route no longer fits the map',
      message: 'Plan it again to see its best hours.',
    },
    offline: {
      title: 'No connection',
      message:
        'Best hours need a recent forecast. Your saved routes still work.',
    },
    failed: {
      title: 'Best hours didn’t load',
      message: 'Something went wrong on our side. Try again in a moment.',
    },
  },
  notice: {
    title: 'When to go out today',
    best: '{{hours}} is best for {{name}}',
    open: 'Tap to see the most comfortable hour.',
    openRoute: 'Tap to see the most comfortable hour for {{name}}.',
    earlierForecast:
      'An earlier forecast pointed to {{hours}} for {{name}}. Tap for the latest.',
  },
} as const;
