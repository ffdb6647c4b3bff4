export const onboarding = {
  progress: 'Step {{step}} of {{count}}',
  notNow: 'Not now',
  locationPromise:
    'Your walks are kept on this phone. Your location is never sold or used for advertising.',
  steps: {
    welcome: {
      title: 'Dapple finds the comfortable way',
      message:
        'Shade when it’s hot, sun when it’s cold, gentle slopes and somewhere to sit. It guides you by voice, even with no signal.',
      action: 'Get started',
    },
    location: {
      title: 'Start from where you are',
      message:
        'With your location, Dapple plans loops from your door and tells you each turn. Without it, you can plan between two addresses.',
      action: 'Continue',
    },
    persona: {
      title: 'How do you go out?',
      message:
        'This sets your pace, your slopes and your paths. You can change it for any route.',
      action: 'Continue',
    },
    dog: {
      title: 'What breed is your dog?',
      message:
        'Some breeds feel the heat sooner, so Dapple warns you earlier. You can skip this.',
      action: 'Continue',
    },
    units: {
      title: 'Miles or kilometres?',
      message: 'For every screen and every spoken cue.',
      action: 'Start using Dapple',
    },
  },
} as const;
