import pg from 'pg';
import sql, { join, raw, type Sql } from 'sql-template-tag';

function given(values: object): [Sql, unknown][] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [raw(pg.escapeIdentifier(name)), value]);
}

/** `(a, b) values ($1, $2)` for the fields that are not undefined. */
export function insertValues(values: object): Sql {
  const columns = given(values);
  return sql`(${join(columns.map(([name]) => name))})
    values (${join(columns.map(([, value]) => value))})`;
}

/** `a = $1, b = $2` for the fields that are not undefined; `otherwise` when there are none. */
export function setColumns(values: object, otherwise = raw('id = id')): Sql {
  const columns = given(values).map(([name, value]) => sql`${name} = ${value}`);
  return columns.length > 0 ? join(columns) : otherwise;
}
