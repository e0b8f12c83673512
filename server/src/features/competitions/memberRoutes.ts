import {
  competitionSchema,
  registrationInputSchema,
  registrationSchema,
} from '@hunting/core/competitions';
import { sql } from '../../database';
import { listRoute, route } from '../../http';
import {
  competitionById,
  ownRegistrations,
  registrationColumns,
} from './queries';

export const memberRoutes = [
  route({
    method: 'GET',
    url: '/competitions/:id',
    access: 'member',
    summary: 'One competition',
    response: competitionSchema,
    handler: ({ db, params: { id } }) =>
      db.json(sql`${competitionById(id)} and status <> 'draft'`),
  }),
  listRoute({
    url: '/registrations',
    access: 'member',
    summary: "The caller's confirmed and waitlisted registrations",
    item: registrationSchema,
    list: () => ({
      select: ownRegistrations,
      orderBy: ['created_at', 'id'],
      descending: true,
      trackedAs: ['registrations'],
    }),
  }),
  route({
    method: 'POST',
    url: '/competitions/:id/register',
    access: 'member',
    summary: 'Take a place, or join the waitlist when there is none',
    body: registrationInputSchema,
    response: registrationSchema,
    status: 201,
    handler: ({ db, params: { id }, body: { category }, writeKey }) =>
      db.json(
        sql`select ${registrationColumns} from app.register(${id}, ${category}, ${writeKey})`,
      ),
  }),
  route({
    method: 'DELETE',
    url: '/registrations/:id',
    access: 'member',
    summary:
      'Cancel a registration, giving its place to whoever has waited longest',
    response: registrationSchema,
    handler: ({ db, params: { id } }) =>
      db.json(
        sql`select ${registrationColumns} from app.cancel_registration(${id})`,
      ),
  }),
];
