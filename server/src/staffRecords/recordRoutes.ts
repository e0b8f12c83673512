import {
  type Access,
  DONE,
  doneSchema,
  pageQuerySchema,
} from '@hunting/core/api';
import { raw, sql } from '../database';
import { listRoute, route, type Route } from '../http';
import { changeRecord, changeSchema } from './changeRecord';
import { createOnce } from './createOnce';
import type { RecordKind } from './RecordKind';
import { recordById } from './saveWhole';

function recordList(kind: RecordKind, url: string, access: Access): Route {
  return listRoute({
    url,
    access,
    summary: `The ${kind.table} that ${access === 'member' ? 'members' : access} can see`,
    query: (kind.listQuery ?? pageQuerySchema) as typeof pageQuerySchema,
    item: kind.record,
    list: ({ query }) => ({ select: kind.select, ...kind.list(query) }),
  });
}

function fileRoutes(kind: RecordKind): Route[] {
  if (!kind.file?.route) return [];
  const { method, name, body } = kind.file.route;
  const shared = {
    url: `/${kind.table}/:id/${name}`,
    access: 'staff',
    response: kind.record,
  } as const;
  const replace = route({
    ...shared,
    method,
    summary: `Give ${kind.noun} a new file`,
    upload: kind.file.upload,
    body,
    handler: (context) => changeRecord(kind, context, context.body ?? {}),
  });
  const remove = route({
    ...shared,
    method: 'DELETE',
    summary: `Remove the file of ${kind.noun}`,
    handler: (context) => changeRecord(kind, context, { remove_file: true }),
  });
  return kind.file.none ? [replace, remove] : [replace];
}

/** List, read, create, change and delete, alike for every kind of record that staff publish. */
export function recordRoutes<Input, Query>(
  definition: RecordKind<Input, Query>,
): Route[] {
  const kind = definition as RecordKind;
  const { table, noun, record, readers } = kind;
  const asRead = { ...kind, listQuery: undefined, ...readers };
  const upload = kind.file && { ...kind.file.upload, optional: true };
  return [
    ...(readers ? [recordList(asRead, `/${table}`, readers.access)] : []),
    recordList(kind, `/staff/${table}`, 'staff'),
    route({
      method: 'GET',
      url: `/staff/${table}/:id`,
      access: 'staff',
      summary: `Read ${noun} as it is now, to edit it`,
      response: record,
      handler: ({ db, params }) => db.json(recordById(kind, params.id)),
    }),
    route({
      method: 'POST',
      url: `/${table}`,
      access: 'staff',
      summary: `Create ${noun}, once for each Idempotency-Key`,
      body: kind.input,
      upload,
      response: record,
      status: 201,
      handler: (context) => createOnce(kind, context),
    }),
    route({
      method: 'PUT',
      url: `/${table}/:id`,
      access: 'staff',
      summary: `Change ${noun}, in the fields that are sent`,
      body: changeSchema(kind),
      upload,
      response: record,
      handler: (context) => changeRecord(kind, context, context.body),
    }),
    route({
      method: 'DELETE',
      url: `/${table}/:id`,
      access: 'staff',
      summary: `Delete ${noun}. Repeating it changes nothing`,
      response: doneSchema,
      async handler({ db, params: { id } }) {
        await db.batch([
          ...(kind.beforeDelete ? [kind.beforeDelete(id)] : []),
          sql`delete from ${raw(table)} where id = ${id}`,
        ]);
        return DONE;
      },
    }),
    ...fileRoutes(kind),
  ];
}
