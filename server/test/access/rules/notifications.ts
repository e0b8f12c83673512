import { randomUUID } from 'node:crypto';
import { sql } from '../../../src/database';
import { defineRules, OWNER, SIGNED_IN } from '../rules';

const TITLE = 'For one member';

export default defineRules({
  async seed({ server, member }) {
    await member.put('/me', { notify_news: false });
    await member.put('/me', { notify_news: true });
    await server.system.rows(
      sql`select app.notify_profile(${member.profile.id}, 'news', ${TITLE}, '', 'news', ${randomUUID()})`,
    );
  },
  tables: {
    notifications: { where: () => `title = '${TITLE}'`, read: OWNER },
    topic_resumptions: {
      where: ({ member }) => `profile_id = '${member.profile.id}'`,
      read: OWNER,
    },
  },
  routes: { 'GET /notifications': SIGNED_IN },
});
