import type { DocumentText, LibraryDocument } from '@hunting/core/documents';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deviceLibrary } from '../../../api/resources/documents/copies';
import {
  usePreference,
  type Preference,
} from '../../../hooks/data/usePreference';

export interface Place {
  page: number;
  bookmarks: number[];
}

/** Where the reader left a document, and their bookmarks. They outlive its copy. */
export function usePlace(id: string): ReturnType<typeof usePreference<Place>> {
  return usePreference(
    useMemo(
      (): Preference<Place> => ({
        name: `documents/${id}`,
        initial: { page: 1, bookmarks: [] },
      }),
      [id],
    ),
  );
}

export const READING_STYLE: Preference<{ asText: boolean; textScale: number }> =
  {
    name: 'reading-style',
    initial: { asText: false, textScale: 1 },
  };

export function useDocumentText(
  document: LibraryDocument,
): DocumentText | undefined {
  return useQuery({
    queryKey: ['document-text', document.id, document.text_sha256],
    queryFn: () => deviceLibrary.textOf(document),
    structuralSharing: false,
    gcTime: 0,
  }).data;
}

/** Undefined until they are known. */
export function usePagesWith(
  document: LibraryDocument,
  typed: string,
): number[] | undefined {
  return useQuery({
    queryKey: ['document-hits', document.id, document.text_sha256, typed],
    queryFn: () => deviceLibrary.pagesWith(document, typed),
    enabled: typed !== '',
    gcTime: 0,
  }).data;
}
