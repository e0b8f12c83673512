import { raw, type Sql, sql } from '../../database';

/** True unless this is a replay, and the field has been edited since `savedAt`. */
export function isLatestEdit(
  id: string,
  field: Sql,
  savedAt: string | undefined,
): Sql {
  return sql`app.is_latest_edit(${id}, ${field}, ${savedAt ?? null})`;
}

/** Values for `setColumns`, each of which gives way to a later edit of its column. */
export function unlessEditedSince(
  id: string,
  savedAt: string | undefined,
  columns: object,
): Record<string, Sql> {
  return Object.fromEntries(
    Object.entries(columns)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [
        name,
        sql`case when ${isLatestEdit(id, sql`${name}`, savedAt)} then ${value} else ${raw(name)} end`,
      ]),
  );
}
