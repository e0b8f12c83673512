import { profileChangesSchema, profileSchema } from '@hunting/core/accounts';
import { DONE, doneSchema } from '@hunting/core/api';
import { setColumns, sql } from '../../database';
import { route } from '../../http';
import { deleteAccount } from './deleteAccount';
import { callerId, ownProfile, profileColumns } from './queries';

export const profileRoutes = [
  route({
    method: 'GET',
    url: '/me',
    access: 'signed_in',
    summary: "The caller's profile",
    response: profileSchema,
    handler: ({ db }) => db.json(ownProfile),
  }),
  route({
    method: 'PUT',
    url: '/me',
    access: 'signed_in',
    summary: 'Change the notification toggles',
    body: profileChangesSchema,
    response: profileSchema,
    handler: ({ db, body }) =>
      db.json(sql`
        update profiles set ${setColumns(body, sql`notify_news = notify_news`)}
        where id = app.caller_id() returning ${profileColumns}`),
  }),
  route({
    method: 'DELETE',
    url: '/account',
    access: 'signed_in',
    summary: 'Delete the account; incidents stay, with no link to the person',
    response: doneSchema,
    async handler({ db, system, services }) {
      await deleteAccount(system, services, await callerId(db));
      return DONE;
    },
  }),
];
