export const routes = {
  names: {
    toPlace: 'To {{place}}',
    abStreet: 'Along {{street}}',
    ab: 'My route',
    loopStreet: '{{street}} loop',
    loop: 'My loop',
  },
  map: {
    credit: '© OpenStreetMap contributors',
    route: 'Map of the route',
    builder: 'Map of your start and destination',
    start: 'Start of the route',
    end: 'Destination',
    shadowsAt: 'Shadows at {{time}}',
    darkAt: 'After dark · {{time}}',
    wholeRoute: 'Show the whole route',
  },
  exposure: {
    shaded: 'Shaded',
    partial: 'Partial',
    exposed: 'In sun',
    summary:
      '{{shaded}}% of the way is shaded, {{partial}}% partly shaded and {{exposed}}% in sun',
  },
  builder: {
    mode: 'Kind of route',
    modes: { ab: 'A to B', loop: 'Loop' },
    persona: 'Who is going',
    start: 'From',
    end: 'To',
    loopStart: 'Start and finish',
    endpoint: '{{field}}: {{value}}',
    myLocation: 'My location',
    placeholders: { start: 'Choose a start', end: 'Where to?' },
    swap: 'Swap start and destination',
    generate: 'Generate',
    generating: 'Planning…',
    loopMeasure: 'Measure the loop by',
    loopMeasures: { distance: 'Distance', duration: 'Time' },
    loopLength: 'Loop length',
  },
  status: {
    locationOff: {
      title: 'Location is off',
      message: 'You can still plan between two addresses.',
    },
    loopNeedsLocation: {
      title: 'Loops need your location',
      message:
        'A loop starts and ends where you are. Allow location, or plan from A to B.',
    },
    allowLocation: 'Allow location',
    outsideCoverage: {
      title: 'You’re outside the covered area',
      message: 'You can plan routes in {{regions}}.',
    },
    offline: {
      title: 'You’re offline',
      message:
        'New routes need a connection. Saved routes are in your Library.',
    },
  },
  departure: {
    title: 'When are you leaving?',
    now: 'Leave now',
    at: 'Leave at {{time}}',
    onDay: '{{day}} at {{time}}',
    hint: 'Changes the departure time',
  },
  search: {
    titles: { start: 'Start from', end: 'Go to' },
    field: 'Address or place',
    chooseOnMap: 'Choose on the map',
    searching: 'Searching',
    unnamed: 'Unnamed place',
    noMatches: {
      title: 'Nothing matches “{{text}}”',
      message:
        'Check the spelling, try just the street name, or choose the spot on the map.',
    },
    failed: {
      title: 'Search isn’t available',
      message: 'Dapple can’t reach its server. Check your connection.',
    },
  },
  pick: {
    titles: {
      start: 'Move the map to your start',
      end: 'Move the map to your destination',
    },
    pin: 'Dropped pin',
    confirm: 'Use this spot',
  },
  failures: {
    startOutsideCoverage: {
      title: 'Your start is outside the covered area',
      message:
        'Dapple has no streets near there. Choose a start on the detailed part of the map.',
    },
    endOutsideCoverage: {
      title: 'Your destination is outside the covered area',
      message:
        'Dapple has no streets near there. Choose a place on the detailed part of the map.',
    },
    tooFar: {
      title: 'That’s too far',
      message:
        'Dapple plans routes of up to {{maxRoute}}. Choose somewhere nearer.',
    },
    loopOutOfRange: {
      title: 'That loop is out of range',
      message:
        'Loops can be {{minLoop}} to {{maxLoop}} long. Choose another time or distance.',
    },
    tooClose: {
      title: 'You’re already there',
      message: 'The start and the destination are almost the same spot.',
    },
    noRoute: {
      title: 'No route connects these places',
      message:
        'They may be cut off by water, a motorway or private land. Try a spot on a nearby street.',
    },
    noLoop: {
      title: 'No loop starts here',
      message:
        'There are too few open paths nearby. Try starting from another street.',
    },
    noStepFreeRoute: {
      title: 'No step-free route exists',
      message:
        'Every mapped way there has steps. Try another entrance or a nearby street.',
    },
    noStepFreeLoop: {
      title: 'No step-free loop exists',
      message:
        'Every mapped loop from here has steps. Try starting from another street.',
    },
    loopLength: {
      title: 'No loop of that length fits here',
      message: 'The nearest that these streets allow is {{nearest}}.',
    },
    locationUnavailable: {
      title: 'Dapple can’t find your location',
      message:
        'Check that location is on and try again outdoors, or start from an address.',
    },
    rateLimited: {
      title: 'That’s a lot of routes',
      message: 'Wait a minute, then try again.',
    },
    busy: {
      title: 'Dapple is busy right now',
      message: 'Your plan is still here. Try again in a moment.',
    },
    unreachable: {
      title: 'Dapple can’t reach its server',
      message:
        'Check your connection and try again. Saved routes are in your Library.',
    },
    unexpected: {
      title: 'That route couldn’t be planned',
      message:
        'Something went wrong on our side. Your plan is still here, so try again.',
    },
  },
  remedies: {
    retry: 'Try again',
    editStart: 'Change the start',
    editEnd: 'Change the destination',
    editLoop: 'Change the length',
    useNearestLength: 'Plan a {{nearest}} loop',
  },
  candidates: {
    group: 'Routes to choose from',
    labels: {
      mostShade: 'Most shade',
      mostSun: 'Most sun',
      bestOverall: 'Best overall',
      mostDirect: 'Most direct',
      shorter: 'Shorter',
      balanced: 'Balanced',
      alternative: 'Alternative',
      anotherWay: 'Another way',
    },
    shade: 'shade',
    sun: 'sun',
    comfort: 'Comfort {{score}}',
  },
  comparison: {
    direct: 'This is also the most direct way',
    shade: '{{pct}}% shade vs {{directPct}}% on the direct way',
    sun: '{{pct}}% sun vs {{directPct}}% on the direct way',
    withDetour: '{{benefit}} · {{duration}} longer',
    longer: '{{duration}} longer than the direct way',
    similar: 'About as quick as the direct way',
    avoidsSlopes: 'Avoids the steep direct way, and is {{distance}} longer',
    avoidsSteps:
      'Avoids the steps on the direct way, and is {{distance}} longer',
    loop: 'Ends where you start',
  },
  preview: {
    details: 'Details',
    lessDetail: 'Less',
    save: 'Save route',
    unsave: 'Remove from saved routes',
    saved: 'Saved to your Library',
    removed: 'Removed from your Library',
    updating: 'Updating for the current sun and weather…',
    weather: 'Feels like {{feels}}',
    uv: 'UV {{uv}}',
    forecastCredit: 'Forecast by Open-Meteo.com',
    missing: {
      title: 'No route to show',
      message: 'Plan a route, or pick one from your Library.',
    },
  },
  notices: {
    shade_geometry_only: {
      title: 'Shade geometry only',
      message: 'There’s no forecast, so heat, UV and wind aren’t counted.',
    },
    weather_stale: {
      title: 'The forecast is stale',
      message: 'It could be up to 6 hours old, so the weather may differ.',
    },
    sun_down: {
      title: 'The sun is down',
      message:
        'Shade makes no difference at this time. Some paths may be unlit.',
    },
    outdated: {
      title: 'The sun has moved on',
      message: 'This shade and weather are for an earlier time.',
      action: 'Update for now',
    },
    changed: {
      title: 'The map has changed here',
      message:
        'This route can’t be checked, and its figures are from {{day}}, {{time}}. Plan it again to be sure.',
    },
    steps: {
      title: 'This route now has steps',
      message:
        'The map shows no ramp beside them. Plan it again for a step-free way. Its figures are from {{day}}, {{time}}.',
    },
    stored: {
      title: 'Stored figures · {{day}}, {{time}}',
      unreachable:
        'Dapple can’t reach its server, so shade and weather aren’t up to date. You can still start.',
      failed:
        'They couldn’t be updated, so shade and weather may differ. You can still start.',
    },
  },
  terrain: {
    noSteps: 'No steps',
    hasSteps: 'Has steps',
    hasRampedSteps: 'Steps with a ramp',
    maxSlope: 'Max slope {{grade}}%',
    estimatedMaxSlope: 'Est. max slope {{grade}}%',
    slopesUnknown: 'Slopes unknown',
    slopesPartlyUnknown: 'Some slopes unknown',
    restStopCount_one: '{{count}} rest stop',
    restStopCount_other: '{{count}} rest stops',
    noRestStops: 'No rest stops',
    longGap: '{{distance}} with no seat',
    roughSurface: '{{distance}} of cobbles or sand',
    steepest: 'Steepest slope',
    unknown: 'Unknown',
    restStops: 'Rest stops',
    longestGap: 'Longest gap',
    estimated: 'Slopes are estimated; short slopes may be missing.',
    allUnknown:
      'Slopes are unknown here, because this area has no height data. The route may be steep.',
    partlyUnknown: 'Slopes are unknown for {{distance}} of this route.',
    rough: '{{distance}} is on cobbles or sand.',
    chart: 'Height along the route, from {{lowest}} to {{highest}}',
    restChart: 'Where the rest stops are along the route',
    chartHint: 'Touch the chart to see the spot on the map',
    readout: '{{distance}} along · {{elevation}} high',
  },
  flags: {
    steepTotal: '{{distance}} is steeper than {{cap}}%',
    stepsTotal_one: 'This route has steps',
    stepsTotal_other: 'This route has {{count}} flights of steps',
    andSteps: '{{slope}}, and there are steps',
    noGentlerWay: 'There is no gentler way.',
    noStepFreeWay: 'There is no way round the steps.',
    hasRamp: 'The map shows a ramp beside the steps.',
    seeParts: 'Look for the red marks on the map.',
    section: 'Take care here',
    uphill: '{{distance}} uphill, up to {{grade}}%',
    downhill: '{{distance}} downhill, up to {{grade}}%',
    steps: '{{distance}} of steps',
    rampedSteps: '{{distance}} of steps with a ramp',
    onStreet: 'On {{street}}, {{distance}} from the start.',
    unnamed: '{{distance}} from the start.',
    atStartOnStreet: 'On {{street}}, right at the start.',
    atStart: 'Right at the start.',
    restAfter: 'There’s a seat just after it.',
    restBefore: 'There’s a seat just before it.',
    offerShortest: {
      title: 'The gentle way is much longer',
      message:
        'The direct way is {{distance}} ({{duration}}), but it has steep parts or steps.',
      action: 'See the direct way',
    },
    backToGentle: 'Back to the gentle way',
  },
  amenities: {
    restSection: 'Rest stops',
    facilitySection: 'Water and toilets',
    kinds: {
      bench: 'Bench',
      shelter: 'Shelter',
      picnic_table: 'Picnic table',
      water: 'Drinking water',
      toilets: 'Toilets',
    },
    along: '{{distance}} from the start',
    atStart: 'At the start',
    shaded: 'In shade',
    exposed: 'In sun',
    showAll: 'Show all {{count}}',
    showFewer: 'Show fewer',
  },
  guide: {
    title: 'Street by street',
    sheltered: 'Out of the wind',
    steep: 'Steep',
    steps: 'Steps',
  },
} as const;
