import { discardPhotos, keepSentPhoto } from '../../api/storage/images';
import { bestEffort } from '../../helpers/bestEffort';
import { inTurn } from '../../helpers/inTurn';
import type { AppState, AppThunk } from '../../reducers';
import { uploadsRemoved, uploadsSaved } from '../../reducers/uploads';
import { isFinished, isGone, nextStepOf } from '../../reducers/uploads/steps';
import type { Upload } from '../../reducers/uploads/types';
import { eraseUploads, rewriteUpload } from './pendingUploads';

/** Parks an upload of which only refused photos are left. */
function withPhotoRefusal(upload: Upload): Upload {
  const message = upload.photos[0]?.refusal;
  return message !== undefined && nextStepOf(upload) === null
    ? { ...upload, problem: { type: 'refused', message } }
    : upload;
}

type Change = (upload: Upload) => Upload | null;

function revision(
  uploads: Upload[],
  change: Change,
): { touched: Upload[]; saved: Upload[]; removed: Upload[] } {
  const touched: Upload[] = [];
  const saved: Upload[] = [];
  const removed: Upload[] = [];
  for (const before of uploads) {
    const after = change(before);
    if (after === before) continue;
    touched.push(before);
    if (after && !isFinished(after)) saved.push(withPhotoRefusal(after));
    else removed.push(before);
  }
  return { touched, saved, removed };
}

function photosNamedBy(uploads: Upload[]): string[] {
  return uploads.flatMap(({ photos, backup }) => [
    ...photos.map(({ id }) => id),
    ...(backup?.photo_ids ?? []),
  ]);
}

/**
 * Revises the queue as it is now: in memory at once, then on the device. Null, or
 * an upload with no step left, leaves it. If the device is too full to record this,
 * a step is repeated after the next start, which changes nothing on the server.
 * An unsent photo is erased only here, once no stored upload names it. `sentPhotoId` is kept instead.
 */
export function revise(
  accountId: string,
  change: Change,
  sentPhotoId?: string,
): AppThunk {
  return async (dispatch, getState) => {
    const { device, uploads } = getState();
    if (device.accountId !== accountId) return;
    const { touched, saved, removed } = revision(uploads.items, change);
    const writes = [
      ...saved.map((upload) => rewriteUpload(accountId, upload)),
      eraseUploads(accountId, removed),
    ];
    if (saved.length > 0) dispatch(uploadsSaved(saved));
    if (removed.length > 0)
      dispatch(uploadsRemoved(removed.map(({ id }) => id)));
    const named = new Set(photosNamedBy(getState().uploads.items));
    const unnamed = new Set(
      photosNamedBy(touched).filter((id) => !named.has(id)),
    );
    await bestEffort(
      Promise.all(writes).then(async () => {
        if (sentPhotoId) await keepSentPhoto(accountId, sentPhotoId);
        await discardPhotos(accountId, [...unnamed]);
      }),
    );
  };
}

/** For the owner's decisions, which must outlive a restart: rejects unless the device has it first. */
export function reviseForGood(accountId: string, change: Change): AppThunk {
  return async (dispatch, getState) => {
    const { saved, removed } = revision(getState().uploads.items, change);
    for (const upload of saved) await rewriteUpload(accountId, upload);
    await eraseUploads(accountId, removed);
    await dispatch(revise(accountId, change));
  };
}

export function uploadsOf({ uploads }: AppState, recordId: string): Upload[] {
  return uploads.items.filter((upload) => upload.recordId === recordId);
}

/** So that the owner's decision and the server's verdict on a record never cross. */
export function inTurnOnRecord(
  recordId: string,
  work: () => Promise<void>,
): Promise<void> {
  return inTurn(`uploads/record/${recordId}`, work);
}

export function reviseOne(
  accountId: string,
  id: string,
  change: Change,
): AppThunk {
  return revise(accountId, (upload) =>
    upload.id === id ? change(upload) : upload,
  );
}

export function withFreshAttempts(upload: Upload): Upload {
  if (upload.damaged || isGone(upload)) return upload;
  return {
    ...upload,
    attempts: 0,
    problem: undefined,
    overLimitUntil: undefined,
    photos: upload.photos.map(({ id }) => ({ id })),
  };
}
