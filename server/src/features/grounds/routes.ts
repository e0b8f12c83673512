import { DONE, doneSchema } from '@hunting/core/api';
import {
  groundChangesSchema,
  groundPreviewSchema,
  groundSchema,
  groundSummarySchema,
  importChoicesSchema,
  newGroundSchema,
} from '@hunting/core/grounds';
import { MEGABYTE } from '@hunting/core/limits';
import {
  fail,
  insertValues,
  raw,
  setColumns,
  type Sql,
  sql,
} from '../../database';
import { refusal } from '../../errors/ApiError';
import { listRoute, route, spooledJson } from '../../http';
import { type FileOrder, MAP_FILE, WORKER_LIMITS } from '../../mapImports';
import { runInWorker } from '../../workerPool';
import { deleteStands } from '../deleteStands';
import { unlessEditedSince } from '../replay/latestEdit';
import { soundColumns } from './soundColumns';

/** Room for a ground at the vertex limit, with heights and every digit. */
export const GROUND_BODY_BYTES = 8 * MEGABYTE;

export const summaryColumns = raw(
  'id, name, registry_code, owner_profile_id, area_ha, bbox, updated_at',
);

export const listedGrounds = sql`select ${summaryColumns} from grounds where archived_at is null`;

function groundById(id: string): Sql {
  return sql`select ${summaryColumns}, archived_at is not null as archived, boundary from grounds where id = ${id}`;
}

function refuseUnlessWritable(id: string): Sql {
  return sql`select app.refuse_if_deleted(${id}), app.refuse_foreign_ground(${id})`;
}

export const groundRoutes = [
  listRoute({
    url: '/grounds',
    access: 'member',
    summary: "The official grounds and the caller's own, without boundaries",
    item: groundSummarySchema,
    list: () => ({
      select: listedGrounds,
      orderBy: ['id'],
      pageSize: 2000,
      trackedAs: ['grounds'],
    }),
  }),
  route({
    method: 'GET',
    url: '/grounds/:id',
    access: 'member_or_staff',
    summary: 'A ground with its boundary at full precision',
    response: groundSchema,
    handler: ({ db, params: { id } }) => db.json(groundById(id)),
  }),
  route({
    method: 'POST',
    url: '/grounds',
    access: 'member',
    summary:
      'Add a private ground. Repeating it with the same id changes nothing',
    body: newGroundSchema,
    bodyLimit: GROUND_BODY_BYTES,
    response: groundSchema,
    status: 201,
    async handler({
      db,
      ticket,
      body: { id = crypto.randomUUID(), name, registry_code, boundary },
    }) {
      const columns = {
        id,
        name,
        registry_code: registry_code || null,
        ...(await soundColumns(boundary, ticket)),
      };
      return db.json(
        refuseUnlessWritable(id),
        sql`insert into grounds ${insertValues(columns)} on conflict (id) do nothing`,
        groundById(id),
      );
    },
  }),
  route({
    method: 'PUT',
    url: '/grounds/:id',
    access: 'member',
    summary: 'Change the given fields of a private ground',
    body: groundChangesSchema,
    bodyLimit: GROUND_BODY_BYTES,
    response: groundSchema,
    async handler({
      db,
      ticket,
      writeKey,
      params: { id },
      body: { boundary, saved_at, ...texts },
    }) {
      const changes = setColumns(
        unlessEditedSince(id, saved_at, {
          ...texts,
          ...(boundary && (await soundColumns(boundary, ticket))),
        }),
        raw('name = name'),
      );
      return db.json(
        refuseUnlessWritable(id),
        // Fails inside the transaction, so that the key is not spent.
        sql`select ${fail(refusal('not_found'))} where not exists (select from grounds where id = ${id})`,
        sql`update grounds set ${changes}, updated_at = now()
          where id = ${id} and (select app.first_use(${writeKey}))`,
        groundById(id),
      );
    },
  }),
  route({
    method: 'DELETE',
    url: '/grounds/:id',
    access: 'member',
    summary: 'Delete a private ground. Its markers stay',
    response: doneSchema,
    async handler({ db, params: { id }, writeKey }) {
      await db.batch([
        sql`select app.refuse_foreign_ground(${id})`,
        sql`select app.mark_deleted(${id}) where ${deleteStands(id, writeKey)}`,
        sql`delete from grounds where id = ${id} and (select app.is_deleted(${id}))`,
      ]);
      return DONE;
    },
  }),
  route({
    method: 'POST',
    url: '/grounds/preview',
    access: 'member_or_staff',
    summary: 'Read the grounds in a map file, and store nothing',
    upload: MAP_FILE,
    body: importChoicesSchema,
    response: groundPreviewSchema,
    handler: ({ file: { path, ticket }, body: choices }) =>
      spooledJson((outputPath) => {
        const order: FileOrder = { path, choices, outputPath };
        return runInWorker('groundPreview', order, {
          ...WORKER_LIMITS,
          staysWarm: true,
          ticket,
        });
      }),
  }),
];
