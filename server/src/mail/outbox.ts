import { type Queries, sql } from '../database';
import type { Services } from '../services';
import { MailFailure } from './MailFailure';
import { type WaitingMail, waitingMessage } from './messages';

/** A burst is over after this long without more, and is never waited on for longer than that. */
const QUIET = sql`interval '5 seconds'`;
const LONGEST_BURST = sql`interval '1 minute'`;
const REFUSED_FOR = sql`interval '5 days'`;
/** Keeps a message near 100 kB, past which mail programs cut it short. */
const MOST_FOLDED = 1_000;
/** So that a slow mailbox holds up no other. Some providers allow no more connections. */
const AT_ONCE = 3;

type Claim = WaitingMail & { recipient: string; ids: string[] };

/**
 * Takes all the mail of one kind that waits for one address, once some of it should go. It is put
 * off as it is taken, so that a failure or a crash leaves it for later.
 */
function claim(system: Queries): Promise<Claim | undefined> {
  return system.maybe<Claim>(
    sql`select pg_advisory_xact_lock(16, 1)`,
    sql`
      with free as (
        select *, due_at <= now() as due from mail_outbox where due_at <= now() or not sending
      ), chosen as (
        select recipient, kind from free group by recipient, kind
        having bool_or(due and (urgent or created_at < now() - ${LONGEST_BURST}))
          or bool_or(due) and not bool_or(created_at between now() - ${QUIET} and now() + ${QUIET})
        order by bool_or(due and urgent) desc, min(due_at) limit 1
      ), claimed as (
        update mail_outbox set sending = true,
          due_at = now() + greatest(interval '30 seconds', least(interval '1 hour', now() - created_at))
        where id = any (array(
          select id from free join chosen using (recipient, kind)
          order by due desc, urgent desc, created_at limit ${MOST_FOLDED}))
        returning *
      )
      select recipient, kind, json_agg(id) as ids, json_agg(facts order by created_at) as facts
      from claimed group by recipient, kind`,
  );
}

/** Throws an outage, since the next address would fare no better. */
async function recordFailure(
  { database: { system }, log, settings }: Services,
  { recipient, ids }: Claim,
  failure: MailFailure,
): Promise<void> {
  const hopeless = {
    bad_mailbox: sql`true`,
    refused: sql`created_at < app.believed_now() - ${REFUSED_FOR}`,
    outage: sql`false`,
  }[failure.reason];
  const { dropped } = await system.one<{ dropped: number }>(
    sql`update mail_outbox set sending = false where id = any (${ids})`,
    sql`with gone as (delete from mail_outbox where id = any (${ids}) and ${hopeless} returning id)
      select count(*) as dropped from gone`,
  );
  if (failure.reason === 'outage') throw failure;
  // The log holds no addresses.
  const staffEmail = settings.STAFF_EMAILS.indexOf(recipient) + 1;
  log.error({ err: failure, staffEmail, dropped }, `mail_${failure.reason}`);
}

async function deliverInTurn(services: Services): Promise<void> {
  const { database, mail, publicUrl } = services;
  for (;;) {
    const waiting = await claim(database.system);
    if (!waiting) return;
    try {
      await mail.send(waiting.recipient, waitingMessage(waiting, publicUrl));
      await database.system.rows(
        sql`delete from mail_outbox where id = any (${waiting.ids})`,
      );
    } catch (error) {
      if (!(error instanceof MailFailure)) throw error;
      await recordFailure(services, waiting, error);
    }
  }
}

export async function deliverOutbox(services: Services): Promise<void> {
  const { waiting } = await services.database.system.one(
    sql`select exists (select from mail_outbox where due_at <= now()) as waiting`,
  );
  if (!waiting) return;
  const senders = Array.from({ length: AT_ONCE }, () =>
    deliverInTurn(services),
  );
  // One that fails must not leave the others running behind the job's back.
  await Promise.allSettled(senders);
  await Promise.all(senders);
}
