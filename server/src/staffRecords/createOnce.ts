import { hash, randomUUID } from 'node:crypto';
import { insertValues, setColumns, sql } from '../database';
import { invalidInput, refusal } from '../errors/ApiError';
import type { RawJson, RouteContext } from '../http';
import type { Fields, RecordKind, Row, Saving } from './RecordKind';
import { lockedRow, saveWhole, writeRow } from './saveWhole';

const hashOf = (value: unknown): string =>
  hash('sha256', JSON.stringify(value));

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
  saving: Saving,
  body: Fields,
): Promise<Row> {
  const { tx, id, file } = saving;
  const fingerprint = hashOf([body, kind.file && file?.[kind.file.hashColumn]]);
  const earlier = await tx.maybe<{ fingerprint: string; edit_version: number }>(
    // A repeat may arrive while the first attempt is still running.
    sql`select pg_advisory_xact_lock(uuid_hash(${id}))`,
    sql`select * from create_attempts where kind = ${kind.table} and record_id = ${id}`,
  );
  const existing = await tx.maybe<Row>(lockedRow(kind, id));
  if (earlier && !existing) throw refusal('deleted.firstTry');
  if (existing && earlier?.fingerprint === fingerprint) return existing;
  if (existing && existing.edit_version !== (earlier?.edit_version ?? 1))
    throw refusal('changed.firstTry');

  // What a repeat leaves out is cleared.
  const given = Object.keys(kind.input.shape).map((name) => [name, body[name]]);
  const fields = {
    ...Object.fromEntries(given),
    ...(!file && kind.file?.none),
  };
  const row = await writeRow(kind, saving, fields, existing);
  const attempt = { fingerprint, edit_version: row.edit_version };
  await tx.rows(sql`
    insert into create_attempts ${insertValues({ kind: kind.table, record_id: id, ...attempt })}
    on conflict (kind, record_id) do update set ${setColumns(attempt)}`);
  return row;
}

/**
 * A create sent again after a lost reply writes over its own first attempt, since the form may
 * have been corrected in between. It leaves alone whatever has happened to the record since.
 */
export function createOnce(
  kind: RecordKind,
  context: RouteContext<unknown, unknown, Fields>,
): Promise<RawJson> {
  if (kind.file && !kind.file.none && !context.file)
    throw invalidInput('noFile', 'file');
  return saveWhole(kind, context, newRecordId(context), (saving) =>
    writeOnce(kind, saving, context.body),
  );
}
