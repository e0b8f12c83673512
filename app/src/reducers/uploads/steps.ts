import type { Upload, UploadStep } from './types';

export function recordIdsOf(upload: Upload): string[] {
  return upload.action === 'import'
    ? (upload.payload.items as { id: string }[]).map(({ id }) => id)
    : [upload.recordId];
}

/** The record first, then removals, which make room, then each photo by itself. */
export function nextStepOf(upload: Upload): UploadStep | null {
  if (!upload.recordSent) return { type: 'record' };
  const [removed] = upload.removedPhotoIds;
  if (removed) return { type: 'removal', photoId: removed };
  const photo = upload.photos.find(({ refusal }) => refusal === undefined);
  return photo ? { type: 'photo', photoId: photo.id } : null;
}

export function isFinished(upload: Upload): boolean {
  return nextStepOf(upload) === null && upload.photos.length === 0;
}

export const DELETED_CODE = 'deleted';

/** The server has said that the record is deleted. */
export function isGone({ problem }: Upload): boolean {
  return problem?.code === DELETED_CODE;
}

export const LOST_CODE = 'lost';
/** Of a ground whose boundary the phone lacks. */
export const LOST_IN_PART_CODE = 'lost_in_part';

/** A record that a restore has lost and this phone did not make. It goes only when its owner says so. */
export function isLost({ problem }: Upload): boolean {
  return problem?.code === LOST_CODE || problem?.code === LOST_IN_PART_CODE;
}

/** The server does not have the record yet. */
export function isUnsentCreate({ action, recordSent }: Upload): boolean {
  return (action === 'create' || action === 'import') && !recordSent;
}

/** The write itself was refused, and not just some of its photos. */
export function isTurnedDown(upload: Upload): boolean {
  return upload.problem?.type === 'refused' && nextStepOf(upload) !== null;
}

export function isWaitingDelete(upload: Upload): boolean {
  return upload.action === 'delete' && !isTurnedDown(upload);
}

/** Without the edits and deletes that were refused, and the edits that those hold up. */
export function inForce(uploads: Upload[]): Upload[] {
  const heldUp = new Set<string>();
  return uploads.filter((upload) => {
    if (upload.action === 'delete') return isWaitingDelete(upload);
    if (upload.action !== 'edit') return true;
    if (isTurnedDown(upload)) heldUp.add(upload.recordId);
    return !heldUp.has(upload.recordId);
  });
}

export function afterStep(upload: Upload, step: UploadStep): Upload {
  const rest = {
    ...upload,
    attempts: 0,
    holdUntil: undefined,
    overLimitUntil: undefined,
  };
  if (step.type === 'record') return { ...rest, recordSent: true };
  return {
    ...rest,
    removedPhotoIds: rest.removedPhotoIds.filter((id) => id !== step.photoId),
    photos: rest.photos.filter(({ id }) => id !== step.photoId),
  };
}

/** The ids of the records and photos that a waiting write deletes. */
function beingDeleted(uploads: Upload[]): Set<string> {
  return new Set(
    inForce(uploads).flatMap(({ action, recordId, removedPhotoIds }) =>
      action === 'delete' ? [recordId] : removedPhotoIds,
    ),
  );
}

/**
 * The steps that may go now, most urgent first. A record's writes keep their
 * order, one record never holds up another, and all text goes before any photo.
 * What is being deleted is held back, and goes after all if the delete does not.
 */
export function readySteps(
  uploads: Upload[],
): { upload: Upload; step: UploadStep }[] {
  const held = beingDeleted(uploads);
  const importing = new Set<string>();
  const textWaiting = new Set<string>();
  const photosWaiting = new Set<string>();
  const texts = [];
  const photos = [];
  for (const upload of uploads) {
    const { action, recordId, problem } = upload;
    const step = nextStepOf(upload);
    if (!step) continue;
    if (action === 'delete') {
      // An import that was left waiting would draw its deleted record again.
      if (!problem && !importing.has(recordId)) texts.push({ upload, step });
      continue;
    }
    const ids = recordIdsOf(upload);
    const free =
      !problem && !held.has(recordId) && !ids.some((id) => textWaiting.has(id));
    if (step.type === 'photo') {
      if (free && !held.has(step.photoId) && !photosWaiting.has(recordId)) {
        photos.push({ upload, step });
      }
      photosWaiting.add(recordId);
    } else {
      // A refusal of an earlier write must not leave staff waiting for photos.
      if (free || (action === 'retract' && !problem))
        texts.push({ upload, step });
      ids.forEach((id) => textWaiting.add(id));
      if (action === 'import') ids.forEach((id) => importing.add(id));
    }
  }
  return [...texts, ...photos];
}
