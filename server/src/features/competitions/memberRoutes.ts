import { idParamsSchema, pageOf, pageQuerySchema } from '@hunting/core/api';
import {
  competitionSchema,
  registrationInputSchema,
  registrationSchema,
} from '@hunting/core/competitions';
import { sql } from '../../database';
import { listPage, route } from '../../http';
import { competitionById, registrationColumns } from './queries';

export const memberRoutes = [
  route({
    method: 'GET',
    url: '/competitions/:id',
    access: 'member',
    summary: 'One competition',
    params: idParamsSchema,
    response: competitionSchema,
    handler: ({ db, params: { id } }) =>
      db.json(sql`${competitionById(id)} and status <> 'draft'`),
  }),
  route({
    method: 'GET',
    url: '/registrations',
    access: 'member',
    summary: "The caller's confirmed and waitlisted registrations",
    query: pageQuerySchema,
    response: pageOf(registrationSchema),
    handler: ({ db, query: { cursor } }) =>
      listPage(db, {
        select: sql`select ${registrationColumns} from registrations
          where profile_id = (select app.caller_id()) and status <> 'cancelled'`,
        orderBy: ['created_at', 'id'],
        descending: true,
        cursor,
      }),
  }),
  route({
    method: 'POST',
    url: '/competitions/:id/register',
    access: 'member',
    summary: 'Take a place, or join the waitlist when there is none',
    params: idParamsSchema,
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
    params: idParamsSchema,
    response: registrationSchema,
    handler: ({ db, params: { id } }) =>
      db.json(
        sql`select ${registrationColumns} from app.cancel_registration(${id})`,
      ),
  }),
];
