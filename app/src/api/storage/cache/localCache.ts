import type { FetchQueryOptions } from '@tanstack/react-query';
import { bestEffort } from '../../../helpers/bestEffort';
import { inTurn } from '../../../helpers/inTurn';
import type { Versioned } from '../../transport/client';
import { currentAccountId } from '../../transport/credentials';
import { ApiFailure, isGone, isUnreachable } from '../../transport/failure';
import { queryClient, SERVER, serverKey } from '../queryClient';
import type { CachedSource } from './sources';
import {
  dropTable,
  loadTable,
  stampTable,
  storeTable,
  tableKey,
  type Table,
} from './tables';

// Each source is two queries: what the device holds, and the refresh that changes it.
// A failed refresh therefore cannot take away the last good data.

type Stored<Value> = Table<Value> | null;
type Change<Value> = (value: Value | undefined) => Value | undefined;

export interface RefreshOutcome {
  failure: ApiFailure | null;
}

interface Journal {
  /** Made while the refresh was on its way, so its answer may not include them. */
  changes: Change<unknown>[];
  /** A refresh that set out later has already been answered. */
  overtaken: boolean;
}

/** The refreshes that are on their way, oldest first, by table. */
const journals = new Map<Journal, string>();

function journalsOf(key: string): Journal[] {
  return [...journals].flatMap(([journal, of]) => (of === key ? journal : []));
}

/** One write at a time, and none for an account that has signed out meanwhile. */
export function writeInTurn(
  owner: string | null,
  write: () => Promise<void>,
): Promise<void> {
  return inTurn('cache', () =>
    owner === null || owner === currentAccountId() ? write() : undefined,
  );
}

function ownerOf(
  { access }: CachedSource<unknown>,
  accountId: string | null,
): string | null {
  return access === 'anyone' ? null : accountId;
}

export function storedQuery<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
): FetchQueryOptions<Stored<Value>> {
  const owner = ownerOf(source, accountId);
  return {
    queryKey: ['device', owner, 'cache', source.name],
    queryFn: () => loadTable<Value>(tableKey(owner, source.name)),
    staleTime: Infinity,
    structuralSharing: false,
  };
}

export function refreshQuery<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
): FetchQueryOptions<RefreshOutcome> {
  return {
    queryKey: serverKey(ownerOf(source, accountId), source.path, source.name),
    queryFn: () => refresh(source, accountId),
    staleTime: ({ state }) =>
      state.data?.failure ? 0 : (source.freshForMs ?? 0),
  };
}

/** Shows a table at once, then writes it. */
function replaceTable<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
  table: Stored<Value>,
  write?: (key: string) => Promise<void>,
): Promise<void> {
  const owner = ownerOf(source, accountId);
  if (owner !== currentAccountId() && source.access !== 'anyone') {
    return Promise.resolve();
  }
  const key = tableKey(owner, source.name);
  const before = storedNow(source, owner);
  queryClient.setQueryData(storedQuery(source, owner).queryKey, table);
  return writeInTurn(owner, async () => {
    // Before the table that names them goes, so that a kill leaves none behind.
    if (
      source.releaseFiles &&
      owner !== null &&
      before &&
      before.rows !== table?.rows
    ) {
      await bestEffort(source.releaseFiles(before.rows, table?.rows, owner));
    }
    if (write) return write(key);
    return table ? storeTable(key, table, source.isList) : dropTable(key);
  });
}

function storedNow<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
): Stored<Value> {
  return (
    queryClient.getQueryData<Stored<Value>>(
      storedQuery(source, accountId).queryKey,
    ) ?? null
  );
}

/** Tables shown but not written, whose next refresh must bring the rows again. */
const unwritten = new WeakSet<object>();

