import { MINUTES_BETWEEN_USES } from '@hunting/core/offers';

export const passPage = {
  valid: 'Valid',
  notValid: 'Not valid',
  offer: 'Offer',
  member: 'Member',
  licenceEnding: (ending: string): string => `Licence ending in ${ending}`,
  recorded: 'Recorded',
  recordUse: 'Record use',
  verdicts: {
    valid: {
      reason: 'Current member',
      advice: 'Tap Record use, then give the discount.',
    },
    recorded: {
      reason: 'Use recorded',
      advice: 'Give the discount. You can close this page.',
    },
    just_used: {
      reason: 'Use already recorded',
      advice: `Another use is not counted within ${MINUTES_BETWEEN_USES} minutes.`,
    },
    used_up: {
      reason: 'Already used',
      advice: 'This member has had every use that the offer allows.',
    },
    offer_ended: {
      reason: 'Offer ended',
      advice: 'This offer no longer applies.',
    },
    offer_not_started: {
      reason: 'Offer not started',
      advice: 'This offer does not apply yet.',
    },
    membership_lapsed: {
      reason: 'Membership lapsed',
      advice: 'This person is not a current member of the federation.',
    },
    too_old: {
      reason: 'Pass too old',
      advice:
        'It may be a screenshot. Ask to see the app, and scan again. If that fails too, the app needs a moment online to correct its clock.',
    },
    too_early: {
      reason: "The phone's clock is wrong",
      advice:
        'Ask the member to open the app online for a moment, and scan again.',
    },
    not_genuine: {
      reason: 'Not a genuine pass',
      advice: "Scan the square code in the member's app again.",
    },
  },
};
