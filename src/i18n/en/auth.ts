export const auth = {
  title: 'Sign in',
  purposes: {
    share: {
      title: 'Sign in to share your walk',
      message:
        'An account keeps your link yours: only you can update it or stop it. Your family won’t need one.',
    },
    closeShare: {
      title: 'Sign in to close your link',
      message:
        'Use the email address that you shared the walk with. The link closes as soon as you’re signed in.',
    },
    deleteAccount: {
      title: 'Sign in to delete your account',
      message:
        'We need to know that the account is yours. You’ll confirm before anything is deleted.',
    },
    general: {
      title: 'No password needed',
      message:
        'An account is only for sharing a walk live. Your routes and walks stay on this phone.',
    },
  },
  email: {
    label: 'Email address',
    placeholder: 'name@example.com',
    hint: 'We’ll email you a link and a code. New here? That creates your account.',
    send: 'Send the link',
    usePasskey: 'Use a passkey',
  },
  code: {
    title: 'Check your email',
    message:
      'We sent a link to {{email}}. Open it on this phone, or enter the code from the same email.',
    label: 'Six-digit code',
    hint: 'It works for 15 minutes. Nothing yet? Look in your spam folder.',
    submit: 'Sign in',
    resend: 'Send it again',
    resent: 'We sent another email.',
    changeEmail: 'Use another address',
  },
  link: {
    verifying: 'Signing you in…',
    expiredTitle: 'This link has expired',
    expiredMessage:
      'A link works once, for 15 minutes. We can send you a new one.',
    requestNew: 'Get a new link',
    failedTitle: 'We couldn’t sign you in',
  },
  signedIn: 'Signed in as {{email}}',
  failures: {
    emailInvalid: 'Enter an email address, like name@example.com.',
    codeIncomplete: 'Enter all six digits.',
    codeInvalid:
      'That code is wrong or has expired. Check it, or send the email again.',
    linkExpired: 'This link has expired.',
    mailUnavailable:
      'We couldn’t send the email just now. Try again in a few minutes.',
    rateLimited:
      'That’s too many tries for now. Open the link in an email we sent you, or try again later.',
    unreachable:
      'Dapple can’t be reached. Check your connection and try again.',
    passkeyMissing:
      'There’s no Dapple passkey on this phone. Sign in by email, then add one in Settings.',
    passkeyFailed: 'The passkey didn’t work. You can always sign in by email.',
    unknown: 'Something went wrong. Please try again.',
  },
  account: {
    title: 'Account',
    signIn: 'Sign in',
    signInHint: 'Only needed to share a walk',
    signedIn: 'Signed in',
    addPasskey: 'Add a passkey',
    addPasskeyHint: 'Sign in with your face, fingerprint or screen lock',
    passkeyAdded: 'Passkey added',
    signOut: 'Sign out',
    signedOut: 'Signed out',
    signOutBlocked:
      'A shared link is still open. Connect to the internet so that it can be closed, then sign out.',
    delete: 'Delete account',
    deleted: 'Your account is deleted.',
    deletedWithData: 'Your account and the data on this phone are deleted.',
    dataDeletionFailed:
      'Your account is deleted, but some data is still on this phone. You can delete it in Settings.',
    confirm: {
      title: 'Delete your account?',
      message:
        'This removes {{email}}, its passkeys and its shared links for good.',
      localData: 'Also delete data on this phone',
      localDataKept: 'Your routes, walks and badges will stay.',
      localDataDeleted: 'Your routes, walks, badges and settings will go too.',
    },
  },
  page: {
    title: 'Finish signing in',
    message: 'Open this link in Dapple, on the phone you walk with.',
    open: 'Open Dapple',
    codeTitle: 'Reading this on another device?',
    codeMessage:
      'Type the six-digit code from the same email into Dapple instead. It works for 15 minutes.',
    incompleteTitle: 'This link is incomplete',
    incompleteMessage:
      'Go back to the email and tap its button, or ask Dapple to send a new one.',
  },
} as const;
