export const guardian = {
  name: 'Guardian',
  levels: { easy: 'Easy', building: 'Building', high: 'High' },
  chip: {
    level: 'Guardian · {{level}}',
    needsAge: 'Guardian · {{level}} · Add your age',
    unavailable: 'Guardian unavailable',
    hint: 'Shows what Guardian is measuring',
  },
  strainLabel: 'Strain {{strain}} of 100',
  heartRate: 'Heart rate',
  bpm: 'bpm',
  parts: {
    heat: 'Heat',
    cold: 'Cold',
    effort: 'Effort',
    points: '{{part}}: {{strain}} points',
    feelsFor: 'Feels like {{temperature}} for {{duration}}',
    feels: 'Feels like {{temperature}}',
    easing: 'Easing, feels like {{temperature}}',
    notMeasured: 'Not measured',
    collecting: 'Needs 3 minutes of readings',
    sustained: '{{percent}}% of your maximum',
    heatRule:
      'Builds while it feels warmer than {{temperature}}, and faster in the sun.',
    coldRule: 'Builds while it feels colder than {{temperature}}.',
    effortRule: 'Counts when your heart rate stays raised for 3 minutes.',
  },
  details: {
    headlines: {
      easy: 'Taking it easy',
      building: 'Strain is building',
      high: 'Strain is high',
      unavailable: 'Guardian unavailable',
    },
    summary: 'At {{threshold}}, Guardian offers a comfortable way back.',
    returningSummary: 'You’re heading back. Rest whenever you need to.',
    unavailableSummary:
      'It has no forecast and no heart rate to go on. Go by how you feel.',
    noForecast:
      'There is no forecast, so heat and cold aren’t measured. They resume when one arrives.',
    noSensor: 'No watch or strap is paired, so effort isn’t measured.',
    pairSensor: 'Pair a watch or strap',
    noMaxHeartRate:
      'Effort isn’t measured until you add your birth year or your maximum heart rate.',
    addBirthYear: 'Add my birth year',
    headBack: 'Show the way back',
  },
  prompt: {
    title: 'Head back the comfortable way?',
    causes: {
      heat: 'The heat is adding up.',
      cold: 'The cold is adding up.',
      effort: 'Your heart rate has been raised for a while.',
    },
    spoken: '{{cause}} {{question}} {{disclaimer}}',
    notificationBody: '{{cause}} {{disclaimer}}',
    toStart: '{{duration}} back to the start',
    shade: '{{percent}}% shade',
    sun: '{{percent}}% sun',
    steps: 'This way has steps.',
    steep: 'This way has a steep part.',
    oneWay:
      'This way retraces your route. Walk your bike against one-way streets.',
    slopesUnknown: 'Slopes on this way are unknown.',
    atStart: 'You’re at the start already. Accept to finish your walk.',
    noRoute:
      'Dapple can’t find a way there. Rest somewhere sheltered, or go back the way you came.',
    accept: 'Accept',
    dismiss: 'Dismiss',
    destination: 'Destination is nearer · {{duration}}',
    destinationSteps: 'has steps',
    destinationSteep: 'steep',
    bench: 'Bench',
    shadedBench: 'Shaded bench',
    water: 'Water',
    placeDistance: '{{place}} · {{distance}}',
    call: 'Call {{name}}',
    callFailed:
      'This phone couldn’t start the call. The number is {{phoneNumber}}.',
  },
  warning: {
    titles: {
      heat: 'This heat may be too much',
      cold: 'This cold may be too much',
    },
    message:
      'Strain may be high after about {{duration}}. Try a shorter route or another hour.',
  },
  summary: {
    title: 'Strain',
    peak: 'Peak {{strain}} · {{level}}',
    start: 'Start',
    threshold: 'High',
    chartLabel: 'Strain over the walk. It peaked at {{strain}} of 100.',
  },
  settings: {
    sensor: 'Watch or strap',
    sensorUnpaired: 'Pair one to measure effort',
    profile: 'Age and contact',
    profileEmpty: 'Birth year, heart rate, someone to call',
    born: 'Born {{year}}',
    maximum: 'Max {{bpm}} bpm',
  },
  pairing: {
    title: 'Watch or strap',
    unnamedDevice: 'Heart-rate sensor',
    privacy:
      'Your heart rate stays on this phone. It is never uploaded, shared or backed up.',
    watchAppHint:
      'A Wear OS watch with the Dapple app needs no pairing here: it sends your heart rate by itself.',
    scan: 'Search for devices',
    scanAgain: 'Search again',
    forget: 'Forget this device',
    forgotten: '{{name}} forgotten',
    found: 'Tap yours to connect',
    statuses: {
      idle: {
        title: 'Let Guardian feel your effort',
        message:
          'Put on a watch or chest strap that shares heart rate over Bluetooth, then search for it.',
      },
      scanning: {
        title: 'Searching…',
        message: 'Keep your watch or strap close to the phone.',
      },
      finished: {
        title: 'Nothing found',
        message:
          'Wear the strap, or turn on “Broadcast heart rate” on your watch, then search again.',
      },
      failed: {
        title: 'The search stopped',
        message: 'Turn Bluetooth off and on, then search again.',
      },
      bluetoothOff: {
        title: 'Bluetooth is off',
        message: 'Turn it on, and Dapple carries on by itself.',
      },
      permissionDenied: {
        title: 'Dapple can’t use Bluetooth',
        message:
          'Allow Bluetooth or Nearby devices for Dapple in your phone’s settings.',
      },
      unsupported: {
        title: 'This phone can’t pair a sensor',
        message:
          'It has no Bluetooth Low Energy. Guardian still tracks heat and cold.',
      },
      connecting: {
        title: 'Connecting…',
        message: 'Keep your watch or strap close to the phone.',
      },
      connected: {
        title: 'Connected',
        message: 'It connects by itself whenever you start a walk.',
      },
      noContact: {
        title: 'No skin contact',
        message: 'Tighten the watch, or dampen the strap’s pads.',
      },
      signalLost: {
        title: 'Signal lost',
        message:
          'Check that it is on and close by. Dapple keeps trying to reconnect.',
      },
    },
  },
  profile: {
    title: 'Age and contact',
    subtitle: 'All optional, and kept on this phone',
    effortSection: 'To judge your effort',
    birthYear: 'Birth year',
    birthYearHint: 'Used to estimate your maximum heart rate.',
    birthYearError: 'Enter a four-digit year from {{min}} to {{max}}.',
    maxHeartRate: 'Maximum heart rate (bpm)',
    maxHeartRateHint:
      'Replaces the estimate. Heart medication can lower it, so use your doctor’s figure.',
    maxHeartRateError: 'Enter a whole number from {{min}} to {{max}}.',
    contactSection: 'Someone to call',
    contactName: 'Name',
    phoneNumber: 'Phone number',
    phoneNumberHint:
      'Guardian offers this call when strain is high. It never calls by itself.',
    phoneNumberError: 'Enter a phone number, using digits, spaces and +.',
    phoneNumberMissing: 'Add this person’s phone number.',
    saved: 'Saved',
    discardTitle: 'Leave without saving?',
    discard: 'Leave',
    keepEditing: 'Keep editing',
  },
} as const;
