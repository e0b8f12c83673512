import type { Action, UnknownAction } from '@reduxjs/toolkit';
import { buffers, type EventChannel } from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  flush,
  fork,
  put,
  putResolve,
  race,
  select,
  take,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';
import { bestEffort } from '../../helpers/bestEffort';
import type { AppState, AppThunk } from '../../reducers';
import { accountChanged, resumed } from '../../reducers/device';
import {
  sendingChanged,
  uploadsLoaded,
  uploadsRemoved,
  uploadsSaved,
} from '../../reducers/uploads';
import { isWaitingDelete, readySteps } from '../../reducers/uploads/steps';
import type { Upload } from '../../reducers/uploads/types';
import { attempt, type Attempt } from './attempt';
import { retryRequested } from './decisions';
import { revise, withFreshAttempts } from './revise';
import { reloadUpload, uploadsChangedElsewhere } from './otherTabs';
import { Pacing, retryAfterMs } from './pacing';
import { loadUploads } from './pendingUploads';
import { forgetOldWrites } from './replay/journal';
import { loadInTheWay } from './replay/loadFirst';
import { finishedRefreshes, recheckLost } from './replay/recheckLost';
import { senderResting } from './rest';
import { sweepStrayFiles } from './strayFiles';

const REREAD_MS = 5_000;

const selectQueue = ({ uploads }: AppState): Upload[] => uploads.items;

function* perform(task: AppThunk): SagaGenerator<void> {
  yield* putResolve(task as unknown as UnknownAction);
}

function* load(accountId: string): SagaGenerator<void> {
  for (;;) {
    try {
      yield* put(uploadsLoaded(yield* call(loadUploads, accountId)));
      break;
    } catch {
      yield* race([delay(REREAD_MS), take(resumed.match)]);
    }
  }
}

function* followOtherTabs(
  accountId: string,
  changed: EventChannel<string>,
): SagaGenerator<void> {
  for (;;) yield* perform(reloadUpload(accountId, yield* take(changed)));
}

function* followLostRecords(accountId: string): SagaGenerator<void> {
  const refreshes = finishedRefreshes();
  try {
    for (let onlyListed = false; ;) {
      const recheck = recheckLost(accountId, onlyListed);
      yield* perform((dispatch) => bestEffort(dispatch(recheck)));
      const [refreshed] = yield* race([take(refreshes), take(resumed.match)]);
      onlyListed = refreshed !== undefined;
    }
  } finally {
    refreshes.close();
  }
}

function* resumeStalled(accountId: string): SagaGenerator<void> {
  yield* perform(
    revise(accountId, (upload) =>
      upload.problem?.type === 'stalled' ? withFreshAttempts(upload) : upload,
    ),
  );
}

/** The upload has been given up, or its record is to be deleted. */
function interrupts(action: Action, sent: Upload): boolean {
  if (uploadsRemoved.match(action)) return action.payload.includes(sent.id);
  return (
    uploadsSaved.match(action) &&
    action.payload.some((saved) =>
      saved.id === sent.id
        ? saved.action !== sent.action
        : saved.recordId === sent.recordId && isWaitingDelete(saved),
    )
  );
}

function* send(step: Omit<Attempt, 'signal'>): SagaGenerator<void> {
  const controller = new AbortController();
  try {
    yield* race([
      call(perform, attempt({ ...step, signal: controller.signal })),
      take((action: Action) => interrupts(action, step.upload)),
    ]);
  } finally {
    controller.abort();
  }
}

function* sendQueue(accountId: string): SagaGenerator<void> {
  const pacing = new Pacing();
  const resumes = yield* actionChannel(
    [resumed.match, retryRequested.match],
    buffers.sliding<Action>(1),
  );
  const changes = yield* actionChannel(
    [resumed, retryRequested, uploadsSaved, uploadsRemoved].map(
      ({ type }) => type,
    ),
    buffers.sliding<Action>(1),
  );
  const changedElsewhere = uploadsChangedElsewhere(accountId);
  try {
    yield* load(accountId);
    yield* fork(followOtherTabs, accountId, changedElsewhere);
    yield* fork(followLostRecords, accountId);
    void bestEffort(sweepStrayFiles(accountId));
    void bestEffort(forgetOldWrites(accountId));
    yield* resumeStalled(accountId);
    for (;;) {
      yield* call(loadInTheWay);
      yield* flush(changes);
      if ((yield* flush(resumes)).length > 0) {
        pacing.reset();
        yield* resumeStalled(accountId);
      }
      const queue = yield* select(selectQueue);
      const serverWait = retryAfterMs(queue);
      const ready = readySteps(queue);
      const waits = ready.map(({ upload }) =>
        Math.max(serverWait, pacing.waitMs(upload)),
      );
      const next = ready[waits.indexOf(0)];
      if (next) {
        yield* send({ ...next, accountId, pacing });
        continue;
      }
      yield* put(sendingChanged(null));
      senderResting.emit(Math.min(...waits));
      yield* race([
        take(changes),
        ...(waits.length > 0 ? [delay(Math.min(...waits))] : []),
      ]);
    }
  } finally {
    resumes.close();
    changes.close();
    changedElsewhere.close();
  }
}

/** Runs the signed-in account's queue, and no other's. */
export function* uploadsSaga(): SagaGenerator<void> {
  yield* takeLatest(accountChanged.match, function* ({ payload: accountId }) {
    if (accountId !== null) yield* sendQueue(accountId);
  });
}
