export const settings = {
  title: 'Settings',
  routes: {
    title: 'Your routes',
    persona: 'Plan for',
    dog: 'Dog',
    bikeLights: 'Bike lights',
    bikeLightsHint: 'Suggest rides after dark',
    season: 'Season',
  },
  seasons: {
    auto: { title: 'Automatic', description: 'Follows this week’s weather' },
    summer: { title: 'Summer', description: 'Always look for shade' },
    winter: { title: 'Winter', description: 'Always look for sun and shelter' },
  },
  guidance: {
    title: 'Guidance',
    units: 'Units',
    voice: 'Voice guidance',
    voiceHint: 'Turns and comfort reminders',
  },
  notice: {
    title: 'Daily notice',
    hint: 'Today’s best hour to go out',
    time: 'Notice time',
    blocked:
      'Notifications are off for Dapple, so the daily notice can’t reach you.',
  },
  data: {
    title: 'Your data',
    export: 'Export everything',
    exportHint: 'Routes, walks, badges (JSON)',
    exportWalk: 'Export a walk',
    exportWalkHint: 'Its track, for other apps (GPX)',
    noWalks: 'Finish a walk first',
    olderWalks: 'Export an older walk from its menu in the Library.',
    delete: 'Delete local data',
    deleteBlocked: 'End your walk first',
    privacy:
      'Routes and walks are kept on this phone. Your location is never sold or used for advertising, and your heart rate is never sent or exported.',
    confirm: {
      title: 'Delete everything on this phone?',
      message:
        'Your routes, walks, badges, settings and offline maps will be deleted. This can’t be undone. If you have an account, it is kept.',
      action: 'Delete everything',
    },
    deleted: 'Your local data was deleted',
    deleteFailed: 'Some data couldn’t be deleted. Try again.',
  },
  about: {
    title: 'About',
    credits: 'Credits',
    creditsHint: 'Maps, weather and open-source work',
    linkFailed: 'No app on this phone can open the link.',
    notMedical: 'Dapple is not a medical device.',
  },
  credits: {
    maps: {
      title: '© OpenStreetMap contributors',
      description: 'Maps and places, under the ODbL',
    },
    weather: {
      title: 'Open-Meteo',
      description: 'Weather forecasts, under CC BY 4.0',
    },
    elevation: {
      title: 'NASA and USGS',
      description: 'Public-domain elevation data',
    },
    typeface: {
      title: 'Pretendard',
      description: 'Typeface, under the SIL Open Font Licence',
    },
    icons: { title: 'Lucide', description: 'Icons, under the ISC licence' },
  },
} as const;
