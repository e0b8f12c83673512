import pg from 'pg';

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
