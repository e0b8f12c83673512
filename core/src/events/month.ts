import { addDays, daysBetween, formatDay, startOfDayIn } from '../dates';
import type { CalendarEvent } from './event';

/** A month is written `YYYY-MM`. */
export const monthOf = (day: string): string => day.slice(0, 7);

export function addMonths(month: string, months: number): string {
  const first = new Date(`${month}-01T00:00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return monthOf(first.toISOString());
}

function daysOf(month: string): string[] {
  const length = daysBetween(`${month}-01`, `${addMonths(month, 1)}-01`);
  return Array.from(
    { length },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Rows of seven from Monday, with null for the days of other months. */
export function weeksOf(month: string): (string | null)[][] {
  const days = daysOf(month);
  const blanks = Number(formatDay(`${month}-01`, 'E')) - 1;
  return Array.from(
    { length: Math.ceil((blanks + days.length) / 7) },
    (_, week) =>
      Array.from(
        { length: 7 },
        (_, weekday) => days[week * 7 + weekday - blanks] ?? null,
      ),
  );
}

type Timed = Pick<CalendarEvent, 'starts_at' | 'ends_at'>;

/**
 * The days of a month that have events, in order, with their events by start.
 * An event shows on every day that it touches; one that ends at midnight does
 * not touch the next.
 */
export function eventsByDay<Event extends Timed>(
  events: readonly Event[],
  month: string,
  timeZone: string,
): Map<string, Event[]> {
  const spans = events.map((event) => {
    const first = Date.parse(event.starts_at);
    return {
      event,
      first,
      last: Math.max(first, Date.parse(event.ends_at) - 1),
    };
  });
  const during = (
    among: typeof spans,
    from: string,
    until: string,
  ): typeof spans => {
    const start = startOfDayIn(timeZone, from);
    const end = startOfDayIn(timeZone, until);
    return among.filter(({ first, last }) => first < end && last >= start);
  };

  const inMonth = during(
    spans,
    `${month}-01`,
    `${addMonths(month, 1)}-01`,
  ).sort((a, b) => a.first - b.first);
  const byDay = new Map<string, Event[]>();
  for (const day of daysOf(month)) {
    const onDay = during(inMonth, day, addDays(day, 1));
    if (onDay.length > 0)
      byDay.set(
        day,
        onDay.map(({ event }) => event),
      );
  }
  return byDay;
}
