import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { MEGABYTE } from '@hunting/core/limits';
import {
  join as joinSql,
  migrate,
  type Queries,
  raw,
  type Sql,
  sql,
} from '../database';
import { linesIn } from '../files/linesIn';
import { pipedThrough } from '../files/pipedThrough';
import { StartError } from '../StartError';
import { isInstalled, refuseOthersFiles, type Stores } from '../stores';
import type { Manifest } from './manifest';
import { dataTables, quoted, type Table, tableFileName } from './tables';

const BYTES_PER_INSERT = 2 * MEGABYTE;

function damaged(what: string): StartError {
  return new StartError(
    `The backup is damaged at ${what}. Nothing was restored.`,
  );
}

async function* rowBatches(
  folder: string,
  table: string,
): AsyncGenerator<string[]> {
  const name = tableFileName(table);
  let batch: string[] = [];
  let bytes = 0;
  try {
    const text = pipedThrough(
      createReadStream(join(folder, name)),
      createGunzip(),
    );
    for await (const lines of linesIn(text)) {
      batch.push(...lines);
      for (const line of lines) bytes += line.length;
      if (bytes < BYTES_PER_INSERT) continue;
      yield batch;
      [batch, bytes] = [[], 0];
    }
  } catch {
    throw damaged(name);
  }
  yield batch;
}

async function loadTable(
  db: Queries,
  table: Table,
  folder: string,
  manifest: Manifest,
): Promise<void> {
  const stored = manifest.tables[table.name];
  if (stored?.columns.join() !== table.columns.join())
    throw damaged(`the table ${table.name}`);
  const values = table.types.map((type, index) =>
    raw(`(line ->> ${index})::${type}`),
  );
  let count = 0;
  for await (const lines of rowBatches(folder, table.name)) {
    await db.rows(sql`
      insert into ${quoted(table.name)} (${joinSql(table.columns.map(quoted))}) overriding system value
      select ${joinSql(values)} from jsonb_array_elements(${`[${lines.join()}]`}) as line`);
    count += lines.length;
  }
  if (count !== stored.rows) throw damaged(tableFileName(table.name));
}

/**
 * Nothing records which references were issued after the backup, by its server or by an earlier
 * restore. But they are issued far slower than one a second, so a count of seconds is ahead of them
 * all. The second count serves where a wrong clock has put the backup ahead of the first.
 */
function skipUsedReferences({ made_at }: Manifest): Sql {
  return sql`
    select setval('incidents_number_seq', ceil(greatest(
      extract(epoch from now() - '2027-01-01 00:00Z'),
      last_value + abs(extract(epoch from now() - ${made_at}::timestamptz))))::bigint)
    from incidents_number_seq`;
}

/** Triggers would repeat their effects, and tables may refer to each other, so both wait. */
async function loadTables(
  db: Queries,
  folder: string,
  manifest: Manifest,
): Promise<void> {
  const tables = await dataTables(db);
  const steps = await db.rows<{ before: string; after: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as before,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as after
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
    union all
    select format('alter table %I disable trigger user', name), format('alter table %I enable trigger user', name)
    from unnest(${tables.map(({ name }) => name)}::text[]) as name`);
  await db.batch(steps.map(({ before }) => raw(before)));
  await db.rows(
    sql`truncate ${joinSql(tables.map(({ name }) => quoted(name)))}`,
  );
  for (const table of tables) await loadTable(db, table, folder, manifest);
  await db.batch([
    ...steps.map(({ after }) => raw(after)),
    ...Object.entries(manifest.sequences).map(
      ([name, value]) => sql`select setval(${name}, ${value})`,
    ),
    skipUsedReferences(manifest),
  ]);
}

async function hashOf(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

export async function refuseUnlessEmpty(stores: Stores): Promise<void> {
  if (await isInstalled(stores)) {
    throw new StartError(
      'A server has already run on this database, and restore never overwrites one. Restore into a new DATA_DIR or an empty DATABASE_URL.',
    );
  }
  await refuseOthersFiles(stores);
}

/** Loads the backup in the format that it was made in, all or nothing, and then migrates it. */
export async function restoreBackup(
  { database, files }: Stores,
  folder: string,
  manifest: Manifest,
): Promise<void> {
  try {
    for (const [key, sha256] of Object.entries(manifest.files)) {
      const path = join(folder, 'files', key);
      const found = await hashOf(path).catch(() => undefined);
      if (found !== sha256) throw damaged(`files/${key}`);
      await files.put(key, { path });
    }
    await migrate(database, manifest.migrations);
    await database.system.transaction((tx) => loadTables(tx, folder, manifest));
  } catch (error) {
    for (const key of Object.keys(manifest.files)) await files.remove(key);
    throw error;
  }
  await migrate(database);
  await database.withConnection((client) => client.query('analyze'));
}
