import { eventInputSchema, eventSchema } from '@hunting/core/events';
import type { Feature } from '../Feature';
import { openListRoutes } from '../openListRoutes';

export const eventsFeature: Feature = {
  routes: openListRoutes({
    table: 'events',
    noun: 'an event',
    record: eventSchema,
    input: eventInputSchema,
    orderBy: ['starts_at', 'id'],
    toRow: (event) => ({ ...event, place: event.place || null, competition_id: event.competition_id ?? null }),
  }),
};
