import { sql } from '../database';
import type { Services } from '../services';

interface WaitingMail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

/** Claims one mail at a time by putting it off, so that a failure leaves it for later. */
export async function deliverOutbox({
  database: { system },
  mail,
}: Services): Promise<void> {
  for (;;) {
    const waiting = await system.maybe<WaitingMail>(sql`
      update mail_outbox
      set due_at = now() + greatest(interval '30 seconds', least(interval '1 hour', now() - created_at))
      where id = (
        select id from mail_outbox where due_at <= now()
        order by due_at limit 1 for update skip locked
      )
      returning id, recipient as to, subject, body as text`);
    if (!waiting) return;
    const { id, ...message } = waiting;
    await mail.send(message);
    await system.rows(sql`delete from mail_outbox where id = ${id}`);
  }
}
