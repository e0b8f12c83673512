import { randomUUID } from 'node:crypto';
import { DONE, doneSchema } from '@hunting/core/api';
import {
  incidentChangesSchema,
  incidentSchema,
  newIncidentSchema,
} from '@hunting/core/incidents';
import { limits } from '@hunting/core/limits';
import { type Sql, sql } from '../../database';
import { listRoute, route } from '../../http';
import { deleteStands } from '../deleteStands';
import { ownIncidents } from './queries';

const ownIncident = (id: string): Sql => sql`${ownIncidents} and i.id = ${id}`;

export const reportRoutes = [
  listRoute({
    url: '/incidents',
    access: 'member',
    summary: 'Your incident reports, newest first',
    item: incidentSchema,
    list: () => ({
      select: ownIncidents,
      orderBy: ['created_at', 'id'],
      descending: true,
      trackedAs: ['incidents', 'grounds', 'archived_grounds'],
    }),
  }),
  route({
    method: 'POST',
    url: '/incidents',
    access: 'member',
    summary: `Report an incident, at most ${limits.incidentsPerDay} a day; repeating its id changes nothing`,
    body: newIncidentSchema,
    response: incidentSchema,
    status: 201,
    handler: ({ db, body: { id = randomUUID(), ...report } }) =>
      db.json(
        sql`select app.report_incident(${id}, ${JSON.stringify(report)}::text::jsonb)`,
        ownIncident(id),
      ),
  }),
  route({
    method: 'PUT',
    url: '/incidents/:id',
    access: 'member',
    summary: 'Change some fields of your report, until staff take it up',
    body: incidentChangesSchema,
    response: incidentSchema,
    handler: ({ db, params: { id }, body, writeKey }) =>
      db.json(
        sql`select app.revise_incident(${id}, ${JSON.stringify(body)}::text::jsonb, ${writeKey})`,
        ownIncident(id),
      ),
  }),
  route({
    method: 'DELETE',
    url: '/incidents/:id',
    access: 'member',
    summary: 'Withdraw your report for good, until staff take it up',
    response: doneSchema,
    async handler({ db, params: { id }, writeKey }) {
      await db.rows(
        sql`select app.withdraw_incident(${id}) where ${deleteStands(id, writeKey)}`,
      );
      return DONE;
    },
  }),
];
