import { errors } from './errors';
import { label, rule } from './forms';
import { encoding, mapFileErrors, skipped } from './mapFiles';
import { skippedRows, spreadsheetErrors } from './spreadsheets';

/**
 * What both the app and the server say. `{name}` takes a value as it is, `{#name}` takes a number
 * and groups its thousands, and `{@name}` takes other words of this catalogue.
 */
export const en = {
  error: { ...errors, ...mapFileErrors, ...spreadsheetErrors },
  rule,
  label,
  skipped: { ...skipped, ...skippedRows },
  encoding,

  notification: {
    newIncident: 'New incident report {reference}',
    incidentUpdate: 'Report {reference}: {@change}',
    newNote: 'New note',
    noteLeft: 'Staff left you a note.',
    registrationOpen: 'Registration is open',
    promoted: 'You have a place',
    promotedBody: 'Your registration for {title} is now confirmed.',
    withdrawn: 'Registration withdrawn',
    withdrawnBody:
      'The federation has withdrawn your registration for {title}.',
    moved: 'New date or venue',
    movedBody: '{title} is now on {#day} {@month} {year} at {venue}.',
  },
  incidentCategory: {
    poaching_suspicion: 'Poaching suspicion',
    damaged_infrastructure: 'Damaged infrastructure',
    injured_or_dead_animal: 'Injured or dead animal',
    fire_risk: 'Fire risk',
    other: 'Other',
  },
  incidentStatus: {
    submitted: 'Submitted',
    in_review: 'In review',
    resolved: 'Resolved',
    dismissed: 'Dismissed',
  },
  month: {
    jan: 'January',
    feb: 'February',
    mar: 'March',
    apr: 'April',
    may: 'May',
    jun: 'June',
    jul: 'July',
    aug: 'August',
    sep: 'September',
    oct: 'October',
    nov: 'November',
    dec: 'December',
  },
  number: { thousands: ',' },
} as const;
