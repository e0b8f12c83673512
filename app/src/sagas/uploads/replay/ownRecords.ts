import { photoIdOf } from '@hunting/core/photos';
import { readCached } from '../../../api/storage/cache';
import { fileSize, readBytes, writeFile } from '../../../helpers/storage/files';
import {
  keptPhotoPath,
  unsentPhotoPath,
} from '../../../helpers/storage/storagePaths';
import type { Fields, RecordKind } from '../../../reducers/uploads/types';
import { uploadKinds } from '../kinds';

type Row = Fields & { id: string; photo_paths?: string[] };

export interface OwnRecord {
  kind: RecordKind;
  row: Row;
  photoIds: string[];
}

export type RowsByKind = Partial<Record<RecordKind, { id: string }[]>>;

const KINDS = Object.keys(uploadKinds) as RecordKind[];

export function ownAmong(rows: RowsByKind): OwnRecord[] {
  return KINDS.flatMap((kind) =>
    ((rows[kind] ?? []) as Row[])
      .filter((row) => uploadKinds[kind].isOwn?.(row) ?? true)
      .map((row) => ({
        kind,
        row,
        photoIds: (row.photo_paths ?? []).map(photoIdOf),
      })),
  );
}

export async function readOwnRecords(accountId: string): Promise<OwnRecord[]> {
  const rows: RowsByKind = {};
  for (const kind of KINDS) {
    rows[kind] = await readCached(uploadKinds[kind].list, accountId);
  }
  return ownAmong(rows);
}

/**
 * Makes unsent photos of those that the phone has, and gives their ids. They are copied, since a
 * file that is moved before any upload names it could be swept as a stray after a kill.
 */
export async function makePhotosUnsent(
  photoIds: string[],
  accountId: string,
): Promise<string[]> {
  const onPhone = [];
  for (const id of photoIds) {
    const unsent = unsentPhotoPath(accountId, id);
    if ((await fileSize(unsent)) === null) {
      const bytes = await readBytes(keptPhotoPath(accountId, id));
      if (!bytes) continue;
      await writeFile(unsent, bytes);
    }
    onPhone.push(id);
  }
  return onPhone;
}
