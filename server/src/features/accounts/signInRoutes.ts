import {
  accountFateSchema,
  codeAnswerSchema,
  codeRequestSchema,
  codeSentSchema,
  sessionSchema,
} from '@hunting/core/accounts';
import { DONE, doneSchema } from '@hunting/core/api';
import { sql } from '../../database';
import { route } from '../../http';
import { issueCode, openSession, redeemCode } from './signIn';
import {
  limitCodeRequests,
  limitCodeTries,
  refundCodeRequest,
} from './signInLimits';

export const signInRoutes = [
  route({
    method: 'POST',
    url: '/auth/code',
    access: 'anyone',
    summary: 'Send a sign-in code by e-mail',
    body: codeRequestSchema,
    response: codeSentSchema,
    async handler(context) {
      const { services } = context;
      const { email } = context.body;
      const real = services.settings.mode === 'serve';
      if (real) await limitCodeRequests(context, email);
      const code = await issueCode(services, email).catch(
        async (error: unknown) => {
          await refundCodeRequest(services, email);
          throw error;
        },
      );
      return { sent: true, demo_code: real ? undefined : code };
    },
  }),
  route({
    method: 'POST',
    url: '/auth/verify',
    access: 'anyone',
    summary: 'Exchange a sign-in code for a token',
    body: codeAnswerSchema,
    response: sessionSchema,
    async handler(context) {
      const { services } = context;
      const { email, code } = context.body;
      if (services.settings.mode === 'serve') await limitCodeTries(context);
      await redeemCode(services, email, code);
      return openSession(services, email);
    },
  }),
  route({
    method: 'POST',
    url: '/auth/sign-out',
    access: 'signed_in',
    summary: 'Revoke this token',
    response: doneSchema,
    async handler({ admit, tokenHash, services }) {
      await admit();
      await services.database.system.rows(
        sql`delete from tokens where hash = ${tokenHash}`,
      );
      return DONE;
    },
  }),
  route({
    method: 'GET',
    url: '/auth/accounts/:id',
    access: 'anyone',
    summary: 'Whether an account was deleted, for a phone that holds its data',
    response: accountFateSchema,
    handler: ({ db, params: { id } }) =>
      db.json(sql`select app.account_was_deleted(${id}) as deleted`),
  }),
];
