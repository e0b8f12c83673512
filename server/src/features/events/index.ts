import { eventInputSchema, eventSchema } from '@hunting/core/events';
import { sql } from '../../database';
import type { Feature } from '../Feature';
import { openListRoutes } from '../openListRoutes';

export const eventsFeature: Feature = {
  routes: openListRoutes({
    table: 'events',
    fields: sql`*, competition_id is not null and app.is_draft(competition_id) as competition_is_draft`,
    noun: 'an event',
    record: eventSchema,
    input: eventInputSchema,
    orderBy: ['starts_at', 'id'],
    toRow: (event) => ({
      ...event,
      place: event.place || null,
      competition_id: event.competition_id ?? null,
    }),
  }),
};
