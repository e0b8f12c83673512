import type { ResetReason } from '@hunting/core/changes';
import { type Queries, sql } from '../database';
import { type Cursor, type Snapshot, writeIds } from './cursor';
import { type Head, oldestUnseen, type Standing } from './queries';

/** Enough of an id to tell one account from another. The policies do not rest on it. */
const ACCOUNT_LENGTH = 11;

export function callerOf({ caller, is_member, is_staff }: Standing): string {
  return caller
    ? writeIds([caller]).slice(0, ACCOUNT_LENGTH) +
        (Number(is_member) + 2 * Number(is_staff))
    : '';
}

function hasSeen({ next, open }: Snapshot, transaction: number): boolean {
  return transaction < next && !open.includes(transaction);
}

/**
 * A cursor names the run that was the latest in its snapshot. If it has seen the transaction that
 * ended that run, or one that is yet to come, the database went back and counted again.
 */
export async function isFromLostHistory(
  system: Queries,
  { run, reached: { snapshot } }: Cursor,
  head: Head,
): Promise<boolean> {
  if (run === head.run) return snapshot.next > head.next;
  const past = await system.maybe<{ ended: number }>(
    sql`select ended::text::bigint from app.past_runs where run = ${run}`,
  );
  return !past || hasSeen(snapshot, past.ended);
}

/** Why the cursor cannot be brought up to date, if it cannot. */
export function obstacleTo(
  { caller, reached, readAt = 0, bookmark }: Cursor,
  now: Standing,
): ResetReason | undefined {
  // The rest of a lost group would be passed over, and missed if the caller joined it again.
  const lostGroup =
    bookmark && reached.groups.some((group) => !now.groups.includes(group));
  if (caller !== callerOf(now) || lostGroup) return 'access';
  const forgotten =
    now.horizon >= oldestUnseen((bookmark?.from ?? reached).snapshot);
  // A page leaves out what has ended by the time it is read, which a clock put back shows again.
  return forgotten || now.instant < readAt ? 'too_old' : undefined;
}
