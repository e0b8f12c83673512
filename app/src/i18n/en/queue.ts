export const queue = {
  unnamedFederation: 'Hunting Federation',
  failures: {
    unreachable: 'The server could not be reached. Check your connection.',
    busy: 'The server is not available right now. Try again shortly.',
    refused: 'The server refused this request.',
  },
  signInToSave: 'Sign in to save this.',
  notSaved:
    'Not saved: this phone’s storage is full or cannot be written. Free some space and try again.',
  notDiscarded: 'Not discarded: this phone’s storage cannot be written.',
  unreadable: 'This phone’s storage could not be read.',
  contentMissing: 'Its content is no longer on this phone.',
  photoMissing: 'Its file is no longer on this phone.',
  photoRefused: (reason: string): string => `A photo was not sent. ${reason}`,
};
