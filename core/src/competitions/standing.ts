import type { Competition, CompetitionStatus } from './competition';

// What to show. The database judges again when a member registers or cancels.

/** An instant, and the federation's day. */
export interface Clock {
  now: number;
  today: string;
}

export function isPast(competition: Competition, today: string): boolean {
  return competition.status === 'finished' || competition.date < today;
}

export function canCancel(competition: Competition, clock: Clock): boolean {
  return (
    !isPast(competition, clock.today) &&
    clock.now <= Date.parse(competition.registration_closes_at)
  );
}

/** The status that staff set, as time has moved it on. */
export function statusAt(
  competition: Competition,
  clock: Clock,
): CompetitionStatus {
  if (competition.status === 'draft') return 'draft';
  if (isPast(competition, clock.today)) return 'finished';
  return canCancel(competition, clock) ? competition.status : 'closed';
}

export function registrationWindow(
  competition: Competition,
  clock: Clock,
): 'not_yet_open' | 'open' | 'closed' {
  if (statusAt(competition, clock) !== 'open') return 'closed';
  return clock.now < Date.parse(competition.registration_opens_at)
    ? 'not_yet_open'
    : 'open';
}
