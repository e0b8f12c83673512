import { bestEffort } from '../../helpers/bestEffort';
import { newId } from '../../helpers/ids';
import { strings } from '../../i18n';
import type { AppThunk } from '../../reducers';
import { uploadsSaved } from '../../reducers/uploads';
import { isFinished } from '../../reducers/uploads/steps';
import type { Upload, Write } from '../../reducers/uploads/types';
import { revise, withFreshAttempts } from './revise';
import { eraseUnsentPhotos, eraseUploads, storeUpload } from './pendingUploads';

let lastOrder = 0;

function uploadOf(write: Write, queue: Upload[]): Upload {
  const id = newId();
  const queuedAt = Date.now();
  // The phone's clock may be set back; the order never is.
  lastOrder = Math.max(queuedAt, lastOrder + 1, (queue.at(-1)?.order ?? 0) + 1);
  const photoIds = ('photoIds' in write && write.photoIds) || [];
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
    recordSent: write.action === 'edit' && Object.keys(payload).length === 0,
    removedPhotoIds:
      ('removedPhotoIds' in write && write.removedPhotoIds) || [],
    photos: photoIds.map((photoId) => ({ id: photoId })),
    photoCount: photoIds.length,
    attempts: 0,
  };
}

/** What is left of an earlier upload once a later one deletes its record or removes its photos. */
function leftAfter(earlier: Upload, later: Upload): Upload | null {
  if (later.action === 'delete') return null;
  const photos = earlier.photos.filter(
    ({ id }) => !later.removedPhotoIds.includes(id),
  );
  const removed = earlier.photos.length - photos.length;
  return removed === 0
    ? earlier
    : { ...earlier, photos, photoCount: earlier.photoCount - removed };
}

/** Also run at start, since the app may have been killed between queueing and this. */
export function supersede(accountId: string, later: Upload): AppThunk {
  return async (dispatch) => {
    if (later.action !== 'delete' && later.removedPhotoIds.length === 0) return;
    const dropped: { id: string }[] = [];
    await dispatch(
      revise(accountId, (earlier) => {
        if (earlier.recordId !== later.recordId) return earlier;
        if (earlier.order >= later.order) return earlier;
        const left = leftAfter(earlier, later);
        dropped.push(
          ...earlier.photos.filter((photo) => !left?.photos.includes(photo)),
        );
        return left;
      }),
    );
    await eraseUnsentPhotos(accountId, dropped);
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

/**
 * Resolves once every write is on the device, and only then may the user be told
 * that it is saved. Rejects, queueing none of them, with a message fit to show.
 */
export function enqueue(...writes: Write[]): AppThunk {
  return async (dispatch, getState) => {
    const { accountId } = getState().device;
    if (accountId === null) throw new Error(strings.queue.signInToSave);
    const uploads = writes
      .map((write) => uploadOf(write, getState().uploads.items))
      .filter((upload) => !isFinished(upload));
    try {
      for (const upload of uploads) await storeUpload(accountId, upload);
    } catch (cause) {
      await bestEffort(eraseUploads(accountId, uploads));
      throw new Error(strings.queue.notSaved, { cause });
    }
    // Signed out meanwhile: the rows wait for this account's return.
    if (getState().device.accountId !== accountId) return;
    dispatch(uploadsSaved(uploads));
    for (const upload of uploads) {
      await dispatch(supersede(accountId, upload));
      if (upload.action === 'edit') {
        await bestEffort(dispatch(amendRefused(accountId, upload)));
      }
    }
  };
}
