export const common = {
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  openSettings: 'Open settings',
  tabs: {
    Home: 'Home',
    Plan: 'Plan',
    Library: 'Library',
    Progress: 'Progress',
    Settings: 'Settings',
  },
  failedWrite:
    'Your latest changes aren’t saved. Your phone may be out of space.',
  crash: {
    title: 'Something went wrong',
    body: 'Dapple couldn’t show this screen. Your routes and walks are still on your phone.',
  },
} as const;
