import { changesSchema } from '@hunting/core/changes';
import { bestEffort } from '../../../helpers/bestEffort';
import { ApiFailure, request } from '../../transport/client';
import { isWriting, watchWrites, writeEnded } from '../cache/ownWrites';
import { Mirror, type Kept, type Verdict } from './mirror';
import { publishStatus, refreshStatus, type RefreshStatus } from './status';

export interface Wanted extends Kept {
  /** The ground whose records a whole load brings first. */
  chosenGroundId(accountId: string): Promise<string | null>;
}

/** Asks for the changes of one account, or of a guest, one request at a time. */
export class Refresher {
  private readonly mirror: Mirror;
  private running: Promise<void> | null = null;
  /** Someone has asked since the last request set out, so its answer may be too old for them. */
  private askedSince = false;
  private onItsWay?: AbortController;
  private stopWaiting?: () => void;
  private stopped = false;

  constructor(
    readonly accountId: string | null,
    private readonly wanted: Wanted,
  ) {
    this.mirror = new Mirror(accountId, wanted, () => this.stopped);
  }

  refresh(): Promise<void> {
    this.askedSince = true;
    this.publish({ asking: true });
    return (this.running ??= this.run());
  }

  poll(): Promise<void> {
    if (this.running) return this.running;
    if (refreshStatus.snapshot().failure !== null) return this.refresh();
    return (this.running = this.run());
  }

  /** A request that set out over a link that has since gone would be waited for in vain. */
  restart(): Promise<void> {
    this.onItsWay?.abort();
    return this.refresh();
  }

  stop(): void {
    this.stopped = true;
    this.onItsWay?.abort();
    this.stopWaiting?.();
  }

  private async run(): Promise<void> {
    let failure: Error | null | undefined;
    do {
      failure = await this.askToTheEnd().catch((error: Error) => error);
    } while (this.askedSince && !this.stopped);
    this.running = null;
    this.publish({ asking: false, failure });
    if (failure) throw failure;
  }

  /** Gives null once the lists are current, and undefined if that has to wait for a write. */
  private async askToTheEnd(): Promise<null | undefined> {
    const { mirror } = this;
    for (let startsOver = false, hasStartedOver = false; ;) {
      const verdict = await this.askOnce(startsOver);
      if (verdict === 'held' && isWriting()) return void this.askAfterWrite();
      if (verdict === 'applied') startsOver = false;
      if (verdict === 'current') {
        // The old cursor goes first, since only its answer can tell of a restore.
        if (hasStartedOver || !(await mirror.needsWholeLoad())) return null;
        startsOver = hasStartedOver = true;
      }
      this.publish({ asking: true });
    }
  }

  private async askOnce(startsOver: boolean): Promise<Verdict | 'current'> {
    const { accountId, mirror } = this;
    let ground;
    try {
      await mirror.catchUp();
      this.publish({});
      startsOver ||= await mirror.hasLostPage();
      ground = accountId && (await this.wanted.chosenGroundId(accountId));
    } finally {
      this.askedSince = false;
    }
    if (this.stopped) throw new ApiFailure('unreachable');

    const since = startsOver ? undefined : mirror.progress?.cursor;
    const writes = watchWrites();
    this.onItsWay = new AbortController();
    try {
      const page = await request({
        path: '/changes',
        query: { since, ground: ground ?? undefined, columns: true },
        schema: changesSchema,
        accountId,
        signal: this.onItsWay.signal,
      });
      const pages = refreshStatus.snapshot().pages + 1;
      this.publish({ pages, settings: page.settings });
      const verdict = await mirror.apply(page, page.reset || !since, writes);
      return verdict === 'applied' && !page.more ? 'current' : verdict;
    } finally {
      writes.stop();
    }
  }

  private askAfterWrite(): void {
    this.stopWaiting?.();
    this.stopWaiting = writeEnded.listen(() => {
      this.stopWaiting?.();
      void bestEffort(this.refresh());
    });
  }

  private publish(change: Partial<RefreshStatus>): void {
    if (this.stopped) return;
    const { progress } = this.mirror;
    const names = progress?.lists ?? [];
    publishStatus({
      ...refreshStatus.snapshot(),
      checkedAt: progress?.checked_at ?? null,
      lists: names.flatMap((name) => this.wanted.lists[name]?.name ?? []),
      ...change,
    });
  }
}
