import { profileChangesSchema, profileSchema } from '@hunting/core/accounts';
import { DONE, doneSchema } from '@hunting/core/api';
import { setColumns, sql } from '../../database';
import { removeReleasedFiles } from '../../files/cleanUp';
import { route } from '../../http';
import { ownProfile, profileColumns } from './queries';
import { forgetAddress } from './signInLimits';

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
    async handler({ db, services }) {
      const { email } = await db.one<{ email: string }>(
        sql`delete from profiles where id = app.caller_id() returning email`,
      );
      // The account is gone whatever follows: the jobs finish what fails here.
      await Promise.allSettled([
        forgetAddress(services, email),
        removeReleasedFiles(services),
      ]);
      return DONE;
    },
  }),
];
