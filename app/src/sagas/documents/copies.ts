import { call, put, select, type SagaGenerator } from 'typed-redux-saga';
import {
  deviceLibrary,
  isCopyIntact,
  readCopies,
  removeCopy,
  removeOtherVersions,
  writeCopy,
} from '../../api/resources/documents/copies';
import { bestEffort } from '../../helpers/bestEffort';
import type { AppState } from '../../reducers';
import { downloadCancelled } from '../../reducers/downloads';
import {
  copiesRead,
  copyRemoved,
  copyStored,
  jobIdOf,
  selectDocumentDownload,
  selectTextDownload,
  textJobIdOf,
  type DocumentCopy,
  type DocumentRequest,
} from '../../reducers/documents';

const OPENED_COPIES_KEPT = 3;

export function* allCopies(): SagaGenerator<Record<string, DocumentCopy>> {
  return yield* select(({ documents }: AppState) => documents.copies);
}

/** After a failed read the copies already known stay, and nothing on the device is touched. */
export function* loadCopies(): SagaGenerator<void> {
  const known = yield* allCopies();
  const found = yield* call(() =>
    readCopies().catch(() => Object.values(known)),
  );
  const { ready } = yield* select(({ documents }: AppState) => documents);
  if (!ready || JSON.stringify(found) !== JSON.stringify(Object.values(known)))
    yield* put(copiesRead(found));
}

export function* amendCopy(
  copy: DocumentCopy,
  change: Partial<DocumentCopy>,
): SagaGenerator<void> {
  const amended = { ...copy, ...change };
  yield* put(copyStored(amended));
  yield* call(() => bestEffort(writeCopy(amended)));
}

export function* checkCopy(id: string): SagaGenerator<void> {
  const copy = (yield* allCopies())[id];
  if (!copy) return;
  const intact = yield* call(() =>
    isCopyIntact(copy).catch(() => !copy.damaged),
  );
  if (intact === copy.damaged) yield* amendCopy(copy, { damaged: !intact });
}

export function* removeUnusedFiles(id: string): SagaGenerator<void> {
  const copies = yield* allCopies();
  const coming = yield* select(selectDocumentDownload, id);
  const text = yield* select(selectTextDownload, id);
  const kept = [
    copies[id]?.document,
    coming?.job.details.document,
    text?.job.details,
  ].flatMap((one) => one ?? []);
  yield* call(() => bestEffort(removeOtherVersions(id, kept)));
  deviceLibrary.keepOnly(Object.values(copies).map((copy) => copy.document));
}

export function* cancelDownload(id: string): SagaGenerator<void> {
  yield* put(downloadCancelled(jobIdOf(id)));
  yield* removeUnusedFiles(id);
}

export function* dropCopy(id: string): SagaGenerator<void> {
  yield* call(() => bestEffort(removeCopy(id)));
  yield* put(copyRemoved(id));
  yield* put(downloadCancelled(textJobIdOf(id)));
  yield* removeUnusedFiles(id);
}

/** Runs once the files are verified. Only now does the older version go. */
export function* recordCopy({
  document,
  saved,
}: DocumentRequest): SagaGenerator<void> {
  const before = (yield* allCopies())[document.id];
  const copy = {
    document,
    latest:
      before && before.latest.version >= document.version
        ? before.latest
        : document,
    saved: saved || before?.saved === true,
    storedAt: Date.now(),
    damaged: false,
  };
  yield* call(writeCopy, copy);
  yield* put(copyStored(copy));
  yield* removeUnusedFiles(document.id);
  const opened = Object.values(yield* allCopies())
    .filter((other) => !other.saved && other.document.id !== document.id)
    .sort((a, b) => b.storedAt - a.storedAt);
  for (const old of opened.slice(OPENED_COPIES_KEPT - 1))
    yield* dropCopy(old.document.id);
}
