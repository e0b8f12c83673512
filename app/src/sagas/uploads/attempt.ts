import { BUSY_CODE, SIGNED_OUT_CODE } from '@hunting/core/api';
import { TOO_MANY_REPORTS_CODE } from '@hunting/core/incidents';
import { ApiFailure, isRefusal } from '../../api/transport/client';
import { inTurnWithOtherTabs } from '../../helpers/storage/otherTabs';
import { strings } from '../../i18n';
import type { AppThunk } from '../../reducers';
import { sendingChanged, sendingProgressed } from '../../reducers/uploads';
import {
  afterStep,
  DELETED_CODE,
  isUnsentCreate,
  recordIdsOf,
} from '../../reducers/uploads/steps';
import type { Upload, UploadStep } from '../../reducers/uploads/types';
import { settleDeleted } from './deletedRecord';
import { serverAnswered } from './outcome';
import { revise, reviseOne } from './revise';
import { LONGEST_WAIT_MS, MOST_RETRIES, type Pacing } from './pacing';
import { transmit } from './transmit';

export interface Attempt {
  accountId: string;
  upload: Upload;
  step: UploadStep;
  pacing: Pacing;
  signal: AbortSignal;
}

function withoutPhoto(upload: Upload, photoId: string): Upload {
  const photos = upload.photos.filter(({ id }) => id !== photoId);
  return photos.length === upload.photos.length
    ? upload
    : { ...upload, photos, photoCount: upload.photoCount - 1 };
}

function recordSuccess({ accountId, upload, step }: Attempt): AppThunk {
  if (upload.action === 'delete') return settleDeleted(accountId, upload);
  return revise(
    accountId,
    (each) => {
      if (each.id === upload.id) return afterStep(each, step);
      const removed =
        step.type === 'removal' && each.recordId === upload.recordId;
      return removed ? withoutPhoto(each, step.photoId) : each;
    },
    step.type === 'photo' ? step.photoId : undefined,
  );
}

function afterRefusal(
  upload: Upload,
  step: UploadStep,
  { status, code, message }: ApiFailure,
): Upload {
  // A lapsed membership is no fault of the write, which goes again once it is renewed.
  if (status === 403) {
    return { ...upload, problem: { type: 'stalled', code, message } };
  }
  // The record or the photo stays as it is, and its owner has nothing to decide.
  if (upload.action === 'restore' || upload.action === 'retract') {
    return afterStep(upload, step);
  }
  if (step.type !== 'photo') {
    return { ...upload, problem: { type: 'refused', code, message } };
  }
  if (status === 410) return afterStep(upload, step);
  const refusal = strings.queue.photoRefused(message);
  return {
    ...upload,
    attempts: 0,
    photos: upload.photos.map((photo) =>
      photo.id === step.photoId ? { ...photo, refusal } : photo,
    ),
  };
}

function afterTemporaryFailure(
  upload: Upload,
  { kind, code, message, retryAfterMs }: ApiFailure,
  pacing: Pacing,
): Upload {
  // A busy server is working, so the write waits its turn for as long as that takes.
  const mostAttempts = code === BUSY_CODE ? MOST_RETRIES : Infinity;
  const attempts = Math.min(upload.attempts + 1, mostAttempts);
  const holdUntil =
    retryAfterMs && Date.now() + Math.min(retryAfterMs, LONGEST_WAIT_MS);
  if (attempts > MOST_RETRIES) {
    return {
      ...upload,
      attempts,
      holdUntil,
      problem: { type: 'stalled', message },
    };
  }
  pacing.backOff(upload, attempts, kind === 'unreachable');
  return { ...upload, attempts, holdUntil };
}

function afterDailyLimit(upload: Upload, { retryAfterMs }: ApiFailure): Upload {
  const wait = Math.min(retryAfterMs || Infinity, LONGEST_WAIT_MS);
  return { ...upload, attempts: 0, overLimitUntil: Date.now() + wait };
}

/** A restore had lost the record, and its replay was queued while this write was on its way. */
function isToBeMadeFirst(
  { action, recordId, order }: Upload,
  queue: Upload[],
): boolean {
  return (
    (action === 'create' || action === 'edit') &&
    queue.some(
      (each) =>
        each.order < order &&
        isUnsentCreate(each) &&
        recordIdsOf(each).includes(recordId),
    )
  );
}

function recordFailure(
  tried: Attempt,
  error: unknown,
  wasConnected: boolean,
): AppThunk {
  const { accountId, upload, step, pacing } = tried;
  return async (dispatch, getState) => {
    const change = (next: (now: Upload) => Upload): Promise<void> =>
      dispatch(reviseOne(accountId, upload.id, next));
    const failure =
      error instanceof ApiFailure
        ? error
        : new ApiFailure('busy', { message: strings.queue.unreadable });
    const offline = !wasConnected || !getState().device.connected;

    if (
      failure.status === 404 &&
      isToBeMadeFirst(upload, getState().uploads.items)
    )
      return;
    if (failure.code === SIGNED_OUT_CODE) {
      pacing.backOff(upload, 1, true);
    } else if (failure.code === TOO_MANY_REPORTS_CODE) {
      await change((now) => afterDailyLimit(now, failure));
    } else if (failure.kind === 'refused') {
      await change((now) => afterRefusal(now, step, failure));
    } else if (failure.kind === 'unreachable' && offline) {
      pacing.pauseWhileOffline();
    } else {
      await change((now) => afterTemporaryFailure(now, failure, pacing));
    }
  };
}

function sendStep(tried: Attempt): AppThunk {
  const { accountId, upload, step, signal } = tried;
  return async (dispatch, getState) => {
    const { connected } = getState().device;
    if (connected) dispatch(sendingChanged({ uploadId: upload.id, step }));
    const onProgress = (fraction: number): void => {
      if (!signal.aborted) dispatch(sendingProgressed(fraction));
    };
    try {
      const noteAnswer = await transmit(upload, step, {
        accountId,
        signal,
        onProgress,
      }).then(
        () => recordSuccess(tried),
        (error: unknown) => {
          if (!isRefusal(error, DELETED_CODE)) throw error;
          return settleDeleted(accountId, upload);
        },
      );
      await dispatch(noteAnswer);
    } catch (error) {
      if (!signal.aborted) {
        await dispatch(recordFailure(tried, error, connected));
      }
    }
    serverAnswered.emit(upload.recordId);
  };
}

/** Sends one step and records what became of it. Never rejects. */
export function attempt(tried: Attempt): AppThunk {
  const { accountId, upload, signal } = tried;
  return (dispatch, getState) =>
    inTurnWithOtherTabs(`uploads/${accountId}`, async () => {
      // Changed while it waited: the next step is chosen afresh.
      const current = getState().uploads.items.includes(upload);
      if (current && !signal.aborted) await dispatch(sendStep(tried));
    });
}
