export const profile = {
  personas: {
    walker: 'Walker',
    runner: 'Runner',
    cyclist: 'Cyclist',
    senior: 'Senior',
    pet: 'Pet owner',
    stroller: 'Stroller',
  },
  personaDescriptions: {
    walker: 'A comfortable, everyday pace',
    runner: 'A faster pace, with the same comfort',
    cyclist: 'Roads and paths open to bikes',
    senior: 'Gentle slopes and places to sit',
    pet: 'Grass, earth and shade for paws',
    stroller: 'No steps, gentle slopes, rest stops',
  },
  units: { metric: 'Metric', imperial: 'Imperial' },
  unitDescriptions: { metric: 'Kilometres and °C', imperial: 'Miles and °F' },
} as const;
