import { eventSchema, type CalendarEvent } from '@hunting/core/events';
import { byTime } from '../../../helpers/byTime';
import { defineList } from '../../storage/cache';
import type { StaffKind } from '../staffRecords';

export const eventsList = defineList({
  name: 'events',
  item: eventSchema,
  access: 'anyone',
  order: byTime('starts_at'),
});

export const staffEvents: StaffKind<CalendarEvent> = {
  path: '/events',
  record: eventSchema,
  list: eventsList,
};
