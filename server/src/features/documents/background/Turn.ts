import { randomUUID } from 'node:crypto';
import { type Queries, type Sql, sql } from '../../../database';
import { READER_VERSION } from '../edition';

/** How often a page or a whole PDF may fail. */
export const TRIES = 3;

const HELD_UNTIL = sql`now() + interval '20 seconds'`;
const RENEW_EVERY_MS = 4000;

/** One server's hold on a document, for one step of its reading. */
export class Turn {
  private readonly lost = new AbortController();
  private readonly renewing: NodeJS.Timeout;
  /** Aborts at shutdown, and when a new version, a delete or another server has ended the turn. */
  readonly signal: AbortSignal;
  /** Gives the document's id while the turn holds. Every write names it. */
  readonly held: Sql;

  private constructor(
    private readonly db: Queries,
    readonly documentId: string,
    private readonly claim: string,
    private readonly stopping: AbortSignal,
  ) {
    this.signal = this.lost.signal;
    this.held = sql`select document_id from document_readings where claim = ${claim} for update`;
    stopping.addEventListener('abort', this.abort);
    if (stopping.aborted) this.abort();
    this.renewing = setInterval(() => void this.renew(), RENEW_EVERY_MS);
  }

  /** The newest documents first. Those of one day alternate, so that a long scan holds up no other. */
  static async take(db: Queries, stopping: AbortSignal): Promise<Turn | null> {
    const claim = randomUUID();
    const taken = await db.maybe<{ document_id: string }>(
      sql`delete from document_readings where reader_version < ${READER_VERSION}`,
      // The lock makes a new version wait, so that it sees this row and drops it.
      sql`insert into document_readings (document_id, reader_version, claim, claimed_until)
        select d.id, ${READER_VERSION}, ${claim}, ${HELD_UNTIL}
        from documents d left join document_readings r on r.document_id = d.id
        where d.reader_version < ${READER_VERSION}
          and (r.document_id is null or r.claimed_until <= now() and r.reader_version = ${READER_VERSION})
        order by d.uploaded_on desc, r.claimed_until nulls first, d.published_on desc
        limit 1 for share of d skip locked
        on conflict (document_id) do update set claim = excluded.claim, claimed_until = excluded.claimed_until
        where document_readings.claimed_until <= now()
        returning document_id`,
    );
    return taken ? new Turn(db, taken.document_id, claim, stopping) : null;
  }

  /** After a failure the document waits for a minute, and after the last try for a day. */
  async end({ failed }: { failed: boolean }): Promise<void> {
    clearInterval(this.renewing);
    this.stopping.removeEventListener('abort', this.abort);
    await this.db.rows(sql`
      update document_readings set claim = null,
        failures = case when ${failed} then failures + 1 else 0 end,
        claimed_until = now() + case when not ${failed} then interval '0'
          when failures + 1 < ${TRIES} then interval '1 minute' else interval '1 day' end
      where claim = ${this.claim}`);
  }

  private readonly abort = (): void => this.lost.abort();

  private async renew(): Promise<void> {
    const kept = await this.db
      .maybe(
        sql`update document_readings set claimed_until = ${HELD_UNTIL}
          where claim = ${this.claim} returning 1`,
      )
      .catch(() => undefined);
    if (!kept) this.abort();
  }
}
