import { createHash } from 'node:crypto';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { createGzip } from 'node:zlib';
import { join as joinSql, Queries, raw, sql } from '../database';
import { runBatch } from '../database/Batch';
import { BACKUP_LOCK, keysInUse } from '../files/cleanUp';
import { nullIfMissing } from '../files/FileStore';
import { pipedThrough } from '../files/pipedThrough';
import { writeDurably } from '../files/writeDurably';
import type { Stores } from '../stores';
import { BACKUP_FORMAT, type Manifest, MANIFEST_NAME } from './manifest';
import { dataTables, quoted, type Table, tableFileName } from './tables';

const ROWS_PER_FETCH = 500;
/** A longer row is fetched by itself, so that memory holds one such row at a time. */
const SHORT_ROW_BYTES = 16 * 1024;

async function copyTable(
  db: Queries,
  { name, columns }: Table,
  folder: string,
): Promise<number> {
  const values = joinSql(columns.map((column) => sql`${quoted(column)}::text`));
  const everyLine = sql`select ctid, to_json(array[${values}])::text as line from ${quoted(name)}`;
  const cursor = quoted(`rows_of_${name}`);
  // `offset 0` keeps the planner from building each line twice.
  await db.rows(sql`declare ${cursor} no scroll cursor for
    select ctid::text, case when octet_length(line) <= ${SHORT_ROW_BYTES} then line end as line
    from (${everyLine} offset 0) as lines`);
  let count = 0;
  async function* lines(): AsyncGenerator<string> {
    for (;;) {
      const rows = await db.rows<{ ctid: string; line: string | null }>(
        sql`fetch ${raw(String(ROWS_PER_FETCH))} from ${cursor}`,
      );
      if (rows.length === 0) return;
      count += rows.length;
      yield rows.map(({ line }) => (line ? `${line}\n` : '')).join('');
      for (const { ctid } of rows.filter(({ line }) => !line)) {
        const { line } = await db.one<{ line: string }>(
          sql`${everyLine} where ctid = ${ctid}::tid`,
        );
        yield `${line}\n`;
      }
    }
  }
  await writeDurably(
    join(folder, tableFileName(name)),
    pipedThrough(Readable.from(lines(), { objectMode: false }), createGzip()),
  );
  return count;
}

async function copyFile(
  { files }: Stores,
  key: string,
  folder: string,
): Promise<string> {
  const hash = createHash('sha256');
  const content = (await files.read(key)).map((chunk: Buffer) => {
    hash.update(chunk);
    return chunk;
  });
  await writeDurably(join(folder, 'files', key), content);
  return hash.digest('hex');
}

async function copySnapshot(
  db: Queries,
  stores: Stores,
  folder: string,
): Promise<Manifest> {
  const migrations = await db.rows<{ name: string }>(
    sql`select name from migrations order by name`,
  );
  const sequences = await db.rows<{ name: string; value: string }>(sql`
    select format('%I.%I', schemaname, sequencename) as name, last_value::text as value
    from pg_sequences where last_value is not null`);
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    made_at: new Date().toISOString(),
    migrations: migrations.map(({ name }) => name),
    sequences: Object.fromEntries(
      sequences.map(({ name, value }) => [name, value]),
    ),
    tables: {},
    files: {},
    missing_files: [],
  };
  for (const table of await dataTables(db)) {
    const rows = await copyTable(db, table, folder);
    manifest.tables[table.name] = { columns: table.columns, rows };
  }
  for (const key of await keysInUse(db)) {
    const sha256 = await copyFile(stores, key, folder).catch(nullIfMissing);
    if (sha256) manifest.files[key] = sha256;
    else manifest.missing_files.push(key);
  }
  return manifest;
}

/** One consistent moment of the database, the files that it names, and the secret. */
export async function makeBackup(
  stores: Stores,
  secret: string,
  folder: string,
): Promise<Manifest> {
  const manifest = await stores.database.withConnection(async (client) => {
    const db = new Queries((statements) => runBatch(client, statements));
    // Before the snapshot, so that no file that it names can be removed while it is copied.
    await db.rows(sql`select pg_advisory_lock(${BACKUP_LOCK})`);
    try {
      await db.rows(sql`begin isolation level repeatable read read only`);
      return await copySnapshot(db, stores, folder);
    } finally {
      await client.query('rollback; select pg_advisory_unlock_all()');
    }
  });
  await writeDurably(join(folder, 'secret'), Buffer.from(secret));
  // Last, so that only a whole backup has one.
  await writeDurably(
    join(folder, MANIFEST_NAME),
    Buffer.from(`${JSON.stringify(manifest, null, 2)}\n`),
  );
  return manifest;
}
