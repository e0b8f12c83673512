import pg from 'pg';
import { type Queries, raw, type Sql, sql } from '../database';

export interface Table {
  name: string;
  /** Without generated columns, which the database works out again. */
  columns: string[];
  types: string[];
}

export function quoted(name: string): Sql {
  return raw(pg.escapeIdentifier(name));
}

export function dataTables(db: Queries): Promise<Table[]> {
  return db.rows<Table>(sql`
    select relname::text as name, array_agg(attname::text order by attnum) as columns,
      array_agg(format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'migrations'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`);
}

/** Each line is a row: a JSON array of its values as PostgreSQL's own text, which both engines read back exactly. */
export function tableFileName(table: string): string {
  return `tables/${table}.jsonl.gz`;
}
