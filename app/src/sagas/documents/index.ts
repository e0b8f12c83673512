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
import { refreshDocuments } from '../../api/resources/documents';
import { resumed } from '../../reducers/device';
import { downloadChanged, type DownloadJob } from '../../reducers/downloads';
import {
  cancelAsked,
  damageSuspected,
  libraryListed,
  openAsked,
  removalAsked,
  saveAsked,
  type DocumentOrder,
} from '../../reducers/documents';
import { serveDownloads } from '../downloads';
import {
  adoptFiles,
  cancelDownload,
  checkCopy,
  dropCopy,
  lookAtCopies,
} from './copies';
import { follow, open, save } from './orders';

const ADOPT = 'regulations/adopt';

interface Adoption extends UnknownAction {
  order: DocumentOrder;
  settle: (failure?: unknown) => void;
}

/** Hands verified files to the loop below, and waits until their record is written. */
function* finished({
  details,
}: DownloadJob<DocumentOrder>): SagaGenerator<void> {
  let settle: Adoption['settle'] = () => undefined;
  const outcome = new Promise((resolve) => (settle = resolve));
  yield* put({ type: ADOPT, order: details, settle });
  const failure = yield* call(() => outcome);
  if (failure) throw failure;
}

function* adopt({ order, settle }: Adoption): SagaGenerator<void> {
  try {
    yield* adoptFiles(order);
    settle();
  } catch (failure) {
    settle(failure);
  }
}

function* handle(action: UnknownAction): SagaGenerator<void> {
  if (saveAsked.match(action)) yield* save(action.payload);
  else if (openAsked.match(action)) yield* open(action.payload);
  else if (libraryListed.match(action)) yield* follow(action.payload);
  else if (damageSuspected.match(action)) yield* checkCopy(action.payload);
  else if (resumed.match(action)) yield* lookAtCopies();
  else if (isAnyOf(cancelAsked, removalAsked)(action)) {
    for (const id of action.payload) {
      yield* cancelDownload(id);
      if (removalAsked.match(action)) yield* dropCopy(id);
    }
  } else if (action.type === ADOPT) yield* adopt(action as Adoption);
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
export function* regulationsSaga(): SagaGenerator<void> {
  const actions = yield* actionChannel<UnknownAction>(
    (action: Action) => action.type === ADOPT || concernsCopies(action),
    buffers.expanding(),
  );
  yield* takeEvery(downloadChanged, ({ payload }) => {
    if (payload.problem === 'gone') refreshDocuments();
  });
  yield* lookAtCopies();
  yield* fork(() => serveDownloads('document', { finished }));
  for (;;) yield* handle(yield* take(actions));
}
