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

/**
 * The steps that may go now, most urgent first. A record's writes keep their
 * order, one record never holds up another, and all text goes before any photo.
 */
export function readySteps(
  uploads: Upload[],
): { upload: Upload; step: UploadStep }[] {
  const textWaiting = new Set<string>();
  const photosWaiting = new Set<string>();
  const texts = [];
  const photos = [];
  for (const upload of uploads) {
    const step = nextStepOf(upload);
    if (!step) continue;
    const ids = recordIdsOf(upload);
    const free =
      !upload.problem &&
      (upload.action === 'delete' || !ids.some((id) => textWaiting.has(id)));
    if (step.type === 'photo') {
      if (free && !photosWaiting.has(upload.recordId)) {
        photos.push({ upload, step });
      }
      photosWaiting.add(upload.recordId);
    } else {
      if (free) texts.push({ upload, step });
      ids.forEach((id) => textWaiting.add(id));
    }
  }
  return [...texts, ...photos];
}
