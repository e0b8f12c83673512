import type { LibraryDocument } from '@hunting/core/documents';
import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import { writeCopy } from '../../api/resources/documents/copies';
import {
  copyStored,
  hasOtherText,
  selectTextDownload,
  textJobFor,
  textJobIdOf,
  type DocumentCopy,
} from '../../reducers/documents';
import { downloadCancelled, downloadRequested } from '../../reducers/downloads';
import { allCopies, removeUnusedFiles } from './copies';

/** The server may read a PDF again. Its new text is fetched unseen, and the PDF stays. */
export function* followText(
  copy: DocumentCopy,
  latest: LibraryDocument,
): SagaGenerator<void> {
  const coming = yield* select(selectTextDownload, latest.id);
  if (!hasOtherText(copy.document, latest)) {
    if (coming) yield* put(downloadCancelled(textJobIdOf(latest.id)));
  } else if (
    coming?.job.details.text_sha256 !== latest.text_sha256 ||
    coming.status === 'failed'
  )
    yield* put(downloadRequested(textJobFor(latest)));
}

/** Runs once the text is verified. Only now does the older one go. */
export function* recordText(document: LibraryDocument): SagaGenerator<void> {
  const before = (yield* allCopies())[document.id];
  if (before && hasOtherText(before.document, document)) {
    const copy = { ...before, document };
    yield* call(writeCopy, copy);
    yield* put(copyStored(copy));
  }
  yield* removeUnusedFiles(document.id);
}
