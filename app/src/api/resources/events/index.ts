import { eventSchema, type CalendarEvent } from '@hunting/core/events';
import { defineList } from '../../storage/cache';
import type { StaffKind } from '../staffRecords';

export const eventsList = defineList({
  name: 'events',
  path: '/events',
  item: eventSchema,
  access: 'anyone',
});

export const staffEvents: StaffKind<CalendarEvent> = {
  path: eventsList.path,
  record: eventSchema,
  list: eventsList,
};
