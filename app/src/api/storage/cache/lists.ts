import { bestEffort } from '../../../helpers/bestEffort';
import {
  keyOf,
  openTable,
  ownerOf,
  show,
  shownNow,
  writeInTurn,
  type Change,
} from './localCache';
import { noteWritten } from './ownWrites';
import { applyPatch, patchBetween, type Patch } from './patches';
import { patchedList, type PatchedList } from './sources';
import { dropList, storeList, storePatch } from './storedLists';

/** During a whole load, the ids that the phone had before it and that the server has yet to send. */
export function unconfirmedOf({ name }: { name: string }): PatchedList<string> {
  return patchedList({
    name: `${name}.unconfirmed`,
    access: 'signed_in',
    idOf: (id) => id,
  });
}

/** Once a write has failed, the disk is only put right by writing all that is shown. */
async function write<Row>(
  list: PatchedList<Row>,
  accountId: string | null,
  writeChange?: (key: string) => Promise<void>,
): Promise<void> {
  const key = keyOf(list, accountId);
  const mark = (unsaved: boolean): void => {
    const now = shownNow(list, accountId);
    if (now && unsaved !== Boolean(now.unsaved))
      show(list, accountId, { ...now, unsaved });
  };
  const shown = shownNow(list, accountId);
  if (!shown) return;
  const { unsaved, ...table } = shown;
  try {
    await (writeChange && !unsaved ? writeChange(key) : storeList(key, table));
  } catch (error) {
    mark(true);
    throw error;
  }
  mark(false);
}

/** Shows the change at once, then writes it. The list must have been opened. */
export async function patchList<Row>(
  list: PatchedList<Row>,
  patch: Patch<Row>,
  accountId: string | null,
): Promise<void> {
  const { idOf, order, releaseFiles } = list;
  const before = shownNow(list, accountId);
  const { rows, displaced } = applyPatch(before?.rows ?? [], patch, idOf);
  const table = {
    ...before,
    rows: order ? [...rows].sort(order) : rows,
    etag: null,
    fetched_at: patch.fetched_at ?? before?.fetched_at ?? null,
  };
  if (!show(list, accountId, table)) return;
  const owner = ownerOf(list, accountId);
  // A second whole load has stored every row twice.
  const tidies = Boolean(patch.fetched_at && before?.fetched_at);
  await writeInTurn(owner, async () => {
    // Before the rows that name them go, so that a kill leaves none behind.
    if (releaseFiles && owner !== null)
      await bestEffort(releaseFiles(displaced, patch.changed, owner));
    await write(list, accountId, (key) =>
      storePatch(key, patch, { idOf, rowCount: rows.length, tidies }),
    );
  });
}

/** For what the server has answered to this phone's own write. */
export async function changeList<Row>(
  list: PatchedList<Row>,
  change: Change<Row[]>,
  accountId: string | null,
): Promise<void> {
  const unconfirmed = unconfirmedOf(list);
  await Promise.all([
    openTable(list, accountId),
    openTable(unconfirmed, accountId),
  ]);
  const before = shownNow(list, accountId);
  const after = change(before?.rows);
  if (!before && !after) return;
  const patch = patchBetween(before?.rows ?? [], after ?? [], list.idOf);
  const ids = [...patch.changed.map(list.idOf), ...patch.removed];
  noteWritten(list.name, ids);
  await Promise.all([
    shownNow(unconfirmed, accountId)?.rows.length &&
      patchList(unconfirmed, { changed: [], removed: ids }, accountId),
    patchList(list, patch, accountId),
  ]);
}

/** Writes the list whole, from what is shown. */
export function storeShown(
  list: PatchedList<unknown>,
  accountId: string | null,
): Promise<void> {
  return writeInTurn(ownerOf(list, accountId), () => write(list, accountId));
}

export async function eraseList(
  list: PatchedList<unknown>,
  accountId: string | null,
): Promise<void> {
  if (!shownNow(list, accountId) || !show(list, accountId, null)) return;
  await writeInTurn(ownerOf(list, accountId), () =>
    dropList(keyOf(list, accountId)),
  );
}

/** Whether the next start would find the whole list, as it is shown now. */
export async function isStoredWhole<Row>(
  list: PatchedList<Row>,
  accountId: string,
): Promise<boolean> {
  const shown = (await openTable(list, accountId))?.rows ?? [];
  // A change is shown before it is written: wait for the writes under way.
  await writeInTurn(accountId, async () => undefined);
  const stored = await list.load(keyOf(list, accountId));
  if (!stored?.fetched_at || stored.rows.length !== shown.length) return false;
  const byId = new Map(stored.rows.map((row) => [list.idOf(row), row]));
  const inShownOrder = shown.map((row) => byId.get(list.idOf(row)));
  return JSON.stringify(inShownOrder) === JSON.stringify(shown);
}

/** Shows what is stored in place of what is shown. */
export async function showStored(
  list: PatchedList<unknown>,
  accountId: string | null,
): Promise<void> {
  await openTable(list, accountId);
  const rowsNow = (): unknown => shownNow(list, accountId)?.rows;
  for (;;) {
    const before = rowsNow();
    await writeInTurn(accountId, async () => undefined);
    const stored = await list.load(keyOf(list, accountId));
    // A change made meanwhile may not be in what was read.
    if (rowsNow() === before) return void show(list, accountId, stored);
  }
}

/** Shows what another tab's queue has stored. */
export async function rereadCached(
  list: PatchedList<unknown>,
  accountId: string,
): Promise<void> {
  noteWritten(list.name);
  if (!shownNow(list, accountId)?.unsaved) await showStored(list, accountId);
}
