import moment from 'moment-timezone';

const DAY_FORMAT = 'YYYY-MM-DD';

export type Instant = Date | number | string;

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

/** The calendar day on which an instant falls in a time zone. */
export function dayIn(timeZone: string, at: Instant = Date.now()): string {
  return moment(at).tz(timeZone).format(DAY_FORMAT);
}

/** The first instant of a calendar day in a time zone, in milliseconds. */
export function startOfDayIn(timeZone: string, day: string): number {
  return moment.tz(day, DAY_FORMAT, timeZone).valueOf();
}

export function addDays(day: string, days: number): string {
  return moment.utc(day, DAY_FORMAT).add(days, 'days').format(DAY_FORMAT);
}

export function addYears(day: string, years: number): string {
  return moment.utc(day, DAY_FORMAT).add(years, 'years').format(DAY_FORMAT);
}

export function daysBetween(from: string, to: string): number {
  return moment.utc(to, DAY_FORMAT).diff(moment.utc(from, DAY_FORMAT), 'days');
}

export function formatDay(day: string, pattern = 'D MMM YYYY'): string {
  return moment.utc(day, DAY_FORMAT).format(pattern);
}

export function formatInstant(
  timeZone: string,
  at: Instant,
  pattern = 'D MMM YYYY, HH:mm',
): string {
  return moment(at).tz(timeZone).format(pattern);
}

/** The instant at which the clocks of a time zone show a day and an `HH:mm` time. */
export function instantAt(timeZone: string, day: string, time: string): string {
  return moment
    .tz(`${day} ${time}`, `${DAY_FORMAT} HH:mm`, timeZone)
    .toISOString();
}
