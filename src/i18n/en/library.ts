export const library = {
  title: 'Library',
  empty: { title: 'No walks yet — plan your first route.' },
} as const;
