import { DONE, doneSchema, idParamsSchema } from '@hunting/core/api';
import { newsReadSchema } from '@hunting/core/news';
import * as z from 'zod';
import { sql } from '../../database';
import { listRoute, route, storedFile } from '../../http';

export const memberRoutes = [
  listRoute({
    url: '/news/reads',
    access: 'member',
    summary: 'The items that the caller has read',
    item: newsReadSchema,
    list: () => ({
      select: sql`select news_id from news_reads`,
      orderBy: ['news_id'],
      trackedAs: ['news_reads'],
    }),
  }),
  route({
    method: 'POST',
    url: '/news/:id/read',
    access: 'member',
    summary: 'Mark an item as read. Repeating it changes nothing',
    response: doneSchema,
    async handler({ db, params: { id } }) {
      await db.one(
        sql`insert into news_reads (news_id) select id from news where id = ${id} on conflict do nothing`,
        sql`select from news where id = ${id}`,
      );
      return DONE;
    },
  }),
  route({
    method: 'GET',
    url: '/news/:id/image/:version',
    access: 'member_or_staff',
    summary: "An item's image, at the path that the item gives",
    params: idParamsSchema.extend({ version: z.string() }),
    response: 'image/jpeg',
    handler: async (context) =>
      storedFile(
        context,
        await context.db.one<{ key: string }>(
          sql`select image_key as key from news where id = ${context.params.id} and image_key is not null`,
        ),
      ),
  }),
];
