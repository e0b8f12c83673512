import type { FetchQueryOptions } from '@tanstack/react-query';
import { bestEffort } from '../../../helpers/bestEffort';
import type { Versioned } from '../../transport/client';
import { currentAccountId } from '../../transport/credentials';
import { ApiFailure, isGone, isUnreachable } from '../../transport/failure';
import { queryClient, SERVER, serverKey } from '../queryClient';
import {
  keyOf,
  openTable,
  ownerOf,
  show,
  shownNow,
  writeInTurn,
  type Change,
  type Shown,
} from './localCache';
import type { FetchedSource } from './sources';
import { dropTable, stampTable, storeInFile } from './tables';

// Keeps what has a route of its own: boundaries, settings and staff's lists.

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

/** `version` is what `GET /changes` has said of it, and is kept with the answer. */
export function refreshQuery<Value>(
  source: FetchedSource<Value>,
  accountId: string | null,
  version?: string,
): FetchQueryOptions<RefreshOutcome> {
  const owner = ownerOf(source, accountId);
  return {
    queryKey: serverKey(owner, source.path, source.name, version),
    queryFn: () => refresh(source, accountId, version),
  };
}

/** Shows a table at once, then writes it. */
async function replaceTable<Value>(
  source: FetchedSource<Value>,
  accountId: string | null,
  table: Shown<Value>,
  write = (key: string) =>
    table ? storeInFile(key, table, source.print) : dropTable(key),
): Promise<void> {
  if (!show(source, accountId, table)) return;
  await writeInTurn(ownerOf(source, accountId), () =>
    write(keyOf(source, accountId)),
  );
}

async function storeFresh<Value>(
  source: FetchedSource<Value>,
  accountId: string | null,
  fresh: Versioned<Value> & { version?: string },
  { changes }: Journal,
): Promise<void> {
  const rows = changes.reduce<unknown>(
    (value, change) => change(value),
    fresh.value,
  ) as Value | undefined;
  const etag = changes.length > 0 ? null : fresh.etag;
  const table =
    rows === undefined
      ? null
      : { rows, etag, version: fresh.version, fetched_at: Date.now() };
  await replaceTable(source, accountId, table).catch(() => {
    // With no tag, the next refresh brings the rows again.
    if (table && shownNow(source, accountId) === table)
      show(source, accountId, { ...table, etag: null });
  });
}

function markUnchanged<Value>(
  source: FetchedSource<Value>,
  accountId: string | null,
  version: string | undefined,
): Promise<void> {
  const stored = shownNow(source, accountId);
  if (!stored) return Promise.resolve();
  const now = Date.now();
  const table = { ...stored, version, fetched_at: now };
  const stamp = (key: string): Promise<void> => stampTable(key, now);
  const write = version === stored.version ? stamp : undefined;
  return bestEffort(replaceTable(source, accountId, table, write));
}

async function refresh<Value>(
  source: FetchedSource<Value>,
  accountId: string | null,
  version: string | undefined,
): Promise<RefreshOutcome> {
  const key = keyOf(source, accountId);
  const earlier = journalsOf(key);
  const journal: Journal = { changes: [], overtaken: false };
  journals.set(journal, key);
  try {
    const before = await openTable(source, accountId).catch(() => null);
    const fresh = await source.fetch(accountId, before?.etag ?? null);
    earlier.forEach((each) => (each.overtaken = true));
    if (journal.overtaken) return { failure: null };
    await (fresh
      ? storeFresh(source, accountId, { ...fresh, version }, journal)
      : markUnchanged(source, accountId, version));
    return { failure: null };
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    const goes =
      isGone(error) &&
      !(await source.outlivesServer?.(accountId).catch(() => true));
    if (goes && !journal.overtaken && journal.changes.length === 0) {
      await bestEffort(replaceTable(source, accountId, null));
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

export async function changeFetched<Value>(
  source: FetchedSource<Value>,
  change: Change<Value>,
  accountId: string | null,
): Promise<void> {
  await openTable(source, accountId);
  for (const { changes } of journalsOf(keyOf(source, accountId))) {
    changes.push(change as Change<unknown>);
  }
  const before = shownNow(source, accountId);
  const rows = change(before?.rows);
  const fetched_at =
    before?.fetched_at ?? (Array.isArray(rows) ? null : Date.now());
  await replaceTable(
    source,
    accountId,
    rows === undefined ? null : { rows, etag: null, fetched_at },
  );
}

/** Fetches outside a screen, and rejects with the `ApiFailure` if that fails. */
export async function fetchAgain(
  source: FetchedSource<unknown>,
  accountId: string | null = currentAccountId(),
): Promise<void> {
  const version = shownNow(source, accountId)?.version;
  const { failure } = await refresh(source, accountId, version);
  if (failure) throw failure;
}
