import { profileSchema, type Profile } from '@hunting/core/accounts';
import type { Changes } from '@hunting/core/changes';
import { bestEffort } from '../../../helpers/bestEffort';
import { newId } from '../../../helpers/ids';
import { inTurnWithOtherTabs } from '../../../helpers/storage/otherTabs';
import {
  eraseList,
  showStored,
  storeShown,
  unconfirmedOf,
} from '../cache/lists';
import { openTable, shownNow, writeInTurn } from '../cache/localCache';
import type { WriteWatch } from '../cache/ownWrites';
import type { CachedList } from '../cache/sources';
import { askGuards } from './guard';
import { ListUpdate } from './listUpdate';
import { readProgress, writeProgress, type Progress } from './progress';
import { checkRecords } from './records';

/** The name under which writes to the profile are watched. */
export const PROFILE = { name: 'profile' };

/** All that the refresh keeps current. */
export interface Kept {
  /** By the server's name for each. */
  lists: Record<string, CachedList<unknown>>;
  /** Shows the profile at once. */
  setProfile(profile: Profile): void;
  /** Rejects unless the profile that is shown is on the disk. */
  storeProfile(): Promise<void>;
  release: string;
}

/** A page that is not `applied` must be asked for again, and if `held`, only once a write has ended. */
export type Verdict = 'applied' | 'outdated' | 'held';

/** The device's copy of the lists of one account, or of a guest, and the cursor that goes with it. */
export class Mirror {
  /** Of what is shown. On a full phone it is ahead of the stored one, as the lists are. */
  progress: Progress | null = null;
  /** That of the stored progress, as this tab last read or wrote it. */
  private storedStamp: string | null | undefined;
  private hasBegunLoad = false;
  private readonly reader: string;

  constructor(
    private readonly accountId: string | null,
    private readonly kept: Kept,
    private readonly isStopped: () => boolean,
  ) {
    this.reader = [kept.release, ...Object.keys(kept.lists)].join();
  }

  /** Takes up what is stored, at the start and after another tab's refresh. True if that was needed. */
  async catchUp(): Promise<boolean> {
    const stored = await readProgress(this.accountId);
    const stamp = stored?.stamp ?? null;
    if (stamp === this.storedStamp) return false;
    if (this.storedStamp !== undefined) {
      for (const list of this.listsOf(stored)) {
        await showStored(list, this.accountId);
        await showStored(unconfirmedOf(list), this.accountId);
      }
    }
    this.progress = stored;
    this.storedStamp = stamp;
    return true;
  }

  /** The cursor promises more than the device has: a file is lost, or another release read the pages. */
  async needsWholeLoad(): Promise<boolean> {
    if (this.progress?.reader !== this.reader) return true;
    for (const list of this.listsOf(this.progress)) {
      if (!(await openTable(list, this.accountId))?.fetched_at) return true;
    }
    return false;
  }

  /** A page of the load under way is lost, which its last page would hide. */
  async hasLostPage(): Promise<boolean> {
    if (this.hasBegunLoad || !this.progress?.load) return false;
    for (const list of this.listsOf(this.progress)) {
      if ((await openTable(list, this.accountId))?.damaged) return true;
    }
    return false;
  }

