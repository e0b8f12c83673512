import { addDays, dayIn, daysBetween, startOfDayIn } from '../dates';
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

/** Judges thousands of markers at once, so it does its date arithmetic once for each interval. */
export function overdueOn(
  today: string,
  timeZone: string,
): (marker: Upkept) => boolean {
  const cutoffs = new Map<number, { day: string; start: number }>();
  return ({ check_interval_days: interval, checks: [last], created_at }) => {
    if (interval === null) return false;
    let cutoff = cutoffs.get(interval);
    if (!cutoff) {
      const day = addDays(today, -interval);
      cutoff = { day, start: startOfDayIn(timeZone, day) };
      cutoffs.set(interval, cutoff);
    }
    return last
      ? last.checked_on < cutoff.day
      : Date.parse(created_at) < cutoff.start;
  };
}
