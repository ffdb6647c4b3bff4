export const common = {
  cancel: 'Cancel',
  delete: 'Delete',
  done: 'Done',
  save: 'Save',
  tryAgain: 'Try again',
  openSettings: 'Open settings',
  tabs: {
    home: 'Home',
    plan: 'Plan',
    library: 'Library',
    progress: 'Progress',
    settings: 'Settings',
  },
  failedWrite: {
    title: 'Your latest changes aren’t saved',
    body: 'Your phone may be out of space. Free some up, then try again.',
  },
  crash: {
    title: 'Something went wrong',
    body: 'Dapple couldn’t show this screen. Your routes and walks are still on your phone.',
  },
} as const;
