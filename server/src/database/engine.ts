import { join } from 'node:path';
import pg from 'pg';
import type { Settings } from '../settings';

export interface Engine {
  pool: pg.Pool;
  hasLost(client: pg.Client): boolean;
  close(): Promise<void>;
}

export function poolEngine(config: pg.PoolConfig): Engine {
  const pool = new pg.Pool(config);
  const lost = new WeakSet<pg.Client>();
  // The pool replaces a lost connection; without listeners its error would end the process.
  pool.on('connect', (client) => client.on('error', () => lost.add(client)));
  pool.on('error', () => {});
  return {
    pool,
    hasLost: (client) => lost.has(client),
    close: () => pool.end(),
  };
}

export async function openEngine(settings: Settings): Promise<Engine> {
  if (settings.DATABASE_URL) {
    return poolEngine({
      connectionString: settings.DATABASE_URL,
      max: 16,
      connectionTimeoutMillis: 15_000,
      idleTimeoutMillis: 0,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
  }
  const { openEmbeddedFolder, openEmbeddedMemory } = await import('./embedded');
  return settings.mode === 'stand-in'
    ? openEmbeddedMemory()
    : openEmbeddedFolder(join(settings.DATA_DIR, 'database'));
}
