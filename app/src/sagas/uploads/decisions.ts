import { createAction } from '@reduxjs/toolkit';
import { strings } from '../../i18n';
import { uploadsRemoved } from '../../reducers/uploads';
import { nextStepOf, recordIdsOf } from '../../reducers/uploads/steps';
import type { Upload } from '../../reducers/uploads/types';
import { revise, withFreshAttempts, type QueueTask } from './ledger';
import { eraseUnsentPhotos, eraseUploads } from './pendingUploads';

// What the owner may decide about a record's unsent work.

export const retryRequested = createAction('uploads/retryRequested');

/** Of one record, or of everything. */
export function retryUnsent(recordId?: string): QueueTask {
  return async (dispatch, getState) => {
    const { accountId } = getState().device;
    if (accountId === null) return;
    await dispatch(
      revise(accountId, (upload) =>
        recordId === undefined ||
        upload.recordId === recordId ||
        recordIdsOf(upload).includes(recordId)
          ? withFreshAttempts(upload)
          : upload,
      ),
    );
    dispatch(retryRequested());
  };
}

/** With a refusal, only that write and those it holds up: the rest can still be sent. */
function toDiscard(own: Upload[]): Upload[] {
  const refused = own.find(({ problem }) => problem?.type === 'refused');
  if (!refused) return own;
  return nextStepOf(refused) ? own.slice(own.indexOf(refused)) : [refused];
}

/** Gives up what is unsent of a record. What the server already has stays. */
export function discardUnsent(recordId: string): QueueTask {
  return async (dispatch, getState) => {
    const { device, uploads } = getState();
    if (device.accountId === null) return;
    const own = toDiscard(
      uploads.items.filter((upload) => upload.recordId === recordId),
    );
    try {
      await eraseUploads(device.accountId, own);
    } catch (cause) {
      throw new Error(strings.queue.notDiscarded, { cause });
    }
    const ids = own.map(({ id }) => id);
    dispatch(uploadsRemoved(ids));
    // Again, in case a step was recorded while the rows were being erased.
    await eraseUploads(device.accountId, own);
    await eraseUnsentPhotos(
      device.accountId,
      own.flatMap(({ photos }) => photos),
    );
  };
}
