import {
  type Access,
  DONE,
  doneSchema,
  pageQuerySchema,
} from '@hunting/core/api';
import { raw, sql } from '../database';
import { listRoute, route, type Route, type RouteContext } from '../http';
import { changeRecord, changeSchema } from './changeRecord';
import { createOnce } from './createOnce';
import type { Fields, RecordKind } from './RecordKind';
import { recordById } from './saveWhole';

function recordList(kind: RecordKind, url: string, access: Access): Route {
  return listRoute({
    url,
    access,
    summary: `The ${kind.table.replace('_', ' ')} that ${access === 'member' ? 'members' : access} can see`,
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
  const { table, noun, record, readers, bodyLimit } = kind;
  const readPath = kind.path ?? `/staff/${table}`;
  const writePath = kind.path ?? `/${table}`;
  const prepared = async ({
    body,
    ticket,
  }: RouteContext<unknown, unknown, Fields>): Promise<Fields> => ({
    ...body,
    ...(await kind.prepare?.(body, ticket)),
  });
  const asRead = { ...kind, listQuery: undefined, ...readers };
  const upload = kind.file && { ...kind.file.upload, optional: true };
  return [
    ...(readers ? [recordList(asRead, `/${table}`, readers.access)] : []),
    recordList(kind, readPath, 'staff'),
    route({
      method: 'GET',
      url: `${readPath}/:id`,
      access: 'staff',
      summary: `Read ${noun} as it is now, to edit it`,
      response: record,
      handler: ({ db, params }) => db.json(recordById(kind, params.id)),
    }),
    route({
      method: 'POST',
      url: writePath,
      access: 'staff',
      summary: `Create ${noun}, once for each Idempotency-Key`,
      body: kind.input,
      bodyLimit,
      upload,
      response: record,
      status: 201,
      handler: async (context) =>
        createOnce(kind, { ...context, body: await prepared(context) }),
    }),
    route({
      method: 'PUT',
      url: `${writePath}/:id`,
      access: 'staff',
      summary: `Change ${noun}, in the fields that are sent`,
      body: changeSchema(kind),
      bodyLimit,
      upload,
      response: record,
      handler: async (context) =>
        changeRecord(kind, context, await prepared(context)),
    }),
    route({
      method: 'DELETE',
      url: `${writePath}/:id`,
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
