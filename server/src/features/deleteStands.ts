import { type Sql, sql } from '../database';

/**
 * False for a delete that its owner has undone, by spending its Idempotency-Key on a `PUT`.
 * The id is locked before the key, as in that `PUT`, so that the two cannot deadlock.
 */
export function deleteStands(id: string, writeKey: string | null): Sql {
  return sql`case when app.is_deleted(${id}) then true else app.first_use(${writeKey}) end`;
}
