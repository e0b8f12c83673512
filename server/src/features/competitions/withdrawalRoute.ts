import { registrationSchema } from '@hunting/core/competitions';
import { sql } from '../../database';
import { route } from '../../http';
import { registrationColumns } from './queries';

export const withdrawalRoute = route({
  method: 'DELETE',
  url: '/staff/registrations/:id',
  access: 'staff',
  summary: "Cancel a member's registration at any time, and tell them",
  response: registrationSchema,
  handler: ({ db, params: { id } }) =>
    db.json(
      sql`select ${registrationColumns} from app.cancel_registration(${id}, by_staff => true)`,
    ),
});