async function storeFresh<Value>(
  source: CachedSource<Value>,
  owner: string | null,
  fresh: Versioned<Value>,
  { changes }: Journal,
): Promise<void> {
  const rows = changes.reduce<unknown>(
    (value, change) => change(value),
    fresh.value,
  ) as Value | undefined;
  const etag = changes.length > 0 ? null : fresh.etag;
  const table =
    rows === undefined ? null : { rows, etag, fetched_at: Date.now() };
  await replaceTable(source, owner, table).catch(
    () => table && unwritten.add(table),
  );
}

function markUnchanged<Value>(
  source: CachedSource<Value>,
  owner: string | null,
): Promise<void> {
  const stored = storedNow(source, owner);
  if (!stored) return Promise.resolve();
  const now = Date.now();
  const table = { ...stored, fetched_at: now };
  return bestEffort(
    replaceTable(source, owner, table, (key) => stampTable(key, now)),
  );
}

async function refresh<Value>(
  source: CachedSource<Value>,
  accountId: string | null,
): Promise<RefreshOutcome> {
  const owner = ownerOf(source, accountId);
  const key = tableKey(owner, source.name);
  const earlier = journalsOf(key);
  const journal: Journal = { changes: [], overtaken: false };
  journals.set(journal, key);
  try {
    const before = await queryClient
      .ensureQueryData(storedQuery(source, owner))
      .catch(() => null);
    const etag = before && !unwritten.has(before) ? before.etag : null;
    const fresh = await source.fetch(accountId, etag);
    earlier.forEach((each) => (each.overtaken = true));
    if (journal.overtaken) return { failure: null };
    await (fresh
      ? storeFresh(source, owner, fresh, journal)
      : markUnchanged(source, owner));
    return { failure: null };
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    const savedSince = journal.overtaken || journal.changes.length > 0;
    if (isGone(error) && !source.isList && !savedSince) {
      await bestEffort(replaceTable(source, owner, null));
    }
    return { failure: error };
  } finally {
    journals.delete(journal);
  }
}

/** For when the server answers again, so that the offline label does not linger. */
export function repeatFailedRefreshes(): void {
  void queryClient.refetchQueries({
    queryKey: [SERVER],
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) =>
      isUnreachable(
        state.error ??
          (state.data as Partial<RefreshOutcome> | undefined)?.failure,
      ),
  });
}

/** Changes what the device holds. Giving `undefined` forgets it. Rejects if it cannot be written. */
export async function changeCached<Value>(
  source: CachedSource<Value>,
  change: Change<Value>,
  accountId: string | null = currentAccountId(),
): Promise<void> {
  await queryClient.ensureQueryData(storedQuery(source, accountId));
  const key = tableKey(ownerOf(source, accountId), source.name);
  for (const { changes } of journalsOf(key)) {
    changes.push(change as Change<unknown>);
  }
  const before = storedNow(source, accountId);
  const rows = change(before?.rows);
  const fetched_at = before?.fetched_at ?? (source.isList ? null : Date.now());
  await replaceTable(
    source,
    accountId,
    rows === undefined ? null : { rows, etag: null, fetched_at },
  );
}

/** What the device holds, with no request. */
export async function readCached<Value>(
  source: CachedSource<Value>,
  accountId: string | null = currentAccountId(),
): Promise<Value | undefined> {
  const table = await queryClient.ensureQueryData(
    storedQuery(source, accountId),
  );
  return table?.rows;
}

/** Shows what another tab has stored. */
export async function rereadCached<Value>(
  source: CachedSource<Value>,
  accountId: string,
): Promise<void> {
  await writeInTurn(accountId, async () => undefined);
  const stored = await loadTable<Value>(tableKey(accountId, source.name));
  if (stored)
    await replaceTable(source, accountId, stored, async () => undefined);
}

/** Refreshes outside a screen, and rejects with the `ApiFailure` if that fails. */
export async function refreshCached<Value>(
  source: CachedSource<Value>,
  accountId: string | null = currentAccountId(),
): Promise<Value | undefined> {
  const { failure } = await queryClient.fetchQuery({
    ...refreshQuery(source, accountId),
    staleTime: 0,
  });
  if (failure) throw failure;
  return readCached(source, accountId);
}
