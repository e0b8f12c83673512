import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import type { CachedList, CachedSource } from '../../api/storage/cache';
import { storedQuery, refreshQuery } from '../../api/storage/cache/localCache';
import type { ApiFailure } from '../../api/transport/failure';
import { useSession } from '../../context';
import { usePull, type Pull } from './usePull';

const SLOW_MS = 4_000;
const NO_ROWS: never[] = [];

/** Whether the server has vouched for what the device holds. */
export type Freshness = 'asking' | 'confirmed' | 'unconfirmed';

export interface CacheStatus extends Pull {
  /** Nothing to draw yet, and no failure either. */
  loading: boolean;
  /** Set only when there is nothing to draw in its place. */
  failure: ApiFailure | null;
  /** The server is slow, failing or unreachable. */
  offline: boolean;
  fetchedAt: number | null;
  freshness: Freshness;
}

interface Options {
  enabled?: boolean;
  /** False reads the device and asks nothing, for a part that many rows mount. */
  refreshes?: boolean;
}

function useOverdue(waiting: boolean): boolean {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!waiting) return undefined;
    const timer = setTimeout(() => setOverdue(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [waiting]);
  return waiting && overdue;
}

/** Draws from the device at once, and refreshes on mount, foreground, reconnect and pull. */
export function useCachedRecord<Value>(
  source: CachedSource<Value>,
  { enabled = true, refreshes = true }: Options = {},
): CacheStatus & { record: Value | undefined } {
  const { accountId, can } = useSession();
  const allowed = enabled && can(source.access);
  const stored = useQuery({
    ...storedQuery(source, accountId),
    enabled: allowed,
  });
  const { data, isFetching, refetch } = useQuery({
    ...refreshQuery(source, accountId),
    enabled: allowed && refreshes,
  });
  const pull = usePull(
    useCallback(
      async () => allowed && refetch({ cancelRefetch: false }),
      [allowed, refetch],
    ),
  );
  const slow = useOverdue(allowed && isFetching);

  const table = allowed ? stored.data : null;
  const lastFailure = (allowed && data?.failure) || null;
  const awaited = stored.isPending || (refreshes && (isFetching || !data));
  const answered = data && !lastFailure ? 'confirmed' : 'unconfirmed';
  return {
    ...pull,
    record: table?.rows,
    loading: allowed && !table && awaited,
    failure: table || awaited ? null : lastFailure,
    offline: slow || (lastFailure !== null && lastFailure.kind !== 'refused'),
    fetchedAt: table?.fetched_at ?? null,
    freshness: isFetching ? 'asking' : answered,
  };
}

export function useCachedList<Row>(
  list: CachedList<Row>,
  options?: Options,
): CacheStatus & { items: Row[] } {
  const { record, ...status } = useCachedRecord(list, options);
  return { ...status, items: record ?? NO_ROWS };
}
