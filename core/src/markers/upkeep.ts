import { addDays, dayIn, daysBetween } from '../dates';
import type { Marker } from './marker';

type Upkept = Pick<Marker, 'check_interval_days' | 'checks' | 'created_at'>;

export interface Upkeep {
  dueOn: string;
  /** Zero on the due day and negative before it. */
  daysOverdue: number;
}

/** Null without an interval. A marker never checked counts from the day it was made. */
export function upkeepOf(
  marker: Upkept,
  today: string,
  timeZone: string,
): Upkeep | null {
  if (marker.check_interval_days === null) return null;
  const since =
    marker.checks[0]?.checked_on ?? dayIn(timeZone, marker.created_at);
  const dueOn = addDays(since, marker.check_interval_days);
  return { dueOn, daysOverdue: daysBetween(dueOn, today) };
}

export function isOverdue(upkeep: Upkeep | null): boolean {
  return upkeep !== null && upkeep.daysOverdue > 0;
}
