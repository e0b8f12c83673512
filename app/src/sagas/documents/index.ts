import { isAnyOf, type Action, type UnknownAction } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  fork,
  put,
  take,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import { refreshSoon } from '../../api/storage/changes';
import { resumed } from '../../reducers/device';
import { downloadChanged } from '../../reducers/downloads';
import {
  cancelAsked,
  damageSuspected,
  libraryListed,
  openAsked,
  removalAsked,
  saveAsked,
} from '../../reducers/documents';
import { runDownloads, type DownloadHandlers } from '../downloads';
import {
  recordCopy,
  cancelDownload,
  checkCopy,
  dropCopy,
  loadCopies,
} from './copies';
import { recordText } from './newText';
import { applyServerList, open, save } from './requests';

const FILES_ARRIVED = 'documents/filesArrived';

interface FilesArrived extends UnknownAction {
  record: () => SagaGenerator<void>;
  settle: (failure?: unknown) => void;
}

/** Hands verified files to the loop below, and waits until their record is written. */
function recordedBy<Details>(
  record: (details: Details) => SagaGenerator<void>,
): DownloadHandlers<Details> {
  return {
    *finished({ details }): SagaGenerator<void> {
      let settle: FilesArrived['settle'] = () => undefined;
      const outcome = new Promise((resolve) => (settle = resolve));
      yield* put({
        type: FILES_ARRIVED,
        record: () => record(details),
        settle,
      });
      const failure = yield* call(() => outcome);
      if (failure) throw failure;
    },
  };
}

function* recordArrival({ record, settle }: FilesArrived): SagaGenerator<void> {
  try {
    yield* record();
    settle();
  } catch (failure) {
    settle(failure);
  }
}

function* handle(action: UnknownAction): SagaGenerator<void> {
  if (saveAsked.match(action)) yield* save(action.payload);
  else if (openAsked.match(action)) yield* open(action.payload);
  else if (libraryListed.match(action)) yield* applyServerList(action.payload);
  else if (damageSuspected.match(action)) yield* checkCopy(action.payload);
  else if (resumed.match(action)) yield* loadCopies();
  else if (isAnyOf(cancelAsked, removalAsked)(action)) {
    for (const id of action.payload) {
      yield* cancelDownload(id);
      if (removalAsked.match(action)) yield* dropCopy(id);
    }
  } else if (action.type === FILES_ARRIVED)
    yield* recordArrival(action as FilesArrived);
}

const concernsCopies = isAnyOf(
  saveAsked,
  openAsked,
  libraryListed,
  damageSuspected,
  resumed,
  cancelAsked,
  removalAsked,
);

/** Every change to the copies goes through one loop, so that no two can cross. */
export function* documentsSaga(): SagaGenerator<void> {
  const actions = yield* actionChannel<UnknownAction>(
    (action: Action) => action.type === FILES_ARRIVED || concernsCopies(action),
    buffers.expanding(),
  );
  yield* takeEvery(downloadChanged, ({ payload }) => {
    if (payload.problem === 'gone') refreshSoon();
  });
  yield* loadCopies();
  yield* fork(() => runDownloads('document', recordedBy(recordCopy)));
  yield* fork(() => runDownloads('documentText', recordedBy(recordText)));
  for (;;) yield* handle(yield* take(actions));
}
