import type {
  CompetitionStatus,
  RegistrationStatus,
} from '@hunting/core/competitions';

export const competitions = {
  title: 'Competitions',
  competition: 'Competition',
  tabs: { open: 'Open', mine: 'My registrations', past: 'Past' },
  none: {
    open: {
      title: 'No competitions are open',
      message: 'New ones appear here when the federation announces them.',
    },
    mine: {
      title: 'No registrations yet',
      message: 'Choose a competition under Open to register.',
    },
    past: { title: 'No past competitions' },
  },
  modality: 'Modality',
  date: 'Date',
  venue: 'Venue',
  capacity: 'Capacity',
  places: (capacity: number): string =>
    `${capacity} ${capacity === 1 ? 'place' : 'places'}`,
  placesLeftLabel: 'Places left',
  placesLeft: (left: number): string =>
    `${left} ${left === 1 ? 'place' : 'places'} left`,
  full: 'Full: waitlist open',
  opensAt: 'Registration opens',
  closesAt: 'Registration closes',
  opensOn: (when: string): string => `Opens ${when}`,
  closed: 'Registration closed',
  rules: 'Rules document',
  register: 'Register',
  category: 'Category',
  chooseCategory: 'Choose a category.',
  confirm: 'Confirm',
  willWait:
    'This competition is full. You will join the waitlist, and move up as places come free.',
  notTold:
    'Competition notifications are off in your profile, so you will not be told when you get a place.',
  registrationStatuses: {
    confirmed: 'Confirmed',
    waitlisted: 'Waitlisted',
    cancelled: 'Cancelled',
  } satisfies Record<RegistrationStatus, string>,
  confirmedIn: (category: string): string =>
    `You have a place. Category: ${category}.`,
  waitingIn: (category: string): string =>
    `You move up as places come free. Category: ${category}.`,
  cancel: 'Cancel registration',
  cancelQuestion: 'Cancel your registration?',
  cancelMessage:
    'You give up your place. Registering again puts you behind anyone who is waiting.',
  cancelForGood:
    'You give up your place. Registration is closed, so you cannot register again.',
  keep: 'Keep it',
  cancelled: 'Registration cancelled',
  notCancelled: 'Not cancelled',

  staff: {
    description: 'Create, edit and export registration lists',
    statuses: {
      draft: 'Draft',
      open: 'Open',
      closed: 'Closed',
      finished: 'Finished',
    } satisfies Record<CompetitionStatus, string>,
    none: 'No competitions yet',
    noneHint: 'Add one with New competition.',
    create: 'New competition',
    edit: 'Edit competition',
    registrations: 'Registration list',
    noRegistrations: 'Nobody has registered yet',
    confirmedOf: (confirmed: number, capacity: number): string =>
      `${confirmed} of ${capacity} confirmed`,
    withdraw: 'Withdraw',
    withdrawName: (name: string): string => `Withdraw ${name}`,
    withdrawQuestion: (name: string): string => `Withdraw ${name}?`,
    withdrawMessage:
      'The member is notified. If a place comes free, it goes to the waitlist.',
    withdrawn: 'Registration withdrawn',
    notWithdrawn: 'Not withdrawn',
    deletedAccount: 'Deleted account',
    listFile: (title: string): string => `Registrations - ${title}.csv`,
    titleField: 'Title',
    categories: 'Categories',
    categoriesHint: 'One on each line.',
    noRules: 'None',
    status: 'Status',
    statusHint: 'Only staff see a draft.',
    saved: 'Competition saved',
    deleted: 'Competition deleted',
    deleteTitle: 'Delete this competition?',
    deleteMessage: 'Only one with no live registrations can be deleted.',
  },
};
