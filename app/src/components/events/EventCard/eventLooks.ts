import { formatInstant } from '@hunting/core/dates';
import type { CalendarEvent, EventCategory } from '@hunting/core/events';
import type { IconName } from '../../../constants/icons';
import { strings } from '../../../i18n';
import { colors, type Tone } from '../../../theme';

export const categoryLooks: Record<
  EventCategory,
  { icon: IconName; tone: Tone; dot: string }
> = {
  competition: { icon: 'trophy-outline', tone: 'danger', dot: colors.pink },
  season_date: { icon: 'leaf', tone: 'success', dot: colors.green },
  meeting: { icon: 'account-group-outline', tone: 'info', dot: colors.sky },
  other: { icon: 'calendar-star', tone: 'warning', dot: colors.amber },
};

/** When an event is, by the federation's clock. */
export function eventTimes(
  { starts_at, ends_at }: CalendarEvent,
  timeZone: string,
): string {
  const partsOf = (instant: string): { day: string; time: string } => ({
    day: formatInstant(timeZone, instant, 'ddd D MMM YYYY'),
    time: formatInstant(timeZone, instant, 'HH:mm'),
  });
  const from = partsOf(starts_at);
  const until = partsOf(ends_at);
  const oneDay = from.day === until.day;
  if (from.time === '00:00' && until.time === '23:59') {
    return oneDay
      ? `${from.day}, ${strings.events.allDay}`
      : `${from.day} – ${until.day}`;
  }
  const start = `${from.day}, ${from.time}`;
  if (!oneDay) return `${start} – ${until.day}, ${until.time}`;
  return from.time === until.time ? start : `${start}–${until.time}`;
}
