import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { FetchedSource } from '../../api/storage/cache';
import { refreshQuery } from '../../api/storage/cache/fetched';
import { storedQuery, type Shown } from '../../api/storage/cache/localCache';
import { useSession } from '../../context';
import { NO_ROWS, type CacheStatus } from './useCached';
import { useAsking, useRefresh, useRefreshStatus } from './useRefresh';

type Fetched<Value> = CacheStatus & { record: Value | undefined };

interface Options<Value> {
  enabled?: boolean;
  /** False reads the device and asks nothing. */
  asks?: boolean;
  /** What `GET /changes` says of it. A new one fetches it again, unless `isCurrent` holds. */
  version?: string;
  /** While it holds, the app's one refresh vouches for the device's copy, and its route is not asked. */
  isCurrent?: (table: Shown<Value>) => boolean;
}

/** Draws from the device at once, and asks its own route on mount, foreground, reconnect and pull. */
export function useFetched<Value>(
  source: FetchedSource<Value>,
  { enabled = true, asks = true, version, isCurrent }: Options<Value> = {},
): Fetched<Value> {
  const { accountId, can } = useSession();
  const allowed = enabled && can(source.access);
  const stored = useQuery({
    ...storedQuery(source, accountId),
    enabled: allowed,
  });
  const table = allowed ? stored.data : null;
  const vouched = allowed && Boolean(isCurrent?.(table ?? null));
  const fetches =
    allowed && asks && !vouched && !(isCurrent && stored.isPending);
  const { data, isFetching, refetch } = useQuery({
    ...refreshQuery(source, accountId, version),
    enabled: fetches,
  });
  const own = useAsking(
    {
      asking: allowed && isFetching,
      failure: allowed ? data?.failure : undefined,
      pages: 0,
    },
    useCallback(
      async () => allowed && refetch({ cancelRefetch: false }),
      [allowed, refetch],
    ),
  );
  const shared = useRefresh();
  const { checkedAt } = useRefreshStatus();

  const { awaited, failure, ...status } = vouched ? shared : own;
  const waits = stored.isPending || (asks && awaited);
  const fetchedAt = table?.fetched_at ?? null;
  return {
    ...status,
    record: table?.rows,
    loading: allowed && !table && waits,
    failure: table || waits ? null : failure,
    fetchedAt: fetchedAt && Math.max(fetchedAt, (vouched && checkedAt) || 0),
  };
}

/** For what changes only with the federation's settings. */
export function useSetting<Value>(
  source: FetchedSource<Value>,
  enabled = true,
): Fetched<Value> {
  const { settings } = useRefreshStatus();
  return useFetched(source, {
    enabled,
    version: settings,
    isCurrent: (table) =>
      table !== null && (settings === undefined || table.version === settings),
  });
}

export function useStaffList<Row>(
  list: FetchedSource<Row[]>,
): CacheStatus & { items: Row[] } {
  const { record, ...status } = useFetched(list);
  return { ...status, items: record ?? NO_ROWS };
}
