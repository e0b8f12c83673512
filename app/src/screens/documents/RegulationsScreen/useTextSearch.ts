import {
  documentHitSchema,
  type DocumentHit,
  type LibraryDocument,
} from '@hunting/core/documents';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { deviceLibrary } from '../../../api/resources/documents/copies';
import { DOCUMENT_SEARCH_PATH } from '../../../api/resources/documents';
import type { DocumentLibrary } from '../../../hooks/documents/useDocuments';
import { usePagedList } from '../../../hooks/data/useLive';

/** On one bar of signal, the saved documents answer while the server is still being asked. */
const PATIENCE_MS = 1_500;

export interface TextSearch {
  hits: DocumentHit[];
  searching: boolean;
  /** The hits come from the saved documents, whose number this is. */
  savedSearched: number | null;
  loadMore: () => void;
}

export function useTextSearch(
  query: string,
  savedOnly: boolean,
  { documents, copies, offline }: DocumentLibrary,
): TextSearch {
  const asking = query !== '';
  const server = usePagedList({
    path: DOCUMENT_SEARCH_PATH,
    query: { q: query },
    item: documentHitSchema,
    enabled: asking && !savedOnly,
  });
  const awaited = server.loading || server.outdated;
  const [awaitedLong] = useDebounce(awaited, PATIENCE_MS);
  const onDevice =
    savedOnly ||
    server.offline ||
    server.failure !== null ||
    (awaited && (awaitedLong || offline));

  const saved = useMemo(
    () =>
      documents.flatMap(({ id }): LibraryDocument[] => {
        const copy = copies[id];
        return copy?.saved && !copy.damaged ? [copy.document] : [];
      }),
    [documents, copies],
  );
  const device = useInfiniteQuery({
    queryKey: [
      'saved-text',
      query,
      saved.map(({ id, text_sha256 }) => id + text_sha256).join(),
    ],
    queryFn: ({ pageParam }) => deviceLibrary.search(saved, query, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    placeholderData: keepPreviousData,
    enabled: asking && onDevice,
    gcTime: 0,
  });
  const deviceHits = useMemo(
    () => device.data?.pages.flatMap(({ items }) => items) ?? [],
    [device.data],
  );

  if (!asking || !onDevice)
    return {
      hits: server.items,
      searching: awaited,
      savedSearched: null,
      loadMore: server.loadMore,
    };
  return {
    hits: deviceHits,
    searching: device.isFetching,
    savedSearched: saved.length,
    loadMore: () =>
      void (
        device.hasNextPage && device.fetchNextPage({ cancelRefetch: false })
      ),
  };
}
