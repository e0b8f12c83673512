const discarding = {
  button: 'Discard',
  buttonFor: (name: string): string => `Discard ${name}`,
  title: (name: string): string => `Discard “${name}”?`,
  cancel: 'Keep',
  done: 'Discarded',
  notDone: 'Not discarded',
};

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
  cannotWrite: 'This phone’s storage cannot be written.',
  changedMeanwhile:
    'The server has answered in the meantime. Look at it again.',
  beingDeleted:
    'This is being deleted. To keep it, undo the delete under More, Unsent.',
  unreadable: 'This phone’s storage could not be read.',
  contentMissing: 'Its content is no longer on this phone.',
  photoMissing: 'Its file is no longer on this phone.',
  photoRefused: (reason: string): string => `A photo was not sent. ${reason}`,

  queued: 'Queued',
  toBeDeleted: 'To be deleted',
  photosQueued: (count: number): string =>
    count === 1 ? '1 photo queued' : `${count} photos queued`,
  sending: 'Sending',
  sendingPhoto: (number: number, count: number): string =>
    `Sending photo ${number} of ${count}`,
  notSent: 'Not sent',
  changeNotSent: 'Change not sent',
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
  nameWithExcerpt: (label: string, excerpt: string, cut: boolean): string =>
    `${label}: ${excerpt}${cut ? '…' : ''}`,
  describe: (what: string, when: string): string => `${what} · ${when}`,
  what: {
    markers: {
      create: 'New marker',
      import: 'Imported markers',
      edit: 'Changes to a marker',
      delete: 'Deleting a marker',
      restore: 'Undoing the delete of a marker',
      retract: 'Discarding changes to a marker',
    },
    grounds: {
      create: 'New ground',
      import: 'Imported grounds',
      edit: 'Changes to a ground',
      delete: 'Deleting a ground',
      restore: 'Undoing the delete of a ground',
      retract: 'Discarding changes to a ground',
    },
    incidents: {
      create: 'Incident report',
      import: 'Incident reports',
      edit: 'Changes to a report',
      delete: 'Deleting a report',
      restore: 'Undoing the delete of a report',
      retract: 'Discarding a report’s changes or photos',
    },
    zones: {
      create: 'New zone',
      import: 'Imported zones',
      edit: 'Changes to a zone',
      delete: 'Deleting a zone',
      restore: 'Undoing the delete of a zone',
      retract: 'Discarding changes to a zone',
    },
  },
  waysOut: {
    withdraw: {
      ...discarding,
      message:
        'It may have reached the server, so it is deleted there first, and only then erased from this phone. Until then you can undo this here.',
    },
    drop_changes: {
      ...discarding,
      message:
        'The changes or photos that have not been sent will be erased. What has already reached the server stays.',
    },
    drop_import: {
      ...discarding,
      message:
        'They will not be sent. Any that have already reached the server stay.',
    },
    drop_refused_delete: {
      button: 'Let it stay',
      buttonFor: (name: string): string => `Let ${name} stay`,
      title: (name: string): string => `Give up deleting “${name}”?`,
      message: 'The server refused to delete it, so it stays in your list.',
      cancel: 'Cancel',
      done: 'It stays in your list',
      notDone: 'Nothing was changed',
    },
    drop_copy: {
      ...discarding,
      message:
        'This phone’s copy will be erased, with its photos, and cannot be brought back.',
    },
    drop_lost: {
      ...discarding,
      message:
        'The server does not have it, so this may be the only copy. It will be erased from this phone, with its photos.',
    },
    undo_delete: {
      button: 'Undo',
      buttonFor: (name: string): string => `Undo deleting ${name}`,
      title: (name: string): string => `Undo deleting “${name}”?`,
      message:
        'It goes back in your list. If the delete has already reached the server, you can keep it as a new one, with the photos that this phone has.',
      cancel: 'Cancel',
      done: 'Delete undone',
      notDone: 'Not undone',
    },
  },
  announce: {
    edit: {
      waiting: 'Changes kept on this phone',
      whenSent: 'They are sent as soon as the server can be reached.',
      refused: 'Change not sent',
    },
    delete: {
      waiting: 'Delete queued',
      whenSent: 'It is sent as soon as the server can be reached.',
      refused: 'Not deleted',
    },
    undo: {
      waiting: 'Undo queued',
      whenSent: 'It is sent as soon as the server can be reached.',
      refused: 'Not sent',
    },
  },
  gone: {
    label: 'Deleted on the server',
    title: (name: string): string => `“${name}” has been deleted`,
    elsewhere:
      'It was deleted on another phone, so what you saved here could not be added to it.',
    undoneTooLate: 'Your delete reached the server before you undid it.',
    offer: 'You can keep it as a new one, with the photos that this phone has.',
    noCopy: 'This phone does not hold enough of it to make it again.',
    keep: 'Keep as new',
    keepOne: (name: string): string => `Keep ${name} as new`,
    later: 'Decide later',
    kept: 'Kept as a new one',
  },

  lost: {
    label: 'Missing on the server',
    reason:
      'The federation’s server was restored from a backup that lacks this. This phone has kept its copy.',
    noCopy:
      'The federation’s server was restored from a backup that lacks this, and this phone does not hold enough of it to send it again.',
    what: 'Found missing',
    sendAgain: 'Send again',
    sendOneAgain: (name: string): string => `Send ${name} again`,
    sendAllAgain: 'Send all missing ones again',
    title: 'The server has lost some of your records',
    where: 'This phone has kept them. Send them again under More, Unsent.',
    noRoom:
      'The server has lost some of your records, and this phone needs room to send them again. Free some space.',
  },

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
