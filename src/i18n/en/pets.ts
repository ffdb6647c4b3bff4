export const pets = {
  mixedBreed: 'Mixed or not sure',
  mixedBreedHint: 'Uses a cautious middle estimate',
  picker: {
    title: 'Your dog’s breed',
    search: 'Search breeds',
    noMatch:
      'No breed matches “{{query}}”. Try a similar breed, or choose the option below.',
  },
  tolerance: {
    low: 'Feels the heat early',
    med: 'Average in the heat',
    high: 'Copes better with heat',
  },
  heat: {
    title: 'Warm for your {{breed}}',
    titleMixed: 'Warm for your dog',
    message:
      'It will reach {{temperature}}. Take water, go slowly and turn back if your dog pants hard.',
    messageFlatFace:
      'It will reach {{temperature}}, and flat-faced dogs overheat quickly. Take water, go slowly and turn back if your dog pants hard.',
  },
  asphalt: {
    title: 'Hot asphalt for {{distance}}',
    message:
      'It can burn paws. If you can’t hold your hand on it, use the verge or the shade.',
  },
  unchecked: {
    title: 'Heat not checked for your dog',
    message:
      'There is no forecast for this walk. Feel the ground before you set off.',
  },
  surfaces: {
    title: 'Under paw',
    soft: 'Grass and earth',
    hard: 'Paving or shaded asphalt',
    sunlitAsphalt: 'Sunlit asphalt',
  },
  spoken: {
    heat: 'It has reached {{temperature}}, which is warm for your dog. Slow down and offer water.',
    asphalt:
      'The asphalt here is in the sun and may be hot for paws. Use the verge if you can.',
  },
} as const;
