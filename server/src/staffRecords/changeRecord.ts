import { isDeepStrictEqual } from 'node:util';
import { seenVersionSchema } from '@hunting/core/api';
import * as z from 'zod';
import { sql } from '../database';
import { brokenRule } from '../errors/ApiError';
import { type RawJson, type RouteContext } from '../http';
import type { Fields, RecordKind, Row } from './RecordKind';
import { lockedRow, recordById, saveWhole, writeRow } from './saveWhole';

type Change = Fields & { edit_version?: number; remove_file?: boolean };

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

/** Changes the fields that were sent and the request's file, all or nothing. */
export async function changeRecord(
  kind: RecordKind,
  context: RouteContext<{ id: string }>,
  { edit_version: seen, remove_file, ...fields }: Change,
): Promise<RawJson> {
  const { id } = context.params;
  // Reading a file is costly.
  if (context.file) await context.db.one(recordById(kind, id));
  return saveWhole(kind, context, id, async (saving) => {
    const { tx, file } = saving;
    const row = await tx.one<Row>(lockedRow(kind, id));
    const current = await tx.one<Fields>(recordById(kind, id));
    // The table's trigger refuses an old version, unless nothing changes.
    const edit_version = seen ?? row.edit_version;

    const { error } = kind.input.safeParse({ ...current, ...fields });
    const issue = error?.issues[0];
    // The fields may clash only with what the sender has not seen.
    if (issue && edit_version !== row.edit_version)
      await tx.rows(sql`select app.refuse_changed()`);
    if (issue) throw brokenRule(issue);
    if (file) kind.file?.checkReplacement?.(row, fields, file);

    const changed = Object.entries(fields).filter(
      ([name, value]) => !isDeepStrictEqual(value, current[name]),
    );
    const removal = remove_file && !file && kind.file?.none;
    const change = { ...Object.fromEntries(changed), ...removal, edit_version };
    return writeRow(kind, saving, change, row);
  });
}
