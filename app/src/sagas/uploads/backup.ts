import { photoIdOf } from '@hunting/core/photos';
import { readCached } from '../../api/storage/cache';
import { overlay } from '../../reducers/uploads/overlay';
import type { Backup, Upload } from '../../reducers/uploads/types';
import { lastSeen } from '../../reducers/uploads/unsentState';
import { uploadKinds } from './kinds';

/** The record as the lists draw it now. */
async function asDrawn(
  { kind, recordId }: Upload,
  queue: Upload[],
  accountId: string,
): Promise<Backup | undefined> {
  const { list, whole } = uploadKinds[kind];
  const rows = (await readCached(list, accountId)) ?? [];
  const drawn = overlay(
    rows.filter(({ id }) => id === recordId),
    queue.filter((upload) => upload.kind === kind),
    null,
  ).find(({ id }) => id === recordId);
  if (!drawn) return undefined;
  const { unsent, photo_paths = [], ...row } = drawn.asTyped ?? drawn;
  const record = whole ? await whole(row, accountId) : row;
  const photo_ids = [
    ...photo_paths.map(photoIdOf),
    ...(unsent?.photoIds ?? []),
  ];
  return record && { ...record, photo_ids };
}

/** A refresh may take a deleted record off the phone before the queue hears of it, so a write carries its own copy. */
export async function withBackup(
  upload: Upload,
  queue: Upload[],
  accountId: string,
): Promise<Upload> {
  const { action, recordId, photos, removedPhotoIds } = upload;
  const added = photos.map(({ id }) => id);
  if (action === 'import') return upload;
  if (action === 'create') return { ...upload, backup: { photo_ids: added } };
  const before =
    (await asDrawn(upload, queue, accountId).catch(() => undefined)) ??
    lastSeen(queue.filter((each) => each.recordId === recordId)) ??
    upload.backup;
  if (!before) return upload;
  const photo_ids = [...new Set([...before.photo_ids, ...added])].filter(
    (id) => !removedPhotoIds.includes(id),
  );
  return { ...upload, backup: { ...before, photo_ids } };
}
