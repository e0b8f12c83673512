import { hash, randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { readOrCreate } from '../dataFolder';
import type { Settings } from '../settings';
import { StartError } from '../StartError';

const CLAIM_LOCKS = 1001;
const RECLAIM_MS = 1_000;

/** The same for servers that share their files. A copied folder has its name, but not its inode. */
async function nameOfStore({ S3_URL, DATA_DIR }: Settings): Promise<string> {
  if (S3_URL) {
    const { origin, pathname } = new URL(S3_URL);
    return [origin, ...pathname.split('/').filter(Boolean)].join('/');
  }
  const path = join(DATA_DIR, 'folder-id');
  return `${await readOrCreate(path, randomUUID())}/${(await stat(path)).ino}`;
}

/** Gives the connection that holds the claim. PostgreSQL drops the claim with it, even in a crash. */
async function claim(databaseUrl: string, store: number): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // Its `end` event follows.
  client.on('error', () => {});
  await client.connect();
  try {
    // With these, the claim of a machine that lost its power goes in a minute, not in hours.
    await client.query(`
      set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3;
      select pg_advisory_lock(${CLAIM_LOCKS})`);
    const { rowCount } = await client.query(`
      select pg_advisory_lock_shared(${CLAIM_LOCKS}, ${store}) where not exists (
        select from pg_locks join pg_database on pg_database.oid = database
        where locktype = 'advisory' and datname = current_database()
          and classid = ${CLAIM_LOCKS} and objid <> ${store})`);
    if (rowCount === 0) {
      throw new StartError(
        'S3_URL: another server is running on this database, and keeps its files somewhere else. Give every server the same S3_URL, or stop the other one.',
      );
    }
    await client.query(`select pg_advisory_unlock(${CLAIM_LOCKS})`);
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/**
 * Refuses to run beside a server that keeps the same database's files elsewhere: each would lack
 * what the other stored. Gives the function that ends the claim.
 */
export async function claimFileStore(
  settings: Settings,
  log: Logger,
): Promise<() => Promise<void>> {
  const { DATABASE_URL } = settings;
  // The embedded database locks its own folder.
  if (!DATABASE_URL) return async () => {};
  const store = parseInt(
    hash('sha1', await nameOfStore(settings)).slice(0, 7),
    16,
  );
  let holder: pg.Client;
  let released = false;

  function keepClaim(client: pg.Client): void {
    holder = client;
    if (released) void client.end();
    else client.once('end', () => void reclaim(DATABASE_URL!));
  }

  async function reclaim(databaseUrl: string): Promise<void> {
    while (!released) {
      try {
        return keepClaim(await claim(databaseUrl, store));
      } catch (error) {
        if (error instanceof StartError) log.error(error.message);
        await sleep(RECLAIM_MS, undefined, { ref: false });
      }
    }
  }

  keepClaim(await claim(DATABASE_URL, store));
  return () => {
    released = true;
    return holder.end();
  };
}
