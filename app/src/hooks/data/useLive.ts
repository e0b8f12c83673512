import { pageOf, type Page } from '@hunting/core/api';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type * as z from 'zod';
import {
  request,
  type ApiFailure,
  type Query,
} from '../../api/transport/client';
import { queryClient, serverKey } from '../../api/storage/queryClient';
import { useSession } from '../../context';
import type { CacheStatus } from './useCached';
import { usePull } from './usePull';

// For staff lists and search: held in memory only. After a write, call `refreshPaths`.

interface LiveSource {
  path: string;
  query?: Query;
  enabled?: boolean;
}

function statusOf(result: {
  data: unknown;
  error: Error | null;
  isLoading: boolean;
  isFetching: boolean;
  dataUpdatedAt: number;
}): Omit<CacheStatus, 'refresh' | 'refreshing'> {
  const failure = result.error as ApiFailure | null;
  const answered = result.data && !failure ? 'confirmed' : 'unconfirmed';
  return {
    loading: result.isLoading,
    failure: result.data === undefined ? failure : null,
    offline: failure !== null && failure.kind !== 'refused',
    fetchedAt: result.dataUpdatedAt || null,
    freshness: result.isFetching ? 'asking' : answered,
  };
}

export interface PagedList<Item> extends CacheStatus {
  items: Item[];
  loadingMore: boolean;
  loadMore: () => void;
  /** The items still answer the previous query. */
  outdated: boolean;
}

export function usePagedList<Item>({
  path,
  query,
  item,
  enabled = true,
}: LiveSource & { item: z.ZodType<Item> }): PagedList<Item> {
  const { accountId } = useSession();
  const result = useInfiniteQuery({
    queryKey: serverKey(accountId, path, 'pages', query),
    queryFn: ({ pageParam: cursor, signal }) =>
      request<Page<Item>>({
        path,
        query: { ...query, cursor },
        schema: pageOf(item),
        accountId,
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: (data, before) =>
      enabled && before?.queryKey[1] === accountId
        ? keepPreviousData(data)
        : undefined,
    enabled,
  });
  const { data, hasNextPage, fetchNextPage } = result;
  return {
    ...statusOf(result),
    ...usePull(result.refetch),
    items: useMemo(
      () => data?.pages.flatMap(({ items }) => items) ?? [],
      [data],
    ),
    loadingMore: result.isFetchingNextPage,
    loadMore: useCallback(() => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    }, [hasNextPage, fetchNextPage]),
    outdated: result.isPlaceholderData,
  };
}

export function useLiveRecord<Value>({
  path,
  query,
  schema,
  enabled = true,
  askAgainAfter,
}: LiveSource & {
  schema: z.ZodType<Value>;
  /** In milliseconds, for a record that follows work on the server. */
  askAgainAfter?: (record: Value) => number | false;
}): CacheStatus & {
  record: Value | undefined;
  /** Shows what a write answered with. */
  setRecord: (record: Value) => void;
} {
  const { accountId } = useSession();
  const queryKey = serverKey(accountId, path, 'record', query);
  const result = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      request({ path, query, schema, accountId, signal }),
    refetchInterval: ({ state }) =>
      state.data !== undefined && askAgainAfter?.(state.data),
    enabled,
  });
  return {
    ...statusOf(result),
    ...usePull(result.refetch),
    record: result.data,
    setRecord: (record) => void queryClient.setQueryData(queryKey, record),
  };
}
