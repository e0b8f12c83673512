import { createHash, randomUUID } from 'node:crypto';
import { insertValues, raw, setColumns, sql } from '../database';
import {
  ApiError,
  invalidInput,
  type RawJson,
  type RouteContext,
} from '../http';
import { withRequestFile } from './recordFile';
import type { Fields, RecordKind, Writing } from './RecordKind';
import { columnsOf, hasFile, lockedRow, type Row, savedAs } from './rows';

interface Attempt {
  fingerprint: string;
  edit_version: number;
}

const hashOf = (value: unknown): string =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex');

/** A version 8 UUID, the same whenever this session sends this Idempotency-Key. */
function newRecordId({ writeKey, tokenHash }: RouteContext): string {
  if (writeKey === null) return randomUUID();
  return hashOf([tokenHash, writeKey]).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

async function writeOnce(
  kind: RecordKind,
  writing: Writing,
  fields: Fields,
  file: Fields,
): Promise<Row> {
  const { tx, id } = writing;
  const table = raw(kind.table);
  const fingerprint = hashOf([fields, kind.file && file[kind.file.hashColumn]]);
  const earlier = await tx.maybe<Attempt>(
    // A repeat may arrive while the first attempt is still running.
    sql`select pg_advisory_xact_lock(uuid_hash(${id}))`,
    sql`select * from create_attempts where kind = ${kind.table} and record_id = ${id}`,
  );
  const existing = await tx.maybe<Row>(lockedRow(kind, id));
  if (earlier && !existing)
    throw new ApiError(
      410,
      'deleted',
      'This was saved at the first try, and has been deleted since.',
    );
  if (existing && earlier?.fingerprint === fingerprint) return existing;
  if (existing && existing.edit_version !== (earlier?.edit_version ?? 1))
    throw new ApiError(
      409,
      'changed',
      'This was saved at the first try, and has been changed since. Open it from the list to edit it.',
    );

  const columns = {
    ...(await columnsOf(kind, fields, writing)),
    ...(existing && hasFile(kind, existing, file) ? {} : file),
  };
  const row = await tx.one<Row>(
    existing
      ? sql`update ${table} set ${setColumns(columns)} where id = ${id} returning *`
      : sql`insert into ${table} ${insertValues({ id, ...columns })} returning *`,
  );
  const attempt: Attempt = { fingerprint, edit_version: row.edit_version };
  await tx.rows(sql`
    insert into create_attempts ${insertValues({ kind: kind.table, record_id: id, ...attempt })}
    on conflict (kind, record_id) do update set ${setColumns(attempt)}`);
  return row;
}

/**
 * A create sent again after a lost reply writes over its own first attempt, since the form may
 * have been corrected in between. It leaves alone whatever has happened to the record since.
 */
export async function createOnce(
  kind: RecordKind,
  context: RouteContext<unknown, unknown, Fields>,
): Promise<RawJson> {
  const { db, body, services } = context;
  if (kind.file && !kind.file.none && !context.file)
    throw invalidInput('No file was sent.', 'file');
  const id = newRecordId(context);
  const fields = Object.fromEntries(
    Object.keys(kind.input.shape).map((name) => [name, body[name]]),
  );
  const { record } = await withRequestFile(kind.file, context, (file) =>
    db.transaction(async (tx) => {
      const writing = { tx, id, services };
      const row = await writeOnce(
        kind,
        writing,
        fields,
        file ?? kind.file?.none ?? {},
      );
      return savedAs(kind, writing, row);
    }),
  );
  return record;
}
