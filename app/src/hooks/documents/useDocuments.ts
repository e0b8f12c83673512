import { inLibraryOrder, type LibraryDocument } from '@hunting/core/documents';
import { useMemo } from 'react';
import { documentList } from '../../api/resources/documents';
import { useFederation } from '../../context';
import {
  selectDocumentDownload,
  type DocumentCopy,
  type DocumentDownload,
} from '../../reducers/documents';
import { useAppSelector } from '../data/useAppState';
import { useCachedList, type CacheStatus } from '../data/useCached';

export interface DocumentLibrary extends CacheStatus {
  /** In reading order, with the saved ones that the server no longer lists. */
  documents: LibraryDocument[];
  copies: Record<string, DocumentCopy>;
  copiesRead: boolean;
}

export function useDocuments(): DocumentLibrary {
  const { items, ...status } = useCachedList(documentList);
  const { ready, copies } = useAppSelector(({ documents }) => documents);
  const { today } = useFederation();
  const listKnown = status.fetchedAt !== null;
  const documents = useMemo(() => {
    const listed = new Set(items.map(({ id }) => id));
    const unlisted = Object.values(copies)
      .filter(({ saved, latest }) => saved && !listed.has(latest.id))
      .map(({ latest }) => ({
        ...latest,
        withdrawn: latest.withdrawn || listKnown,
      }));
    return inLibraryOrder([...items, ...unlisted], today);
  }, [items, copies, listKnown, today]);
  return {
    ...status,
    loading: status.loading || !ready,
    documents,
    copies,
    copiesRead: ready,
  };
}

export function useDocumentDownload(id: string): DocumentDownload | undefined {
  return useAppSelector((state) => selectDocumentDownload(state, id));
}
