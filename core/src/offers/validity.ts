import { addYears, daysBetween } from '../dates';

const NEW_FOR_DAYS = 7;
const ENDING_WITHIN_DAYS = 7;

export interface Validity {
  valid_from: string;
  valid_to: string;
}

/** `today` is the federation's day. Both ends count. */
export function isValidOn(offer: Validity, today: string): boolean {
  return offer.valid_from <= today && today <= offer.valid_to;
}

export function isNewOn(offer: Validity, today: string): boolean {
  const age = daysBetween(offer.valid_from, today);
  return age >= 0 && age < NEW_FOR_DAYS;
}

/** Days left once the end is near, 0 on the last day; otherwise null. */
export function endsInDays(offer: Validity, today: string): number | null {
  const days = daysBetween(today, offer.valid_to);
  return days >= 0 && days <= ENDING_WITHIN_DAYS ? days : null;
}

/** The same dates in the first later year in which they are not yet over. */
export function nextSeason(offer: Validity, today: string): Validity {
  let years = 1;
  while (addYears(offer.valid_to, years) < today) years += 1;
  return {
    valid_from: addYears(offer.valid_from, years),
    valid_to: addYears(offer.valid_to, years),
  };
}
