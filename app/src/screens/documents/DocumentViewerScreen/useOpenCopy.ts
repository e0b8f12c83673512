import type { LibraryDocument } from '@hunting/core/documents';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'react-redux';
import {
  isCopyIntact,
  pdfFileOf,
} from '../../../api/resources/documents/copies';
import { fileUri } from '../../../helpers/storage/files';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import type { AppState } from '../../../reducers';
import {
  cancelAsked,
  damageSuspected,
  openAsked,
  selectDocumentDownload,
  type DocumentCopy,
} from '../../../reducers/documents';

export interface OpenCopy {
  /** The version in the file. */
  onPhone: LibraryDocument;
  uri: string;
}

/** Gives a verified file on the device, and fetches one when there is none. */
export function useOpenCopy(
  document: LibraryDocument,
  copy?: DocumentCopy,
): OpenCopy | null {
  const dispatch = useAppDispatch();
  const store = useStore<AppState>();
  const { id } = document;
  const version = copy?.document.version;
  const usable = copy !== undefined && !copy.damaged;

  const { data } = useQuery({
    queryKey: [
      'open-copy',
      id,
      version,
      copy?.document.text_sha256,
      copy?.damaged,
    ],
    queryFn: async (): Promise<OpenCopy | null> => {
      if (!copy) return null;
      // A check that cannot run must not keep a hunter from the document.
      const intact = await isCopyIntact(copy).catch(() => true);
      const uri = intact
        ? await fileUri(pdfFileOf(copy.document).saveAs)
        : null;
      if (uri === null) dispatch(damageSuspected(id));
      return uri === null ? null : { onPhone: copy.document, uri };
    },
    // A new text leaves the pages where they are.
    placeholderData: (shown) =>
      shown?.onPhone.version === version ? shown : undefined,
    enabled: usable,
    staleTime: Infinity,
    gcTime: 0,
  });

  useEffect(() => {
    if (!usable) dispatch(openAsked(document));
  }, [dispatch, usable, document]);

  useEffect(
    () => () => {
      const download = selectDocumentDownload(store.getState(), id);
      if (download && !download.job.details.saved) dispatch(cancelAsked([id]));
    },
    [dispatch, store, id],
  );

  return (usable && data) || null;
}
