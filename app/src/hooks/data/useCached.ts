import { useQuery } from '@tanstack/react-query';
import type { CachedList } from '../../api/storage/cache';
import { storedQuery } from '../../api/storage/cache/localCache';
import { useSession } from '../../context';
import type { Pull } from './usePull';
import { useRefresh, useRefreshStatus, type Freshness } from './useRefresh';

export type { Freshness };

export const NO_ROWS: never[] = [];

export interface CacheStatus extends Pull {
  /** What is not drawn may still come. */
  loading: boolean;
  /** Set only when there is nothing to draw in its place. */
  failure: Error | null;
  /** The server is slow, failing or unreachable. */
  offline: boolean;
  /** Null until the phone has had all of it. */
  fetchedAt: number | null;
  freshness: Freshness;
}

export interface ListStatus extends CacheStatus {
  /** The device is still being read. */
  opening: boolean;
  /** When the rows last changed, for work that need not follow each refresh. */
  changedAt: number;
}

/** Draws from the device at once, and follows the app's one refresh. */
export function useCachedList<Row>(
  list: CachedList<Row>,
  { enabled = true } = {},
): ListStatus & { items: Row[] } {
  const { accountId, can } = useSession();
  const allowed = enabled && can(list.access);
  const stored = useQuery({
    ...storedQuery(list, accountId),
    enabled: allowed,
  });
  const { awaited, failure, ...status } = useRefresh();
  const { checkedAt, lists } = useRefreshStatus();

  const table = allowed ? stored.data : null;
  const items = table?.rows ?? NO_ROWS;
  const wholeAt = table?.fetched_at ?? null;
  const opening = allowed && stored.isPending;
  const loading = allowed && wholeAt === null && (opening || awaited);
  const isBare = allowed && wholeAt === null && items.length === 0;
  return {
    ...status,
    items,
    opening,
    loading,
    failure: isBare && !loading ? (failure ?? stored.error) : null,
    offline: allowed && status.offline,
    fetchedAt:
      wholeAt &&
      Math.max(wholeAt, (lists.includes(list.name) && checkedAt) || 0),
    changedAt: stored.dataUpdatedAt,
  };
}
