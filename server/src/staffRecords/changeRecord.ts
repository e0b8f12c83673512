import { isDeepStrictEqual } from 'node:util';
import { seenVersionSchema } from '@hunting/core/api';
import * as z from 'zod';
import { raw, setColumns, sql } from '../database';
import { invalidInput, type RawJson, type RouteContext } from '../http';
import { withRequestFile } from './recordFile';
import type { Fields, RecordKind, Writing } from './RecordKind';
import {
  columnsOf,
  hasFile,
  lockedRow,
  recordById,
  type Row,
  savedAs,
} from './rows';

export type Change = Fields & { edit_version?: number; remove_file?: boolean };

/** Any of the input's fields. One that is left out stays out, whatever its default. */
export function changeSchema({ input, file }: RecordKind): z.ZodType<Change> {
  const fields = Object.entries<z.ZodType>(input.shape).map(([name, field]) => [
    name,
    z
      .nonoptional(field instanceof z.ZodDefault ? field.unwrap() : field)
      .optional(),
  ]);
  return z.object({
    ...Object.fromEntries(fields),
    edit_version: seenVersionSchema,
    ...(file?.none && { remove_file: z.boolean().optional() }),
  });
}

async function writeChange(
  kind: RecordKind,
  writing: Writing,
  { edit_version, remove_file, ...fields }: Change,
  sentFile?: Fields,
): Promise<Row> {
  const { tx, id } = writing;
  const row = await tx.one<Row>(lockedRow(kind, id));
  const current = await tx.one<Fields>(recordById(kind, id));

  const issue = kind.input.safeParse({ ...current, ...fields }).error
    ?.issues[0];
  if (issue) {
    // The fields may clash only with what the sender has not seen.
    if ((edit_version ?? row.edit_version) !== row.edit_version)
      await tx.rows(sql`select app.refuse_changed()`);
    throw invalidInput(issue.message, issue.path.join('.'));
  }

  const isSameFile = sentFile !== undefined && hasFile(kind, row, sentFile);
  if (sentFile) kind.file?.checkReplacement?.({ row, fields, isSameFile });
  const changed = Object.entries(fields).filter(
    ([name, value]) => !isDeepStrictEqual(value, current[name]),
  );
  const columns = {
    ...(await columnsOf(kind, Object.fromEntries(changed), writing)),
    ...(remove_file && !sentFile && kind.file?.none),
    ...(!isSameFile && sentFile),
    // The table's trigger refuses an old version, unless nothing changes.
    edit_version: edit_version ?? row.edit_version,
  };
  return tx.one<Row>(
    sql`update ${raw(kind.table)} set ${setColumns(columns)} where id = ${id} returning *`,
  );
}

/** Changes the fields that were sent and the request's file, all or nothing. */
export async function changeRecord(
  kind: RecordKind,
  context: RouteContext<{ id: string }>,
  change: Change,
): Promise<RawJson> {
  const {
    db,
    params: { id },
    services,
  } = context;
  // Reading a file is costly.
  if (context.file) await db.one(recordById(kind, id));
  const { record } = await withRequestFile(kind.file, context, (file) =>
    db.transaction(async (tx) => {
      const writing = { tx, id, services };
      return savedAs(
        kind,
        writing,
        await writeChange(kind, writing, change, file),
      );
    }),
  );
  return record;
}
