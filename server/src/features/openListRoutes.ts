import {
  DONE,
  doneSchema,
  idParamsSchema,
  pageOf,
  pageQuerySchema,
} from '@hunting/core/api';
import type * as z from 'zod';
import { raw, setColumns, type Sql, sql } from '../database';
import { listPage, route, type Route } from '../http';
import type { Services } from '../services';
import { createOnce, newRecordId } from './createOnce';

interface OpenList<Input> {
  /** It names the routes too. */
  table: string;
  /** The record's fields, where they are more than the table's columns. */
  fields?: Sql;
  /** With its article, for the routes' summaries. */
  noun: string;
  record: z.ZodType;
  input: z.ZodType<Input>;
  orderBy: string[];
  toRow(input: Input, services: Services): object;
}

/** A list that anyone reads and staff edit. */
export function openListRoutes<Input>({
  table,
  fields = raw('*'),
  noun,
  record,
  input,
  orderBy,
  toRow,
}: OpenList<Input>): Route[] {
  const rows = raw(table);
  return [
    route({
      method: 'GET',
      url: `/${table}`,
      access: 'anyone',
      summary: `The federation's ${table}`,
      query: pageQuerySchema,
      response: pageOf(record),
      handler: ({ db, query }) =>
        listPage(db, {
          select: sql`select ${fields} from ${rows}`,
          orderBy,
          cursor: query.cursor,
        }),
    }),
    route({
      method: 'POST',
      url: `/${table}`,
      access: 'staff',
      summary: `Add ${noun}`,
      body: input,
      response: record,
      status: 201,
      handler: ({ db, body, services, ...sender }) =>
        db.json(
          sql`${createOnce(newRecordId(sender), table, toRow(body, services))} returning ${fields}`,
        ),
    }),
    route({
      method: 'PUT',
      url: `/${table}/:id`,
      access: 'staff',
      summary: `Replace ${noun}`,
      params: idParamsSchema,
      body: input,
      response: record,
      handler: ({ db, params, body, services }) =>
        db.json(
          sql`update ${rows} set ${setColumns(toRow(body, services))} where id = ${params.id} returning ${fields}`,
        ),
    }),
    route({
      method: 'DELETE',
      url: `/${table}/:id`,
      access: 'staff',
      summary: `Delete ${noun}`,
      params: idParamsSchema,
      response: doneSchema,
      async handler({ db, params }) {
        await db.one(
          sql`delete from ${rows} where id = ${params.id} returning id`,
        );
        return DONE;
      },
    }),
  ];
}
