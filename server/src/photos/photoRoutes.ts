import { randomUUID } from 'node:crypto';
import { DONE, doneSchema, idParamsSchema, idSchema } from '@hunting/core/api';
import { limits } from '@hunting/core/limits';
import {
  type Photo,
  photoPath,
  type PhotoRecordKind,
  photoSchema,
} from '@hunting/core/photos';
import * as z from 'zod';
import { insertValues, raw, type Sql, sql, fail } from '../database';
import { refusal } from '../errors/ApiError';
import { route, type Route, storedFile } from '../http';
import { toApiError } from '../http/toApiError';
import { type StoredPhoto, storePhoto } from './storePhoto';

export const photoUpload = {
  maxBytes: limits.photoBytes,
  label: 'photo',
} as const;

const photoParamsSchema = idParamsSchema.extend({ photoId: idSchema });

const KINDS = {
  markers: { noun: 'marker', readers: 'member' },
  incidents: { noun: 'incident', readers: 'member_or_staff' },
} as const;

type PhotoRow = StoredPhoto & { record_id: string; id: string };

/** For a table that has been through `app.add_photos`. A refusal of its own goes in a trigger there. */
export function photoRoutes(kind: PhotoRecordKind): Route[] {
  const { noun, readers } = KINDS[kind];
  const photos = raw(`${noun}_photos`);
  const photo = (recordId: string, id: string): Sql =>
    sql`from ${photos} where record_id = ${recordId} and id = ${id}`;
  const requireOwn = (recordId: string): Sql[] => [
    sql`select app.refuse_if_deleted(${recordId})`,
    sql`select ${fail(refusal('not_found'))} where not exists (
      select from ${raw(kind)} where id = ${recordId} and profile_id = app.caller_id())`,
  ];

  const answerOf = ({
    record_id,
    id,
    width,
    height,
    size_bytes,
    sha256,
  }: PhotoRow): Photo => ({
    id,
    path: photoPath(kind, record_id, id),
    width,
    height,
    size_bytes,
    sha256,
  });

  const reading = (suffix: string, column: string, summary: string): Route =>
    route({
      method: 'GET',
      url: `/${kind}/:id/photos/:photoId${suffix}`,
      access: readers,
      summary,
      params: photoParamsSchema,
      response: 'image/jpeg',
      async handler(context) {
        const { id, photoId } = context.params;
        const file = await context.db.one<{ key: string }>(
          sql`select ${raw(column)}::text as key ${photo(id, photoId)}`,
        );
        return storedFile(context, file);
      },
    });

  return [
    route({
      method: 'POST',
      url: `/${kind}/:id/photos`,
      access: 'member',
      summary: `Attach a photo to your ${noun}; repeating its id changes nothing`,
      params: idParamsSchema,
      body: z.object({ id: idSchema.optional() }),
      upload: photoUpload,
      response: photoSchema,
      status: 201,
      async handler({
        db,
        params,
        body: { id = randomUUID() },
        file,
        services: { files },
      }) {
        const mayAttach = [
          ...requireOwn(params.id),
          sql`select ${fail(refusal('photo_removed'))}
            where app.is_deleted(${id})`,
        ];
        const find = sql`select * ${photo(params.id, id)}`;
        const known = await db.maybe<PhotoRow>(...mayAttach, find);
        if (known) return answerOf(known);

        const stored = await storePhoto(files, file);
        const unstore = (): Promise<unknown> =>
          Promise.allSettled(
            [stored.file_key, stored.thumbnail_key].map((key) =>
              files.remove(key),
            ),
          );
        const insert = sql`insert into ${photos}
          ${insertValues({ record_id: params.id, id, ...stored })} on conflict do nothing`;
        const row = await db
          .one<PhotoRow>(...mayAttach, insert, find)
          .catch(async (error: unknown) => {
            // After an outage the row may have been committed, so its files stay.
            if (toApiError(error).status < 500) await unstore();
            throw error;
          });
        if (row.file_key !== stored.file_key) await unstore();
        return answerOf(row);
      },
    }),
    reading('', 'file_key', `A photo, for those who may see its ${noun}`),
    reading(
      '/thumbnail',
      'thumbnail_key',
      `A small copy of a photo, for those who may see its ${noun}`,
    ),
    route({
      method: 'DELETE',
      url: `/${kind}/:id/photos/:photoId`,
      access: 'member',
      summary: 'Remove a photo for good, even one that has not arrived yet',
      params: photoParamsSchema,
      response: doneSchema,
      async handler({ db, params: { id, photoId } }) {
        await db.batch([
          ...requireOwn(id),
          sql`select app.mark_deleted(${photoId})`,
          sql`delete ${photo(id, photoId)}`,
        ]);
        return DONE;
      },
    }),
  ];
}
