import type { LibraryDocument } from '@hunting/core/documents';
import { put, select, type SagaGenerator } from 'typed-redux-saga';
import type { AppState } from '../../reducers';
import { downloadRequested } from '../../reducers/downloads';
import {
  documentDownloads,
  hasOtherText,
  hasUpdate,
  jobFor,
  selectDocumentDownload,
  type DocumentCopy,
} from '../../reducers/documents';
import { allCopies, amendCopy, cancelDownload, dropCopy } from './copies';
import { followText } from './newText';

export function* save(documents: LibraryDocument[]): SagaGenerator<void> {
  const copies = yield* allCopies();
  for (const document of documents) {
    const download = yield* select(selectDocumentDownload, document.id);
    // One that is open is here already, or is being waited for.
    const urgent = download?.job.urgent || copies[document.id]?.saved === false;
    yield* put(
      downloadRequested(
        jobFor({ document, saved: true }, { wifiOnly: false, urgent }),
      ),
    );
  }
}

export function* open(document: LibraryDocument): SagaGenerator<void> {
  const download = yield* select(selectDocumentDownload, document.id);
  const saved = Boolean(
    download?.job.details.saved || (yield* allCopies())[document.id]?.saved,
  );
  yield* put(
    downloadRequested(
      jobFor({ document, saved }, { wifiOnly: false, urgent: true }),
    ),
  );
}

function* saveOnWifi(document: LibraryDocument): SagaGenerator<void> {
  const download = yield* select(selectDocumentDownload, document.id);
  if (download?.job.details.saved) return;
  yield* put(
    downloadRequested(jobFor({ document, saved: true }, { wifiOnly: true })),
  );
}

function* updateCopy(
  copy: DocumentCopy,
  listed: Map<string, LibraryDocument>,
): SagaGenerator<void> {
  const { id } = copy.document;
  const latest = listed.get(id) ?? { ...copy.latest, withdrawn: true };
  if (!copy.saved && (!listed.has(id) || hasUpdate(copy, latest)))
    return yield* dropCopy(id);
  if (JSON.stringify(latest) !== JSON.stringify(copy.latest))
    yield* amendCopy(copy, { latest });
  yield* followText(copy, latest);
  if (!copy.saved) return;
  if (hasUpdate(copy, latest)) yield* saveOnWifi(latest);
  // Only when the news first comes, so that a replacement that the reader removes stays removed.
  const replacement =
    latest.replaced_by_id !== copy.latest.replaced_by_id &&
    listed.get(latest.replaced_by_id ?? '');
  if (replacement && !replacement.withdrawn) yield* saveOnWifi(replacement);
}

/** Brings the copies and the downloads under way into line with the server's list. */
export function* applyServerList(
  documents: LibraryDocument[],
): SagaGenerator<void> {
  const listed = new Map(documents.map((document) => [document.id, document]));
  const downloads = yield* select((state: AppState) => state.downloads);
  for (const { job } of documentDownloads(downloads)) {
    const { document: wanted, saved } = job.details;
    const document = listed.get(wanted.id);
    if (!document) yield* cancelDownload(wanted.id);
    else if (
      document.version > wanted.version ||
      hasOtherText(wanted, document)
    )
      yield* put(downloadRequested(jobFor({ document, saved }, job)));
  }
  for (const copy of Object.values(yield* allCopies()))
    yield* updateCopy(copy, listed);
}
