import { raw, type Sql, sql } from '../database';
import type { RawJson } from '../http';
import type { Fields, RecordKind, Writing } from './RecordKind';

export type Row = Fields & { edit_version: number };

/** A record as its table holds it, and as staff are given it. */
export interface Saved {
  row: Row;
  record: RawJson;
}

export function recordById(kind: RecordKind, id: string): Sql {
  return sql`select * from (${kind.select}) record where id = ${id}`;
}

export function lockedRow(kind: RecordKind, id: string): Sql {
  return sql`select * from ${raw(kind.table)} where id = ${id} for no key update`;
}

export async function savedAs(
  kind: RecordKind,
  { tx, id }: Writing,
  row: Row,
): Promise<Saved> {
  return { row, record: await tx.json(recordById(kind, id)) };
}

/** A field that is undefined takes its column's default. */
export async function columnsOf(
  kind: RecordKind,
  fields: Fields,
  writing: Writing,
): Promise<Fields> {
  const columns = {};
  for (const [name, value] of Object.entries(fields)) {
    const convert = kind.toColumns?.[name];
    Object.assign(
      columns,
      value === undefined
        ? { [name]: raw('default') }
        : ((await convert?.(value, writing)) ?? { [name]: value }),
    );
  }
  return columns;
}

/** Whether these columns describe the file that the row already has. */
export function hasFile(kind: RecordKind, row: Row, columns: Fields): boolean {
  const hash = kind.file?.hashColumn;
  return hash !== undefined && columns[hash] === row[hash];
}
