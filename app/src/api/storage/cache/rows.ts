import { bestEffort } from '../../../helpers/bestEffort';
import { currentAccountId } from '../../transport/credentials';
import { changeFetched } from './fetched';
import { changeList } from './lists';
import type { Change } from './localCache';
import type { CachedSource, FetchedSource, PatchedList } from './sources';

/** Changes what the device holds. Rejects if it cannot be written. */
export function changeCached<Value>(
  source: CachedSource<Value>,
  change: Change<Value>,
  accountId: string | null = currentAccountId(),
): Promise<void> {
  return 'fetch' in source
    ? changeFetched(source as FetchedSource<Value>, change, accountId)
    : changeList(
        source as unknown as PatchedList<unknown>,
        change as unknown as Change<unknown[]>,
        accountId,
      );
}

// The rest put an answer of the server into the cache, so a full phone is no failure.

export interface Identified {
  id: string;
}

/** Replaces rows by id. New ones go first; a screen sorts as it needs. */
export function saveRows<Row extends Identified>(
  list: CachedSource<Row[]>,
  saved: Row[],
  accountId?: string,
): Promise<void> {
  const merge = (rows: Row[] = []): Row[] => {
    const unplaced = new Map(saved.map((row) => [row.id, row]));
    const kept = rows.map((row) => {
      const replacement = unplaced.get(row.id);
      unplaced.delete(row.id);
      return replacement ?? row;
    });
    return [...unplaced.values(), ...kept];
  };
  return bestEffort(changeCached(list, merge, accountId));
}

export function changeRow<Row extends Identified>(
  list: CachedSource<Row[]>,
  id: string,
  change: (row: Row) => Row,
  accountId?: string,
): Promise<void> {
  return bestEffort(
    changeCached(
      list,
      (rows) => rows?.map((row) => (row.id === id ? change(row) : row)),
      accountId,
    ),
  );
}

export function removeRow<Row extends Identified>(
  list: CachedSource<Row[]>,
  id: string,
  accountId?: string,
): Promise<void> {
  return bestEffort(
    changeCached(
      list,
      (rows) => rows?.filter((row) => row.id !== id),
      accountId,
    ),
  );
}

/** Giving `undefined` forgets the record. */
export function saveRecord<Value>(
  source: CachedSource<Value>,
  record: Value | undefined,
  accountId?: string,
): Promise<void> {
  return bestEffort(changeCached(source, () => record, accountId));
}
