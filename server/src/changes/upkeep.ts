import { randomBytes } from 'node:crypto';
import { sql } from '../database';
import type { Services } from '../services';

/**
 * Before a starting server writes anything else, so that a database whose files were rolled back
 * is told from the one that it was. The first start after an upgrade or a restore places every record.
 */
export async function beginRun({ database }: Services): Promise<void> {
  await database.system.rows(
    sql`select app.begin_run(${randomBytes(6).toString('base64url')})`,
  );
}

export async function forgetOldChanges({ database }: Services): Promise<void> {
  await database.system.batch([
    sql`select app.forget_removals(app.believed_now() - interval '60 days')`,
    sql`delete from app.past_runs where ended_at < app.believed_now() - interval '2 years'`,
  ]);
}
