import { randomUUID } from 'node:crypto';
import { sql } from '../../../src/database';
import { defineRules, SIGNED_IN } from '../rules';

export default defineRules({
  async seed({ server, member }) {
    await server
      .dbAs(member)
      .rows(sql`select app.is_latest_edit(${randomUUID()}, 'name', null)`);
  },
  tables: { edited_fields: {} },
  routes: {
    'POST /me/absent-ids': {
      allow: SIGNED_IN,
      path: () => '/me/absent-ids',
      body: () => ({ ids: [randomUUID()] }),
    },
  },
});
