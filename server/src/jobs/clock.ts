import { raw, type Sql, sql } from '../database';
import type { Services } from '../services';

// Measured from the believed time too, so that a clock that is behind drags nothing back with it.
const laterThanPossible = sql`(select greatest(now(), believed_at) + interval '1 hour' from clock)`;

/** Undoes what a clock that was ahead left waiting for a time that is yet to come. */
const repairs = [
  sql`update profiles set membership_status = 'active'
    where membership_status = 'expired' and membership_expires >= app.today()`,
  sql`delete from job_runs where claimed_until > now() + interval '1 hour'`,
  sql`update document_readings set claimed_until = now() where claimed_until > now() + interval '2 minutes'`,
  sql`delete from sign_in_codes where expires_at > now() + interval '1 hour'`,
  sql`delete from rate_limits where resets_at > now() + interval '25 hours'`,
  sql`update mail_outbox set due_at = now() where due_at > now() + interval '2 hours'`,
  sql`update tokens set last_used_at = now() where last_used_at > ${laterThanPossible}`,
  sql`update register_imports set touched_at = now() where touched_at > ${laterThanPossible}`,
  // Each of these three hides notifications. Those for all members may be scheduled on purpose.
  sql`update profiles set created_at = date_trunc('second', now())
    where created_at > ${laterThanPossible}`,
  sql`update topic_resumptions set resumed_at = now() where resumed_at > ${laterThanPossible}`,
  sql`update notifications set created_at = now()
    where audience <> 'members' and created_at > ${laterThanPossible}`,
];

function isNear(column: string): Sql {
  return sql`now() between ${raw(column)} - app.clock_tolerance() and ${raw(column)} + app.clock_tolerance()`;
}

/** Notes the time, and says whether it is believed. A start may follow any clock, so it always repairs. */
export function readClock(
  { database }: Services,
  { starting = false } = {},
): Promise<{ believed: boolean }> {
  return database.system.transaction(async (tx) => {
    const { went_back } = await tx.one<{ went_back: boolean }>(
      sql`select now() < read_at - interval '10 minutes' as went_back from clock for update`,
    );
    return tx.one(
      sql`update clock set read_at = now(),
        steady_since = case when ${isNear('read_at')} then steady_since else now() end`,
      sql`update clock set believed_at = now()
        where ${isNear('believed_at')} or now() > steady_since + app.clock_tolerance()`,
      ...(starting || went_back ? repairs : []),
      sql`select now() = app.believed_now() as believed`,
    );
  });
}

export async function checkClockAtStart(services: Services): Promise<void> {
  const { believed } = await readClock(services, { starting: true });
  if (believed) return;
  services.log.warn(
    'The clock is over a week ahead of the last run. Check it: the nightly jobs wait until it is put back or has held for a week.',
  );
}
