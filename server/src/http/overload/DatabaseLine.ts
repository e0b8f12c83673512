import type { Server } from 'node:http';
import type { Database, InTurn } from '../../database';
import { type Ticket, WaitingLine } from '../../WaitingLine';
import { acceptFirst } from './acceptFirst';
import { memberFinder } from './memberFinder';

/** The app gives up on a read after 20 seconds. */
export const LONGEST_WAIT_MS = 15_000;
const MOST_WAITING = 20_000;
/** So few are served in order of arrival, which spares asking who they are. */
export const SHORT_LINE = 16;
/** Past these, a member waits as a guest, so that one cannot hold up all the others. */
export const PLACES_PER_MEMBER = 32;

const RANKS = { beforeTheCrowd: 0, memberWrite: 1, memberRead: 2, guest: 3 };

export interface Visitor {
  /** As sent, so it may be nobody's. */
  tokenHash(): string | null;
  writes: boolean;
  signal: AbortSignal;
}

/**
 * Requests wait here for their first query. Their later ones, and the server's own, go straight
 * to the pool, so that "busy" always means that nothing was done.
 */
export class DatabaseLine {
  private readonly line: WaitingLine;
  private readonly findMember: ReturnType<typeof memberFinder>;
  private readonly newcomers: ReturnType<typeof acceptFirst>;

  constructor(database: Database, server: Server) {
    this.line = new WaitingLine({
      atOnce: database.connections,
      mostWaiting: MOST_WAITING,
      longestWaitMs: LONGEST_WAIT_MS,
    });
    this.findMember = memberFinder(
      database.asOwner((work) => this.line.run(work)),
    );
    this.newcomers = acceptFirst(server);
  }

  /** Runs the queries of one request. */
  placeFor(visitor: Visitor): InTurn {
    const { signal, writes } = visitor;
    let begun = false;
    return async (work) => {
      // A write that has begun is finished, whoever has left.
      if (!(begun && writes)) signal.throwIfAborted();
      if (begun) return work();
      const crowded = this.isCrowded();
      const tokenHash = crowded && visitor.tokenHash();
      const member = tokenHash ? await this.findMember(tokenHash) : undefined;
      return this.line.run(
        async () => {
          await this.newcomers();
          signal.throwIfAborted();
          begun = true;
          return work();
        },
        crowded ? this.ticketOf(visitor, member) : { signal },
      );
    };
  }

  /** It stays so until the last of a crowd has been served, or newcomers would pass them. */
  private isCrowded(): boolean {
    const { waiting } = this.line;
    return (
      waiting >= SHORT_LINE ||
      waiting > this.line.waitingAt(RANKS.beforeTheCrowd)
    );
  }

  private ticketOf({ writes, signal }: Visitor, member?: string): Ticket {
    if (!member || this.line.placesHeldBy(member) >= PLACES_PER_MEMBER) {
      return { rank: RANKS.guest, signal };
    }
    const rank = writes ? RANKS.memberWrite : RANKS.memberRead;
    return { rank, owner: member, signal };
  }
}
