import { photoIdOf } from '@hunting/core/photos';
import { type Identified, readCached } from '../../api/storage/cache';
import { overlay } from '../../reducers/uploads/overlay';
import type { Backup, Upload } from '../../reducers/uploads/types';
import { lastSeen } from '../../reducers/uploads/unsentState';
import { uploadKinds } from './kinds';

const indexes = new WeakMap<Identified[], Map<string, Identified>>();

/** A thousand writes at once must not each search the whole list. */
function rowOf<Row extends Identified>(rows: Row[], id: string): Row[] {
  const index = indexes.get(rows) ?? new Map(rows.map((row) => [row.id, row]));
  indexes.set(rows, index);
  return index.has(id) ? [index.get(id) as Row] : [];
}

/** The uploads that name a record, with an import cut down to that record. */
function concerning(id: string, queue: Upload[]): Upload[] {
  return queue
    .filter(({ action, recordId }) => action === 'import' || recordId === id)
    .map((upload) => {
      if (upload.action !== 'import') return upload;
      const items = rowOf(upload.payload.items as Identified[], id);
      return { ...upload, payload: { items } };
    });
}

/** The record as the lists draw it now. */
async function asDrawn(
  { kind, recordId }: Upload,
  queue: Upload[],
  accountId: string,
): Promise<Backup | undefined> {
  const { list, whole } = uploadKinds[kind];
  const rows = (await readCached(list, accountId)) ?? [];
  const drawn = overlay(
    rowOf(rows, recordId),
    concerning(recordId, queue),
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