  async apply(
    page: Changes,
    isFirst: boolean,
    writes: WriteWatch,
  ): Promise<Verdict> {
    const next = this.progressAfter(page, isFirst);
    const load = isFirst ? next.load : this.progress?.load;
    const place = load ? { isFirst, isLast: !page.more } : null;
    const updates = new Map<string, ListUpdate>();
    for (const [name, list] of Object.entries(this.kept.lists)) {
      const isLoading = place && next.lists.includes(name);
      if (!isLoading && !page.lists[name]) continue;
      const changes = await checkRecords(list.item, page.lists[name]);
      updates.set(
        name,
        new ListUpdate(list, changes, this.accountId, writes, place),
      );
    }
    const [profile] = (await checkRecords(profileSchema, page.lists.profile))
      .changed;

    let verdict: Verdict = 'outdated';
    await inTurnWithOtherTabs('changes', async () => {
      if (this.isStopped() || (await this.catchUp())) return;
      if (isFirst && load?.restored) await this.guard(true, {});
      for (const update of updates.values()) await update.open();
      const judge = (): Verdict => this.judge(updates, profile, writes);
      if (place?.isLast && judge() === 'applied') {
        const lacking = [...updates].map(([name, update]) => [
          name,
          update.lacking(),
        ]);
        await this.guard(Boolean(load?.restored), Object.fromEntries(lacking));
      }
      if (this.isStopped()) return;

      // Nothing is awaited from here until all is shown, so no write can slip in between.
      verdict = judge();
      if (profile && !writes.wasWritten(PROFILE.name, profile.id))
        this.kept.setProfile(profile);
      if (verdict !== 'applied') {
        await Promise.all(
          [...updates.values()].map((update) =>
            update.applyExcept(update.contested().written),
          ),
        );
        return;
      }
      this.hasBegunLoad ||= isFirst;
      this.progress = page.more
        ? next
        : { ...next, load: null, checked_at: Date.now() };
      await Promise.all([...updates.values()].map((update) => update.apply()));
      await bestEffort(this.store(this.progress));
    });
    return verdict;
  }

  private progressAfter(page: Changes, isFirst: boolean): Progress {
    const { cursor, lists, reset_reason } = page;
    const before = this.progress;
    const names = Object.keys(lists);
    if (before && !isFirst) {
      const stamp = names.length > 0 || before.load ? newId() : before.stamp;
      return { ...before, cursor, stamp };
    }
    // A restore that an unfinished load has heard of is not told again.
    const restored =
      reset_reason === 'restored' ||
      reset_reason === 'unknown' ||
      Boolean(before?.load?.restored);
    return {
      cursor,
      lists: names,
      load: { restored },
      reader: this.reader,
      checked_at: before?.checked_at ?? null,
      stamp: newId(),
    };
  }

  private judge(
    updates: Map<string, ListUpdate>,
    profile: Profile | undefined,
    writes: WriteWatch,
  ): Verdict {
    const contests = [...updates.values()].map((update) => update.contested());
    if (
      contests.some(({ beingWritten }) => beingWritten) ||
      (profile && writes.isBeingWritten(PROFILE.name, profile.id))
    )
      return 'held';
    return contests.some(({ written }) => written.size > 0) ||
      (profile && writes.wasWritten(PROFILE.name, profile.id))
      ? 'outdated'
      : 'applied';
  }

  private async guard(
    restored: boolean,
    lacking: Record<string, unknown[]>,
  ): Promise<void> {
    const { accountId } = this;
    if (accountId !== null && !this.isStopped())
      await askGuards({ accountId, restored, lacking });
  }

  /** Rejects, leaving the older cursor, unless all that this one speaks for is on the disk. */
  private async store(progress: Progress): Promise<void> {
    const { accountId } = this;
    const lists = this.listsOf(progress);
    const unconfirmed = lists.map(unconfirmedOf);
    for (const list of progress.load ? [...lists, ...unconfirmed] : lists) {
      if (shownNow<unknown[]>(list, accountId)?.unsaved)
        await storeShown(list, accountId);
    }
    await this.kept.storeProfile();
    await writeInTurn(accountId, async () => {
      if (this.isStopped()) return;
      await writeProgress(accountId, progress);
      this.storedStamp = progress.stamp;
    });
    if (progress.load || this.isStopped()) return;
    // Only now, since the last page may have to be applied again.
    for (const list of unconfirmed) await eraseList(list, accountId);
  }

  private listsOf(progress: Progress | null): CachedList<unknown>[] {
    return progress?.lists.flatMap((name) => this.kept.lists[name] ?? []) ?? [];
  }
}
