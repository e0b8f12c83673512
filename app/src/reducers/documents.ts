import type { LibraryDocument } from '@hunting/core/documents';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { filesOf, type DocumentCopy } from '../api/resources/documents/copies';
import type { Download, DownloadJob, Downloads } from './downloads';

export type { DocumentCopy };

export interface DocumentOrder {
  document: LibraryDocument;
  /** False when it is fetched only to be shown. */
  saved: boolean;
}
export type DocumentDownload = Download & { job: DownloadJob<DocumentOrder> };

interface RegulationsState {
  /** The device's copies have been read. */
  ready: boolean;
  copies: Record<string, DocumentCopy>;
}

const initialState: RegulationsState = { ready: false, copies: {} };

const slice = createSlice({
  name: 'regulations',
  initialState,
  reducers: {
    copiesRead: (_, { payload }: PayloadAction<DocumentCopy[]>) => ({
      ready: true,
      copies: Object.fromEntries(
        payload.map((copy) => [copy.document.id, copy]),
      ),
    }),
    copyStored(state, { payload }: PayloadAction<DocumentCopy>) {
      state.copies[payload.document.id] = payload;
    },
    copyRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.copies[id];
    },
  },
});

export const regulationsReducer = slice.reducer;
export const { copiesRead, copyStored, copyRemoved } = slice.actions;

export const saveAsked = createAction<LibraryDocument[]>(
  'regulations/saveAsked',
);
export const openAsked = createAction<LibraryDocument>('regulations/openAsked');
export const removalAsked = createAction<string[]>('regulations/removalAsked');
export const cancelAsked = createAction<string[]>('regulations/cancelAsked');
export const damageSuspected = createAction<string>(
  'regulations/damageSuspected',
);
export const libraryListed = createAction<LibraryDocument[]>(
  'regulations/libraryListed',
);

export function jobIdOf(documentId: string): string {
  return `document-${documentId}`;
}

export function jobFor(
  details: DocumentOrder,
  { wifiOnly, urgent }: Pick<DownloadJob, 'wifiOnly' | 'urgent'>,
): DownloadJob<DocumentOrder> {
  const { document } = details;
  return {
    wifiOnly,
    urgent,
    id: jobIdOf(document.id),
    kind: 'document',
    files: filesOf(document),
    details,
  };
}

export function selectDocumentDownload(
  { downloads }: { downloads: Downloads },
  id: string,
): DocumentDownload | undefined {
  return downloads[jobIdOf(id)] as DocumentDownload | undefined;
}

export function documentDownloads(downloads: Downloads): DocumentDownload[] {
  return Object.values(downloads).filter(
    ({ job }) => job.kind === 'document',
  ) as DocumentDownload[];
}

export function hasUpdate(copy: DocumentCopy, latest = copy.latest): boolean {
  return latest.version > copy.document.version && !latest.withdrawn;
}

export function isSavedAndCurrent(
  copy: DocumentCopy | undefined,
  latest: LibraryDocument,
): boolean {
  return (
    copy !== undefined &&
    copy.saved &&
    !copy.damaged &&
    !hasUpdate(copy, latest)
  );
}
