import { eventSchema } from '@hunting/core/events';
import { defineList } from '../../storage/cache';

export const eventsList = defineList({
  name: 'events',
  path: '/events',
  item: eventSchema,
  access: 'anyone',
});
