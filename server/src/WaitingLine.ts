import { BusyError } from './errors/ApiError';

export interface LineRules {
  /** How many may have their turn at the same time. */
  atOnce: number;
  /** How many of those turns one `owner` may have. */
  atOnceEach?: number;
  mostWaiting: number;
  longestWaitMs: number;
  /** How many places, waiting or in their turn, one `owner` may hold. */
  mostEach?: number;
}

export interface Ticket {
  /** A small whole number. 0 goes first, and equals go in order of arrival. */
  rank?: number;
  owner?: string;
  /** Leaves the line. A turn that has begun is not ended by it. */
  signal?: AbortSignal;
}

interface Waiter {
  owner?: string;
  begin(): void;
  refuse(reason: unknown): void;
}

/** Gives turns at something scarce, and refuses with a `BusyError` past any of its rules. */
export class WaitingLine {
  private readonly ranks: Set<Waiter>[] = [];
  private readonly placesOf = new Map<string, number>();
  /** The owner of each turn that has begun. */
  private readonly turns: Ticket['owner'][] = [];

  constructor(private readonly rules: LineRules) {}

  get waiting(): number {
    return this.ranks.reduce((sum, { size }) => sum + size, 0);
  }

  waitingAt(rank: number): number {
    return this.ranks[rank]?.size ?? 0;
  }

  placesHeldBy(owner: string): number {
    return this.placesOf.get(owner) ?? 0;
  }

  async run<T>(work: () => Promise<T>, ticket: Ticket = {}): Promise<T> {
    const { owner, signal } = ticket;
    signal?.throwIfAborted();
    const { mostEach = Infinity } = this.rules;
    if (owner && this.placesHeldBy(owner) >= mostEach) {
      throw new BusyError();
    }
    this.countPlace(owner, 1);
    try {
      if (this.hasTurnFor(owner)) this.turns.push(owner);
      else await this.waitForTurn(ticket);
      try {
        return await work();
      } finally {
        this.passTurnOn(owner);
      }
    } finally {
      this.countPlace(owner, -1);
    }
  }

  private countPlace(owner: string | undefined, change: number): void {
    if (!owner) return;
    const places = this.placesHeldBy(owner) + change;
    if (places === 0) this.placesOf.delete(owner);
    else this.placesOf.set(owner, places);
  }

  private waitForTurn({ rank = 0, owner, signal }: Ticket): Promise<void> {
    if (this.waiting >= this.rules.mostWaiting) this.makeRoomFor(rank);
    const peers = (this.ranks[rank] ??= new Set());
    return new Promise((resolve, reject) => {
      const leave = (): void => {
        peers.delete(waiter);
        clearTimeout(deadline);
        signal?.removeEventListener('abort', onAbort);
      };
      const waiter: Waiter = {
        owner,
        begin: () => (leave(), resolve()),
        refuse: (reason) => (leave(), reject(reason)),
      };
      const onAbort = (): void => waiter.refuse(signal?.reason);
      const deadline = setTimeout(
        () => waiter.refuse(new BusyError()),
        this.rules.longestWaitMs,
      );
      signal?.addEventListener('abort', onAbort);
      peers.add(waiter);
    });
  }

  /** A full line turns away one of its last rank, so that they cannot keep the others out. */
  private makeRoomFor(rank: number): void {
    const [waiter] = this.ranks.findLast(
      (peers, theirs) => theirs > rank && peers?.size,
    ) ?? [undefined];
    if (!waiter) throw new BusyError();
    waiter.refuse(new BusyError());
  }

  private hasTurnFor(owner: string | undefined): boolean {
    const { atOnce, atOnceEach } = this.rules;
    if (this.turns.length >= atOnce) return false;
    if (!owner || !atOnceEach) return true;
    return this.turns.filter((other) => other === owner).length < atOnceEach;
  }

  private passTurnOn(from: string | undefined): void {
    this.turns.splice(this.turns.indexOf(from), 1);
    for (const peers of this.ranks) {
      for (const waiter of peers ?? []) {
        if (!this.hasTurnFor(waiter.owner)) continue;
        this.turns.push(waiter.owner);
        return waiter.begin();
      }
    }
  }
}
