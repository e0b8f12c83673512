import { setTimeout as sleep } from 'node:timers/promises';
import { type Queries, sql } from '../../database';

const GATHERING_MS = 5;

type Members = Map<string, string>;

async function membersAmong(db: Queries, hashes: string[]): Promise<Members> {
  const rows = await db.rows<{ hash: string; id: string }>(sql`
    select t.hash, p.id from tokens t join profiles p on p.id = t.profile_id
    where t.hash = any(${hashes}) and t.last_used_at > now() - app.token_lifetime()
      and (p.role = 'staff' or app.membership(p.membership_status, p.membership_expires) = 'active')`);
  return new Map(rows.map(({ hash, id }) => [hash, id]));
}

/**
 * Gives the id of the member or staff member who holds a token. Tokens are asked about together,
 * one query at a time, so that a flood of made-up ones costs little.
 */
export function memberFinder(
  db: Queries,
): (tokenHash: string) => Promise<string | undefined> {
  const gathered = new Set<string>();
  let running: Promise<Members> | undefined;
  let next: Promise<Members> | undefined;

  async function lookUp(): Promise<Members> {
    let hashes: string[];
    try {
      // Sharing the failure of the query ahead keeps the wait as short as that query's.
      await running;
      await sleep(GATHERING_MS);
    } finally {
      hashes = [...gathered];
      gathered.clear();
      next = undefined;
    }
    running = membersAmong(db, hashes).finally(() => (running = undefined));
    return running;
  }

  return async (tokenHash) => {
    gathered.add(tokenHash);
    return (await (next ??= lookUp())).get(tokenHash);
  };
}
