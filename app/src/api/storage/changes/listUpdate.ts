import { bestEffort } from '../../../helpers/bestEffort';
import { patchList, unconfirmedOf } from '../cache/lists';
import { openTable, shownNow } from '../cache/localCache';
import type { WriteWatch } from '../cache/ownWrites';
import { patchBetween } from '../cache/patches';
import type { CachedList } from '../cache/sources';
import type { Checked } from './records';

/** Where a page stands in a whole load. A page of later changes is neither. */
export interface Place {
  isFirst: boolean;
  isLast: boolean;
}

/** What one page does to one list. */
export class ListUpdate<Row = unknown> {
  private readonly unconfirmed;
  /** On a whole load's first page and its last, the ids that the phone has and has not been sent. */
  private unsent: string[] = [];

  constructor(
    private readonly list: CachedList<Row>,
    private readonly changes: Checked<Row>,
    private readonly accountId: string | null,
    private readonly writes: WriteWatch,
    private readonly place: Place | null,
  ) {
    this.unconfirmed = unconfirmedOf(list);
  }

  async open(): Promise<void> {
    const { list, accountId, place, writes } = this;
    await openTable(list, accountId);
    if (!place) return;
    const table = await openTable(this.unconfirmed, accountId);
    if (!place.isFirst && !place.isLast) return;
    const held = place.isFirst ? this.rows().map(list.idOf) : table?.rows;
    if (!held?.length) return;
    const named = new Set(this.namedIds());
    const isTouched = writes.touches(list.name);
    this.unsent = held.filter(
      (id) =>
        !named.has(id) && !(isTouched && writes.wasWritten(list.name, id)),
    );
  }

  /** The rows that the end of a whole load takes away. */
  lacking(): Row[] {
    if (!this.place?.isLast || this.unsent.length === 0) return [];
    const ids = new Set(this.unsent);
    return this.rows().filter((row) => ids.has(this.list.idOf(row)));
  }

  /** The ids of which this page and a write of the phone's own say different things. */
  contested(): { written: Set<string>; beingWritten: boolean } {
    const { list, writes, changes, place } = this;
    const written = new Set<string>();
    let beingWritten = false;
    if (!writes.touches(list.name)) return { written, beingWritten };

    const shown = new Map(this.rows().map((row) => [list.idOf(row), row]));
    const judge = (id: string, row?: Row): void => {
      beingWritten ||= writes.isBeingWritten(list.name, id);
      if (
        writes.wasWritten(list.name, id) &&
        JSON.stringify(shown.get(id)) !== JSON.stringify(row)
      )
        written.add(id);
    };
    changes.changed.forEach((row) => judge(list.idOf(row), row));
    changes.removed.forEach((id) => judge(id));
    if (place?.isLast) this.unsent.forEach((id) => judge(id));
    return { written, beingWritten };
  }

  /** For a page that will be asked for again: shows what is sure, and erases nothing that it lacks. */
  applyExcept(written: Set<string>): Promise<void> {
    const { list, changes } = this;
    const patch = {
      changed: changes.changed.filter((row) => !written.has(list.idOf(row))),
      removed: changes.removed.filter((id) => !written.has(id)),
    };
    return bestEffort(patchList(list, patch, this.accountId));
  }

  /** Shows it at once. A write that fails leaves its list marked as unsaved. */
  async apply(): Promise<void> {
    const { list, accountId, place, unconfirmed } = this;
    const { changed, removed } = this.changes;
    const patch = place?.isLast
      ? {
          changed,
          removed: removed.concat(this.unsent),
          fetched_at: Date.now(),
        }
      : { changed, removed };
    const writes = [];
    if (place?.isLast || changed.length + removed.length > 0)
      writes.push(patchList(list, patch, accountId));

    const awaited = shownNow(unconfirmed, accountId)?.rows ?? [];
    if (place && !place.isLast && awaited.length + this.unsent.length > 0) {
      const confirming = place.isFirst
        ? patchBetween(awaited, this.unsent, unconfirmed.idOf)
        : { changed: [], removed: this.namedIds() };
      if (confirming.changed.length + confirming.removed.length > 0)
        writes.push(patchList(unconfirmed, confirming, accountId));
    }
    await Promise.all(writes.map(bestEffort));
  }

  private rows(): Row[] {
    return shownNow(this.list, this.accountId)?.rows ?? [];
  }

  private namedIds(): string[] {
    const { changed, removed, skipped } = this.changes;
    return changed.map(this.list.idOf).concat(removed, skipped);
  }
}
