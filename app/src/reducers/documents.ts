import type { LibraryDocument } from '@hunting/core/documents';
import { MEGABYTE } from '@hunting/core/limits';
import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  filesOf,
  textFileOf,
  type DocumentCopy,
} from '../api/resources/documents/copies';
import type { Download, DownloadJob, Downloads } from './downloads';

export type { DocumentCopy };

export interface DocumentRequest {
  document: LibraryDocument;
  /** False when it is fetched only to be shown. */
  saved: boolean;
}
export type DocumentDownload = Download & { job: DownloadJob<DocumentRequest> };
type TextDownload = Download & { job: DownloadJob<LibraryDocument> };

interface DocumentsState {
  /** The device's copies have been read. */
  ready: boolean;
  copies: Record<string, DocumentCopy>;
}

const initialState: DocumentsState = { ready: false, copies: {} };

const slice = createSlice({
  name: 'documents',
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

export const documentsReducer = slice.reducer;
export const { copiesRead, copyStored, copyRemoved } = slice.actions;

export const saveAsked = createAction<LibraryDocument[]>('documents/saveAsked');
export const openAsked = createAction<LibraryDocument>('documents/openAsked');
export const removalAsked = createAction<string[]>('documents/removalAsked');
export const cancelAsked = createAction<string[]>('documents/cancelAsked');
export const damageSuspected = createAction<string>(
  'documents/damageSuspected',
);
export const libraryListed = createAction<LibraryDocument[]>(
  'documents/libraryListed',
);

export function jobIdOf(documentId: string): string {
  return `document-${documentId}`;
}

export function jobFor(
  details: DocumentRequest,
  { wifiOnly, urgent }: Pick<DownloadJob, 'wifiOnly' | 'urgent'>,
): DownloadJob<DocumentRequest> {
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

export function textJobIdOf(documentId: string): string {
  return `document-text-${documentId}`;
}

/** Fetches a newer text for a PDF that the device has. */
export function textJobFor(
  document: LibraryDocument,
): DownloadJob<LibraryDocument> {
  return {
    wifiOnly: document.text_size_bytes > MEGABYTE,
    id: textJobIdOf(document.id),
    kind: 'documentText',
    files: [textFileOf(document, document.text_path)],
    details: document,
  };
}

export function selectTextDownload(
  { downloads }: { downloads: Downloads },
  id: string,
): TextDownload | undefined {
  return downloads[textJobIdOf(id)] as TextDownload | undefined;
}

/** The same version, read anew. */
export function hasOtherText(
  held: LibraryDocument,
  listed: LibraryDocument,
): boolean {
  return (
    listed.version === held.version &&
    listed.sha256 === held.sha256 &&
    listed.text_sha256 !== held.text_sha256
  );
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
