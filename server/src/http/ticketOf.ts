import { type Session, sql } from '../database';
import type { Ticket } from '../WaitingLine';

/** Admits the caller, and gives their place in the lines for heavy work: one for all their phones, and staff first. */
export async function ticketOf(
  db: Session,
  signal: AbortSignal,
): Promise<Ticket> {
  const { owner, staff } = await db.one<{ owner: string; staff: boolean }>(
    sql`select app.caller_id() as owner, app.is_staff() as staff`,
  );
  return { owner, rank: staff ? 0 : 1, signal };
}
