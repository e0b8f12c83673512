import { readFile } from 'node:fs/promises';
import {
  DONE,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@hunting/core/api';
import { newsInputSchema, newsItemSchema } from '@hunting/core/news';
import { type Queries, setColumns, sql } from '../../database';
import { newFileKey } from '../../files';
import { listPage, type RawJson, route } from '../../http';
import { photoUpload, preparePhoto } from '../../photos';
import { createOnce, newRecordId } from '../createOnce';
import { NEWEST_FIRST, newsFields } from './queries';

function change(db: Queries, id: string, columns: object): Promise<RawJson> {
  return db.json(
    sql`update news set ${setColumns(columns)} where id = ${id} returning ${newsFields}`,
  );
}

const oneItem = {
  access: 'staff',
  params: idParamsSchema,
  response: newsItemSchema,
} as const;

export const staffRoutes = [
  route({
    method: 'GET',
    url: '/staff/news',
    access: 'staff',
    summary: 'All news, scheduled items too',
    query: pageQuerySchema,
    response: pageOf(newsItemSchema),
    handler: ({ db, query: { cursor } }) =>
      listPage(db, {
        select: sql`select ${newsFields} from news`,
        ...NEWEST_FIRST,
        cursor,
      }),
  }),
  route({
    method: 'POST',
    url: '/news',
    access: 'staff',
    summary: 'Publish or schedule an item',
    body: newsInputSchema,
    response: newsItemSchema,
    status: 201,
    handler: ({ db, body, ...sender }) =>
      db.json(
        sql`${createOnce(newRecordId(sender), 'news', body)} returning ${newsFields}`,
      ),
  }),
  route({
    ...oneItem,
    method: 'PUT',
    url: '/news/:id',
    summary: 'Change an item',
    body: newsInputSchema.partial(),
    handler: ({ db, params, body }) => change(db, params.id, body),
  }),
  route({
    ...oneItem,
    method: 'DELETE',
    url: '/news/:id',
    summary: 'Delete an item',
    response: doneSchema,
    async handler({ db, params }) {
      await db.rows(sql`delete from news where id = ${params.id}`);
      return DONE;
    },
  }),
  route({
    ...oneItem,
    method: 'POST',
    url: '/news/:id/image',
    summary: "Set an item's image",
    upload: photoUpload,
    async handler({ db, params: { id }, file, services }) {
      await db.one(sql`select from news where id = ${id}`);
      const { image } = await preparePhoto(await readFile(file.path));
      const image_key = newFileKey();
      await services.files.put(image_key, image);
      return change(db, id, { image_key });
    },
  }),
  route({
    ...oneItem,
    method: 'DELETE',
    url: '/news/:id/image',
    summary: "Remove an item's image",
    handler: ({ db, params }) => change(db, params.id, { image_key: null }),
  }),
];
