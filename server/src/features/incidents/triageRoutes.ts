import {
  incidentCaseSchema,
  incidentStatuses,
  MOST_TRIAGE_PINS,
  reportedGroundsSchema,
  reviewSchema,
  triageCountsSchema,
  triageFilterSchema,
  triageItemSchema,
  triageMapSchema,
  triageQuerySchema,
} from '@hunting/core/incidents';
import { sql } from '../../database';
import { listRoute, ON_SCROLL, route } from '../../http';
import { countsByStatus, incidentCase, matching, triageItems } from './queries';

export const triageRoutes = [
  listRoute({
    url: '/staff/incidents',
    access: 'staff',
    summary: 'Incidents that match the filters, newest first',
    query: triageQuerySchema,
    item: triageItemSchema,
    list: ({ query }) => ({
      select: triageItems(query),
      orderBy: ['created_at', 'id'],
      descending: true,
      ...ON_SCROLL,
    }),
  }),
  route({
    method: 'GET',
    url: '/staff/incidents/counts',
    access: 'staff',
    summary: 'How many incidents match the filters, by status',
    query: triageFilterSchema,
    response: triageCountsSchema,
    async handler({ db, query }) {
      const rows = await db.rows<{ status: string; count: number }>(
        countsByStatus(query),
      );
      return Object.fromEntries(
        incidentStatuses.map((status) => [
          status,
          rows.find((row) => row.status === status)?.count ?? 0,
        ]),
      );
    },
  }),
  route({
    method: 'GET',
    url: '/staff/incidents/map',
    access: 'staff',
    summary: `Positions of the newest ${MOST_TRIAGE_PINS} incidents that match the filters`,
    query: triageFilterSchema,
    response: triageMapSchema,
    handler: ({ db, query }) =>
      db.json(sql`
        select pins[1:${MOST_TRIAGE_PINS}] as pins, cardinality(pins) > ${MOST_TRIAGE_PINS} as partial
        from (select array(select row_to_json(pin) from (
          select id, reference, category, status, lat, lon from incidents where ${matching(query)}
          order by created_at desc, id desc limit ${MOST_TRIAGE_PINS + 1}) pin) as pins offset 0) newest`),
  }),
  route({
    method: 'GET',
    url: '/staff/incidents/grounds',
    access: 'staff',
    summary: 'The official grounds that have incidents, archived ones too',
    response: reportedGroundsSchema,
    handler: ({ db }) =>
      db.json(sql`
        select array(select row_to_json(ground) from (
          select id, name, registry_code from grounds g
          where (select true from incidents where ground_id = g.id limit 1)
          order by name, id) ground) as grounds`),
  }),
  route({
    method: 'GET',
    url: '/staff/incidents/:id',
    access: 'staff',
    summary: 'One incident with its reporter, history and possible duplicates',
    response: incidentCaseSchema,
    handler: ({ db, params: { id } }) => db.json(incidentCase(id)),
  }),
  route({
    method: 'PUT',
    url: '/staff/incidents/:id',
    access: 'staff',
    summary:
      'Set the status and add notes; with a stale version, nothing is saved',
    body: reviewSchema,
    response: incidentCaseSchema,
    handler({ db, params: { id }, body }) {
      const review = sql`${id}, ${body.status ?? null}, ${body.staff_note || null},
        ${body.internal_note || null}, ${body.version ?? null}`;
      return db.json(
        sql`select app.review_incident(${review}) where not app.repeats_review(${review})`,
        incidentCase(id),
      );
    },
  }),
];
