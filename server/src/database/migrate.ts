import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { packagePath } from '../paths';
import { StartError } from '../StartError';
import type { Database } from './Database';

const FOLDER = packagePath('server/migrations');

/** The stored format's version is the list of migrations that it has had. */
export async function knownMigrations(): Promise<string[]> {
  return (await readdir(FOLDER)).sort();
}

/** One transaction under a lock: of several servers that start together, one migrates. */
export async function migrate(
  database: Database,
  upTo?: string[],
): Promise<void> {
  const known = await knownMigrations();
  await database.withConnection(async (client) => {
    try {
      await client.query(`begin;
        select pg_advisory_xact_lock(1, 1);
        create table if not exists migrations (name text primary key)`);
      const { rows } = await client.query<{ name: string }>(
        'select name from migrations',
      );
      const applied = rows.map(({ name }) => name);
      if (applied.some((name) => !known.includes(name))) {
        throw new StartError(
          'The database was written by a newer version of this server, and was left untouched. Install that version.',
        );
      }
      if (applied.length === 0) {
        await client.query('alter table migrations enable row level security');
      }
      for (const name of (upTo ?? known).filter(
        (name) => !applied.includes(name),
      )) {
        await client.query(await readFile(join(FOLDER, name), 'utf8'));
        await client.query('insert into migrations values ($1)', [name]);
      }
      await client.query('commit');
    } catch (error) {
      await client.query('rollback');
      throw error;
    }
  });
}
