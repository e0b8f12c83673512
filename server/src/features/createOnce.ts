import { createHash, randomUUID } from 'node:crypto';
import { insertValues, raw, setColumns, type Sql, sql } from '../database';
import type { RouteContext } from '../http';

type Sender = Pick<RouteContext, 'writeKey' | 'tokenHash'>;

/** A version 8 UUID, the same whenever this session sends this Idempotency-Key. */
export function newRecordId({ writeKey, tokenHash }: Sender): string {
  if (writeKey === null) return randomUUID();
  return createHash('sha256')
    .update(JSON.stringify([tokenHash, writeKey]))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/**
 * Inserts a row. A create sent again after a lost reply writes over its own first attempt, since
 * the form may have been corrected in between.
 */
export function createOnce(id: string, table: string, columns: object): Sql {
  return sql`insert into ${raw(table)} ${insertValues({ id, ...columns })}
    on conflict (id) do update set ${setColumns(columns)}`;
}
