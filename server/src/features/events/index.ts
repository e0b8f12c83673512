import { eventInputSchema, eventSchema } from '@hunting/core/events';
import { sql } from '../../database';
import { recordRoutes } from '../../staffRecords';
import type { Feature } from '../Feature';

export const eventsFeature: Feature = {
  routes: recordRoutes({
    table: 'events',
    noun: 'an event',
    input: eventInputSchema,
    record: eventSchema,
    select: sql`select *, competition_id is not null and app.is_draft(competition_id) as competition_is_draft
      from events`,
    list: () => ({ orderBy: ['starts_at', 'id'] }),
    readers: { access: 'anyone' },
  }),
};
