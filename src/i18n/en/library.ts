export const library = {
  title: 'Library',
  search: 'Search by name',
  sections: { label: 'Show', routes: 'Saved routes', walks: 'History' },
  empty: {
    title: 'No walks yet — plan your first route.',
    message:
      'Routes you save and walks you finish are kept here, on your phone.',
    action: 'Plan a route',
    routes: {
      title: 'No saved routes',
      message:
        'Save a route from its preview, or favourite a walk, to keep it here.',
    },
    walks: {
      title: 'No finished walks',
      message:
        'Start one of your saved routes and it will appear here afterwards.',
    },
  },
  noMatch: {
    title: 'Nothing matches “{{query}}”',
    message: 'Check the spelling, or try fewer letters.',
    action: 'Show everything',
  },
  favourite: 'Favourite',
  unfinished: 'Not finished',
  shade: '{{percent}}% shade',
  modes: { ab: 'A to B', loop: 'Loop' },
  repeat: 'Repeat {{name}}',
  more: 'More for {{name}}',
  actions: {
    repeat: 'Repeat',
    repeatHint: 'The same way, in today’s weather',
    addFavourite: 'Add to favourites',
    removeFavourite: 'Remove from favourites',
    rename: 'Rename',
    exportGpx: 'Export as GPX',
  },
  rename: { label: 'Name', blank: 'Enter a name.' },
  deleted: 'Deleted “{{name}}”',
  unreadableWalk: 'This walk is damaged and can’t be read. You can delete it.',
  exportFailed:
    'The export couldn’t be shared. Check that your phone has free space, then try again.',
} as const;
