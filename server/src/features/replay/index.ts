import { absentIdsSchema, ownIdsSchema } from '@hunting/core/replay';
import { sql } from '../../database';
import { route } from '../../http';
import type { Feature } from '../Feature';

export const replayFeature: Feature = {
  routes: [
    route({
      method: 'POST',
      url: '/me/absent-ids',
      access: 'signed_in',
      summary:
        'Which of these ids of your own the server lacks; nothing is stored',
      body: ownIdsSchema,
      response: absentIdsSchema,
      handler: ({ db, body: { ids, keys } }) =>
        db.json(sql`select * from app.absent_ids(${ids}, ${keys})`),
    }),
  ],
};
