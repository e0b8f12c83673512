import { isBackupRunning } from '../backup/backupLock';
import { join, raw, sql, type Queries } from '../database';
import type { Services } from '../services';

/** A file this young may belong to a row that has not been committed yet. */
const GRACE_MS = 24 * 60 * 60 * 1000;

export const BACKUP_LOCK = raw('1, 3');

/** Removes the files whose rows have gone. */
export async function removeReleasedFiles({
  database: { system },
  files,
  settings,
}: Services): Promise<void> {
  const released = await system.rows<{ key: string }>(
    // A running backup holds this lock, since it may still need the files.
    sql`select key from released_files where (select pg_try_advisory_xact_lock_shared(${BACKUP_LOCK}))`,
  );
  // Asked second: a backup that starts any later cannot name these files.
  if (released.length === 0 || isBackupRunning(settings)) return;
  for (const { key } of released) await files.remove(key);
  await system.rows(
    sql`delete from released_files where key = any(${released.map(({ key }) => key)})`,
  );
}

export async function keysInUse(db: Queries): Promise<Set<string>> {
  const columns = await db.rows<{ query: string }>(sql`
    select format('select %I::text as key from %I', attname, relname) as query
    from pg_attribute join pg_class on attrelid = pg_class.oid
    where atttypid = 'file_key'::regtype and relkind = 'r'`);
  if (columns.length === 0) return new Set();
  const rows = await db.rows<{ key: string }>(sql`
    select key from (${join(
      columns.map(({ query }) => raw(query)),
      ' union all ',
    )}) as used where key is not null`);
  return new Set(rows.map(({ key }) => key));
}

/** Removes what a crash left behind between storing a file and committing its row. */
export async function removeUnusedFiles(
  services: Services,
  olderThan = new Date(Date.now() - GRACE_MS),
): Promise<void> {
  const { database, files } = services;
  const used = await keysInUse(database.system);
  for await (const { key, modifiedAt } of files.list()) {
    if (modifiedAt < olderThan && !used.has(key)) {
      await database.system.rows(
        sql`insert into released_files values (${key}) on conflict do nothing`,
      );
    }
  }
  await removeReleasedFiles(services);
}
