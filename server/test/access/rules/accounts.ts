import { randomUUID } from 'node:crypto';
import { sql } from '../../../src/database';
import { defineRules, EVERYONE, OWNER, SIGNED_IN, STAFF } from '../rules';

export default defineRules({
  async seed({ server, member, guest }) {
    await guest.post('/auth/code', { email: member.profile.email });
    await server
      .dbAs(member)
      .rows(
        sql`select app.first_use('key'), app.mark_deleted(${randomUUID()})`,
      );
    await server.system.batch([
      sql`insert into deleted_accounts values ('hash')`,
      sql`insert into job_runs values ('job', null, now())`,
      sql`insert into released_files values ('no/such-file')`,
    ]);
  },
  tables: {
    migrations: {},
    deleted_accounts: {},
    installation: {},
    job_runs: {},
    clock: {},
    mail_outbox: {},
    rate_limits: {},
    released_files: {},
    sign_in_codes: {},
    staff_emails: {},
    tokens: {},
    tombstones: {},
    used_write_keys: {},
    profiles: {
      where: ({ member }) => `id = '${member.profile.id}'`,
      read: [...OWNER, ...STAFF],
      update: OWNER,
    },
    verification_requests: {
      where: ({ pending }) => `profile_id = '${pending.profile.id}'`,
      read: ['pending', 'staff'],
    },
  },
  routes: {
    'GET /health': EVERYONE,
    'GET /federation': EVERYONE,
    'GET /openapi.json': EVERYONE,
    'POST /auth/code': EVERYONE,
    'POST /auth/verify': EVERYONE,
    'POST /auth/sign-out': SIGNED_IN,
    'GET /auth/accounts/:id': EVERYONE,
    'GET /me': SIGNED_IN,
    'PUT /me': SIGNED_IN,
    'DELETE /account': SIGNED_IN,
    'POST /verification': SIGNED_IN,
    'GET /staff/verifications': STAFF,
    'GET /staff/verifications/:profileId': STAFF,
    'POST /staff/verifications/:profileId/national-id': STAFF,
    'POST /staff/verifications/:profileId/approve': STAFF,
    'POST /staff/verifications/:profileId/reject': STAFF,
    'GET /staff/members': STAFF,
    'GET /staff/members/:id': STAFF,
    'GET /staff/members/:id/licence-check': STAFF,
    'PUT /staff/members/:id': STAFF,
    'POST /staff/members/:id/end': STAFF,
  },
});
