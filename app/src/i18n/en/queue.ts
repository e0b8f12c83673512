export const queue = {
  unnamedFederation: 'Hunting Federation',
  failures: {
    unreachable: 'The server could not be reached. Check your connection.',
    busy: 'The server is not available right now. Try again shortly.',
    refused: 'The server refused this request.',
  },
  tooLarge: 'It is larger than the federation’s server accepts.',
  signInToSave: 'Sign in to save this.',
  notSaved:
    'Not saved: this phone’s storage is full or cannot be written. Free some space and try again.',
  notDiscarded: 'Not discarded: this phone’s storage cannot be written.',
  unreadable: 'This phone’s storage could not be read.',
  contentMissing: 'Its content is no longer on this phone.',
  photoMissing: 'Its file is no longer on this phone.',
  photoRefused: (reason: string): string => `A photo was not sent. ${reason}`,

  queued: 'Queued',
  photosQueued: (count: number): string =>
    count === 1 ? '1 photo queued' : `${count} photos queued`,
  sending: 'Sending',
  sendingPhoto: (number: number, count: number): string =>
    `Sending photo ${number} of ${count}`,
  notSent: 'Not sent',
  overLimit: (most: number): string =>
    `Staff do not have this report yet: a member can send ${most} a day. It goes by itself once the day is over.`,
  goesAgain: 'It stays on this phone, and will be tried again by itself.',

  title: 'Unsent',
  menuDescription: 'What is saved on this phone and waits to be sent',
  emptyTitle: 'Everything has been sent',
  emptyMessage:
    'What you save with no signal waits here, until it can be sent.',
  offline:
    'No connection. All of this is safe on this phone, and will be sent when there is signal. Opening the app then is the surest way.',
  keepOpen:
    'All of this is safe on this phone. It is sent soonest if you keep the app open.',
  needsYou: 'Needs your attention',
  waiting: 'On its way',
  stillOffline: 'No connection yet',
  stillOfflineDetail: 'It will be sent as soon as there is signal.',
  retryAll: 'Send now',
  retryOne: (label: string): string => `Retry ${label}`,
  editOne: (label: string): string => `Edit ${label}`,
  discardOne: (label: string): string => `Discard ${label}`,
  describe: (what: string, when: string): string => `${what} · ${when}`,
  what: {
    markers: {
      create: 'New marker',
      import: 'Imported markers',
      edit: 'Changes to a marker',
      delete: 'Deleting a marker',
    },
    grounds: {
      create: 'New ground',
      import: 'Imported grounds',
      edit: 'Changes to a ground',
      delete: 'Deleting a ground',
    },
    incidents: {
      create: 'Incident report',
      import: 'Incident reports',
      edit: 'Changes to a report',
      delete: 'Deleting a report',
    },
  },
  discardTitle: (label: string): string => `Discard “${label}”?`,
  discardWhole:
    'It will be erased from this phone, with its photos, and cannot be brought back.',
  discardChanges:
    'The changes or photos that could not be sent will be erased. What has already been sent stays.',
  discardDeletion: 'It will not be deleted, and stays in your list.',
  keep: 'Keep',
  discarded: 'Discarded',

  drafts: {
    kept: 'Kept as a draft',
    keptDetail: 'It has not been submitted.',
    notSaved:
      'This draft cannot be saved on the phone. Free some space, or finish it now.',
    photosBusy: 'A photo is still being prepared. Try again in a moment.',
    startAgain: 'Start again',
    discard: {
      title: 'Discard this draft?',
      message: 'The unfinished text and its new photos are erased.',
      confirmLabel: 'Discard',
    },
  },

  openedElsewhere: {
    title: 'This form was opened somewhere else',
    message:
      'What you typed went with it. It can be open in one place at a time.',
    action: 'Continue here',
  },

  problems: {
    crash: {
      title: 'Something went wrong',
      message: 'What you saved is safe on this phone.',
    },
    unreadable: {
      title: 'This phone’s storage cannot be opened',
      message:
        'Nothing has been erased. Unlock the phone, free some space and try again.',
    },
    newer_format: {
      title: 'Update the app',
      message:
        'The data on this phone was saved by a newer version. It has been left as it is, unsent work included.',
    },
  },
};
