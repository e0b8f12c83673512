import { bestEffort } from '../../helpers/bestEffort';
import type { AppThunk } from '../../reducers';
import { uploadsRemoved, uploadsSaved } from '../../reducers/uploads';
import { isFinished, nextStepOf } from '../../reducers/uploads/steps';
import type { Upload } from '../../reducers/uploads/types';
import { eraseUploads, rewriteUpload } from './pendingUploads';

/** Parks an upload of which only refused photos are left. */
function withPhotoRefusal(upload: Upload): Upload {
  const message = upload.photos[0]?.refusal;
  return message !== undefined && nextStepOf(upload) === null
    ? { ...upload, problem: { type: 'refused', message } }
    : upload;
}

/**
 * Revises the queue as it is now: in memory at once, then on the device. Null, or
 * an upload with no step left, leaves it. If the device is too full to record this,
 * a step is repeated after the next start, which changes nothing on the server.
 */
export function revise(
  accountId: string,
  change: (upload: Upload) => Upload | null,
): AppThunk {
  return async (dispatch, getState) => {
    const { device, uploads } = getState();
    if (device.accountId !== accountId) return;
    const saved: Upload[] = [];
    const removed: Upload[] = [];
    for (const before of uploads.items) {
      const after = change(before);
      if (after === before) continue;
      if (after && !isFinished(after)) saved.push(withPhotoRefusal(after));
      else removed.push(before);
    }
    const writes = [
      ...saved.map((upload) => rewriteUpload(accountId, upload)),
      eraseUploads(accountId, removed),
    ];
    if (saved.length > 0) dispatch(uploadsSaved(saved));
    if (removed.length > 0)
      dispatch(uploadsRemoved(removed.map(({ id }) => id)));
    await Promise.all(writes.map(bestEffort));
  };
}

export function reviseOne(
  accountId: string,
  id: string,
  change: (upload: Upload) => Upload | null,
): AppThunk {
  return revise(accountId, (upload) =>
    upload.id === id ? change(upload) : upload,
  );
}

export function withFreshAttempts(upload: Upload): Upload {
  if (upload.damaged) return upload;
  return {
    ...upload,
    attempts: 0,
    problem: undefined,
    overLimitUntil: undefined,
    photos: upload.photos.map(({ id }) => ({ id })),
  };
}
