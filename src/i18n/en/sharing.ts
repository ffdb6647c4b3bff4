export const sharing = {
  title: 'Share with watchers',
  form: {
    title: 'Let family follow this walk',
    terms: {
      link: 'Anyone with the link sees your route and where you are. They need no app.',
      end: 'It stops by itself when your walk ends, or after 6 hours.',
      health: 'Your heart rate is never shared.',
    },
    watchers: 'Who is it for? (optional)',
    watchersPlaceholder: 'Names, separated by commas',
    watchersHint: 'A reminder for you. You send the link in the next step.',
    name: 'Your name (optional)',
    nameHint: 'Shown to the people watching.',
    replacesLink:
      'You have a link for another route. Sharing this one stops that link.',
    confirm: 'Start sharing',
    signIn: 'Sign in to share',
    errors: {
      tooManyLabels: 'List up to 10 people.',
      labelTooLong:
        'Keep each name to 60 characters, with commas between them.',
      nameTooLong: 'Keep your name to 60 characters.',
    },
  },
  failures: {
    unreachable: 'Sharing needs a connection. Check yours and try again.',
    unknown: 'We couldn’t create the link. Please try again.',
    shareSheet: 'The link couldn’t be sent. Please try again.',
  },
  status: {
    off: 'Share walk',
    waiting: 'Link ready',
    live: 'Sharing live',
    paused: 'Sharing paused',
    signedOut: 'Sharing paused',
  },
  statusMessages: {
    waiting:
      'Your watchers can see the route now. They’ll see where you are once you start walking.',
    live: 'Your watchers can see your route and where you are.',
    paused:
      'Dapple can’t be reached, so your watchers see your last position. Sharing resumes by itself.',
    signedOut:
      'You’ve been signed out. Sign in again so that your watchers can see you.',
  },
  details: {
    link: 'Link',
    watchers: 'For',
    ends: 'Ends',
    endsValue: 'With your walk, or at {{time}}',
    send: 'Send the link',
    stop: 'Stop sharing',
    stopTitle: 'Stop sharing?',
    stopMessage: 'The link will stop working. Your walk carries on.',
    keep: 'Keep sharing',
    stopped: 'Sharing stopped',
    stoppedOffline:
      'Sharing stopped. The link closes as soon as Dapple can be reached.',
    stoppedSignedOut:
      'Sharing stopped. Sign in to close the link, which still shows your last position.',
    hint: 'Opens sharing',
  },
  invitation: 'Follow my walk live on Dapple: {{url}}',
  notices: {
    signIn: 'Sign in',
    signedOutTitle: 'You’ve been signed out',
    signedOutMessage: 'Sign in again so that your watchers can see you.',
    expiringTitle: 'Your link ends at {{time}}',
    expiringMessage: 'A link lasts 6 hours. Send a new one to keep sharing.',
    expiringSpoken:
      'Your sharing link ends soon. Open Dapple to send a new one.',
    linkClosedTitle: 'Sharing has stopped',
    linkClosedMessage:
      'Your link no longer works. Send a new one to keep sharing.',
    otherRouteTitle: 'This walk isn’t shared',
    otherRouteMessage: 'Your link was for another route, so it has stopped.',
    renew: 'Send a new link',
    dismiss: 'Not now',
  },
  unclosedLink: {
    title: 'Your sharing link is still open',
    signedOut:
      'You were signed out, so your watchers still see your last position. Sign in to close the link. Otherwise it closes at {{time}}.',
    signIn: 'Sign in to close it',
    otherAccount:
      'It belongs to another account, so this one can’t close it. It closes at {{time}}.',
    dismiss: 'OK',
  },
  viewer: {
    title: 'Live walk',
    namedTitle: '{{name}}’s walk',
    loading: 'Finding the walk…',
    updated: 'Last update {{ago}}, at {{time}}',
    reconnecting: 'Your connection dropped. Reconnecting…',
    map: 'Map of the walk',
    position: 'Latest position',
    recentre: 'Show the whole walk',
    statuses: {
      notStarted: {
        label: 'Not started yet',
        message:
          'This is the planned route. You’ll see where they are once they set off.',
      },
      moving: {
        label: 'On the move',
        message: 'The map updates by itself as they walk.',
      },
      stationary: {
        label: 'Resting',
        message: 'Stopped for now. Their phone is still sending updates.',
      },
      paused: {
        label: 'Paused',
        message: 'They paused the walk. Their phone is still sending updates.',
      },
      returning: {
        label: 'Heading back',
        message: 'They’re cutting the walk short. The map shows the new route.',
      },
      noSignal: {
        label: 'No signal',
        message:
          'Their phone has stopped sending updates. The dot is where they were last seen. If you’re worried, call them.',
      },
      outdated: {
        label: 'Out of date',
        message: 'The dot is the last position that reached you.',
      },
    },
    ended: 'This walk has ended.',
    endReasons: {
      arrived: 'They arrived.',
      ended: 'The walker ended it.',
      abandoned:
        'There was no movement for 2 hours. If you didn’t expect that, call them.',
      expired:
        'The link expired after 6 hours. If they’re still out, ask for a new one.',
      revoked: 'The walker stopped sharing with this link.',
    },
    unknownTitle: 'We can’t find this walk',
    unknownMessage:
      'The link may be incomplete or old. Ask the walker to send it again.',
    unreachableTitle: 'Can’t reach Dapple',
    unreachableMessage: 'Check your connection. We’ll keep trying.',
  },
} as const;
