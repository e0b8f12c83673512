import { createAction } from '@reduxjs/toolkit';
import { fileSize } from '../../helpers/storage/files';
import { unsentPhotoPath } from '../../helpers/storage/storagePaths';
import { strings } from '../../i18n';
import type { AppThunk } from '../../reducers';
import {
  isLost,
  isTurnedDown,
  isWaitingDelete,
  recordIdsOf,
} from '../../reducers/uploads/steps';
import type { Upload, WayOut } from '../../reducers/uploads/types';
import {
  groupBy,
  lastSeen,
  wayOutOf,
} from '../../reducers/uploads/unsentState';
import { uploadKinds } from './kinds';
import { enqueue } from './enqueue';
import { ownerActed } from './outcome';
import {
  inTurnOnRecord,
  revise,
  reviseForGood,
  uploadsOf,
  withFreshAttempts,
} from './revise';

// What the owner may decide about a record's unsent work.

export const retryRequested = createAction('uploads/retryRequested');

/** Of one record, or of everything but the lost records, each of which takes its owner's word. */
export function retryUnsent(recordId?: string): AppThunk {
  return async (dispatch, getState) => {
    const { accountId } = getState().device;
    if (accountId === null) return;
    await dispatch(
      revise(accountId, (upload) =>
        (
          recordId === undefined
            ? !isLost(upload)
            : [upload.recordId, ...recordIdsOf(upload)].includes(recordId)
        )
          ? withFreshAttempts(upload)
          : upload,
      ),
    );
    dispatch(retryRequested());
  };
}

/** With a refusal, only that write and those it holds up: the rest can still be sent. */
function changesToDrop(own: Upload[]): Upload[] {
  const changes = own.filter(
    ({ action }) => action === 'create' || action === 'edit',
  );
  const turnedDown = changes.findIndex(isTurnedDown);
  if (turnedDown >= 0) return changes.slice(turnedDown);
  const withRefusedPhotos = changes.find(
    ({ problem }) => problem?.type === 'refused',
  );
  return withRefusedPhotos ? [withRefusedPhotos] : changes;
}

/** A write with no reply may still arrive, or may have announced photos that staff would wait for. */
function retraction(upload: Upload, wasRefused: boolean): Upload {
  const { kind, recordSent, photos } = upload;
  const announced = uploadKinds[kind].announcesPhotos ? photos : [];
  return {
    ...withFreshAttempts({ ...upload, damaged: undefined }),
    action: 'retract',
    payload: {},
    shows: undefined,
    backup: undefined,
    recordSent: recordSent || wasRefused,
    removedPhotoIds: announced.map(({ id }) => id),
    photos: [],
  };
}

/** What each of a record's uploads becomes. Null leaves the queue. */
function afterGivingUp(
  wayOut: Exclude<WayOut, 'withdraw'>,
  own: Upload[],
): (upload: Upload) => Upload | null {
  switch (wayOut) {
    case 'undo_delete':
      return (upload) =>
        isWaitingDelete(upload)
          ? { ...withFreshAttempts(upload), action: 'restore' }
          : upload;
    case 'drop_refused_delete':
      return (upload) => (upload.action === 'delete' ? null : upload);
    case 'drop_changes': {
      const dropped = changesToDrop(own).map(({ id }) => id);
      const refused = own.some(isTurnedDown);
      return (upload) =>
        dropped.includes(upload.id) ? retraction(upload, refused) : upload;
    }
    case 'drop_import':
    case 'drop_copy':
    case 'drop_lost':
      return () => null;
  }
}

/** Runs a decision only if the record is still as it was when its owner was asked. */
function decide(
  recordId: string,
  asked: WayOut,
  decision: (own: Upload[], accountId: string) => AppThunk,
): AppThunk {
  return (dispatch, getState) =>
    inTurnOnRecord(recordId, async () => {
      const { accountId } = getState().device;
      const own = uploadsOf(getState(), recordId);
      if (accountId === null || wayOutOf(own) !== asked) {
        throw new Error(strings.queue.changedMeanwhile);
      }
      // First, or a toast that is waiting would take a dropped write for one that was carried out.
      ownerActed.emit(recordId);
      await dispatch(decision(own, accountId));
    });
}

function giveUpStored(
  wayOut: Exclude<WayOut, 'withdraw'>,
  own: Upload[],
  accountId: string,
): AppThunk {
  const change = afterGivingUp(wayOut, own);
  const ids = new Set(own.map(({ id }) => id));
  return (dispatch) =>
    dispatch(
      reviseForGood(accountId, (upload) =>
        ids.has(upload.id) ? change(upload) : upload,
      ),
    ).catch((cause: unknown) => {
      throw new Error(strings.queue.cannotWrite, { cause });
    });
}

/** Discard, or Undo of a delete. Rejects, with a message fit to show, unless it has been done. */
export function giveUp(recordId: string, wayOut: WayOut): AppThunk {
  return decide(recordId, wayOut, (own, accountId) => {
    if (wayOut !== 'withdraw') return giveUpStored(wayOut, own, accountId);
    const { kind, label } = own.at(-1) as Upload;
    return enqueue({ kind, label, recordId, action: 'delete' });
  });
}

/** Undoes those of these deletes that still wait, in one pass over the queue, and gives their number. */
export function undoDeletes(recordIds: string[]): AppThunk<number> {
  return async (dispatch, getState) => {
    let undone = 0;
    const undo = async (): Promise<void> => {
      const { device, uploads } = getState();
      if (device.accountId === null) return;
      const byRecord = groupBy(uploads.items, ({ recordId }) => [recordId]);
      const waiting = recordIds.filter(
        (id) => wayOutOf(byRecord.get(id) ?? []) === 'undo_delete',
      );
      waiting.forEach((id) => ownerActed.emit(id));
      const own = waiting.flatMap((id) => byRecord.get(id) ?? []);
      await dispatch(giveUpStored('undo_delete', own, device.accountId));
      undone = waiting.length;
    };
    // Every record's turn is taken, and always in the same order.
    const inEveryTurn = [...new Set(recordIds)]
      .sort()
      .reduce((work, id) => () => inTurnOnRecord(id, work), undo);
    await inEveryTurn();
    return undone;
  };
}

async function photosOnPhone(
  photoIds: string[],
  accountId: string,
): Promise<string[]> {
  const sizes = await Promise.all(
    photoIds.map((id) => fileSize(unsentPhotoPath(accountId, id))),
  );
  return photoIds.filter((_, index) => sizes[index] !== null);
}

/** Makes a new record of one that the server has deleted, with the photos that the phone has. */
export function keepAsNew(recordId: string): AppThunk {
  return decide(recordId, 'drop_copy', (own, accountId) => async (dispatch) => {
    const backup = lastSeen(own);
    if (!backup) throw new Error(strings.queue.contentMissing);
    const photo_ids = await photosOnPhone(backup.photo_ids, accountId);
    // The new id is fixed, so that keeping it again after a kill makes no twin.
    const { id, kind } = own.at(-1) as Upload;
    await dispatch(
      enqueue(
        ...uploadKinds[kind].copy(id, { ...backup, photo_ids }, accountId),
      ),
    );
    await dispatch(
      revise(accountId, (upload) =>
        upload.recordId === recordId ? null : upload,
      ),
    );
  });
}
