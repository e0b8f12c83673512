import { eventInputSchema, eventSchema } from '@hunting/core/events';
import { sql } from '../../database';
import { recordRoutes } from '../../staffRecords';
import type { Feature } from '../Feature';

const allEvents = sql`select *, competition_id is not null and app.is_draft(competition_id) as competition_is_draft
  from events`;

export const eventsFeature: Feature = {
  lists: [
    {
      name: 'events',
      access: 'anyone',
      item: eventSchema,
      select: allEvents,
      follows: {
        draft_competitions: (ids) =>
          sql`select id from events where competition_id = any(${ids})`,
      },
    },
  ],
  routes: recordRoutes({
    table: 'events',
    noun: 'an event',
    input: eventInputSchema,
    record: eventSchema,
    select: allEvents,
    list: () => ({
      orderBy: ['starts_at', 'id'],
      trackedAs: ['events', 'draft_competitions'],
    }),
    readers: { access: 'anyone' },
  }),
};
