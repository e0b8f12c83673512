import { bestEffort } from '../../helpers/bestEffort';
import { newId } from '../../helpers/ids';
import { strings } from '../../i18n';
import type { AppThunk } from '../../reducers';
import { uploadsSaved } from '../../reducers/uploads';
import { isWaitingDelete } from '../../reducers/uploads/steps';
import type { Upload, Write } from '../../reducers/uploads/types';
import { withBackup } from './backup';
import { ownerActed } from './outcome';
import { revise, uploadsOf, withFreshAttempts } from './revise';
import { eraseUploads, storeUpload } from './pendingUploads';

let lastOrder = 0;

export function uploadOf(write: Write, queue: Upload[]): Upload {
  const id = newId();
  const queuedAt = Date.now();
  // The phone's clock may be set back; the order never is.
  lastOrder = Math.max(queuedAt, lastOrder + 1, (queue.at(-1)?.order ?? 0) + 1);
  const photoIds = ('photoIds' in write && write.photoIds) || [];
  const removedPhotoIds =
    ('removedPhotoIds' in write && write.removedPhotoIds) || [];
  const payload = 'payload' in write ? { ...write.payload } : {};
  return {
    id,
    order: lastOrder,
    queuedAt,
    kind: write.kind,
    action: write.action,
    label: write.label,
    recordId: 'recordId' in write ? write.recordId : id,
    path: 'path' in write ? write.path : undefined,
    payload,
    shows: write.shows,
    backup: 'backup' in write ? write.backup : undefined,
    // The record may be deleted, so even an edit of nothing is sent. A removal's answer tells as much.
    recordSent:
      write.action === 'edit' &&
      Object.keys(payload).length === 0 &&
      removedPhotoIds.length > 0,
    removedPhotoIds,
    photos: photoIds.map((photoId) => ({ id: photoId })),
    photoCount: photoIds.length,
    attempts: 0,
  };
}

/**
 * An edit may cure a refusal, so the refused write goes again with the new values. The
 * edit still follows it: an earlier try may have arrived, and a repeat changes nothing.
 */
function amendRefused(accountId: string, edit: Upload): AppThunk {
  return async (dispatch, getState) => {
    const refused = getState().uploads.items.find(
      ({ recordId, action, problem, recordSent, damaged }) =>
        recordId === edit.recordId &&
        (action === 'create' || action === 'edit') &&
        problem?.type === 'refused' &&
        !recordSent &&
        !damaged,
    );
    if (!refused) return;
    // A list may be a list of changes, which must not replace another.
    const values = Object.entries(edit.payload).filter(
      ([, value]) => !Array.isArray(value),
    );
    const amended = {
      ...withFreshAttempts(refused),
      payload: { ...refused.payload, ...Object.fromEntries(values) },
    };
    await storeUpload(accountId, amended);
    await dispatch(
      revise(accountId, (upload) =>
        upload.id === refused.id
          ? { ...withFreshAttempts(upload), payload: amended.payload }
          : upload,
      ),
    );
  };
}

export async function storeAllOrNone(
  accountId: string,
  uploads: Upload[],
): Promise<void> {
  try {
    for (const upload of uploads) await storeUpload(accountId, upload);
  } catch (cause) {
    await bestEffort(eraseUploads(accountId, uploads));
    throw new Error(strings.queue.notSaved, { cause });
  }
}

/**
 * Resolves once every write is on the device, and only then may the user be told
 * that it is saved. Rejects, queueing none of them, with a message fit to show.
 */
export function enqueue(...writes: Write[]): AppThunk {
  return async (dispatch, getState) => {
    const { accountId } = getState().device;
    if (accountId === null) throw new Error(strings.queue.signInToSave);
    const isBeingDeleted = ({ recordId }: Upload): boolean =>
      uploadsOf(getState(), recordId).some(isWaitingDelete);
    const { items: queue } = getState().uploads;
    const asked = writes.map((write) => uploadOf(write, queue));
    if (
      asked.some((upload) => upload.action === 'edit' && isBeingDeleted(upload))
    ) {
      throw new Error(strings.queue.beingDeleted);
    }
    const uploads: Upload[] = [];
    for (const upload of asked) {
      if (isBeingDeleted(upload)) continue;
      uploads.push(await withBackup(upload, [...queue, ...uploads], accountId));
    }
    await storeAllOrNone(accountId, uploads);
    // Signed out meanwhile: the rows wait for this account's return.
    if (getState().device.accountId !== accountId) return;
    dispatch(uploadsSaved(uploads));
    for (const upload of uploads) {
      ownerActed.emit(upload.recordId);
      if (upload.action === 'edit') {
        await bestEffort(dispatch(amendRefused(accountId, upload)));
      }
    }
  };
}
