import { createAction } from '@reduxjs/toolkit';
import { bestEffort } from '../../helpers/bestEffort';
import { strings } from '../../i18n';
import type { AppThunk } from '../../reducers';
import { uploadsRemoved } from '../../reducers/uploads';
import { nextStepOf, recordIdsOf } from '../../reducers/uploads/steps';
import type { Upload, Write } from '../../reducers/uploads/types';
import { uploadKinds } from './kinds';
import { enqueue } from './enqueue';
import { revise, withFreshAttempts } from './revise';
import { eraseUnsentPhotos, eraseUploads } from './pendingUploads';

// What the owner may decide about a record's unsent work.

export const retryRequested = createAction('uploads/retryRequested');

/** Of one record, or of everything. */
export function retryUnsent(recordId?: string): AppThunk {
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

/** Without these, staff would wait for the discarded photos for good. */
function retractions(discarded: Upload[]): Write[] {
  return discarded
    .filter(
      ({ kind, recordSent }) => recordSent && uploadKinds[kind].announcesPhotos,
    )
    .map(({ kind, label, recordId, photos }) => ({
      kind,
      label,
      recordId,
      action: 'edit',
      payload: {},
      removedPhotoIds: photos.map(({ id }) => id),
    }));
}

/** Gives up what is unsent of a record. What the server already has stays. */
export function discardUnsent(recordId: string): AppThunk {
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
    if (getState().device.accountId !== device.accountId) return;
    await bestEffort(dispatch(enqueue(...retractions(own))));
  };
}
