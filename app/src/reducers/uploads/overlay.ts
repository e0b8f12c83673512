import { photoIdOf } from '@hunting/core/photos';
import type { Sending } from '.';
import { inForce, isGone, isWaitingDelete, recordIdsOf } from './steps';
import type { Fields, Upload, WithUnsent } from './types';
import { groupBy, unsentStateOf } from './unsentState';

type Row = { id: string; photo_paths?: string[] };

function applied(
  row: Row | undefined,
  upload: Upload,
  imported: Fields | undefined,
): Row | undefined {
  const { action, payload, shows, recordSent, removedPhotoIds } = upload;
  if (upload.damaged) return row;
  if (action === 'import') return row ?? ({ ...imported, ...shows } as Row);
  if (action === 'create') {
    return (
      row ?? { photo_paths: [], ...payload, ...shows, id: upload.recordId }
    );
  }
  if (!row || action !== 'edit') return row;
  const changed = recordSent ? row : { ...row, ...payload, ...shows };
  return removedPhotoIds.length === 0
    ? changed
    : {
        ...changed,
        photo_paths: changed.photo_paths?.filter(
          (path) => !removedPhotoIds.includes(photoIdOf(path)),
        ),
      };
}

/**
 * The rows as they will be once these uploads have gone: without a record that is being
 * deleted or is deleted, and without a refused change. Untouched rows keep their identity.
 */
export function overlay<Stored extends { id: string }>(
  rows: Stored[],
  uploads: Upload[],
  sending: Sending | null,
): WithUnsent<Stored>[] {
  if (uploads.length === 0) return rows;
  const byRecord = groupBy(uploads, recordIdsOf);
  const imported = new Map(
    uploads
      .filter(({ action }) => action === 'import')
      .flatMap(({ payload }) => payload.items as (Fields & Row)[])
      .map((item) => [item.id, item]),
  );
  const draw = (id: string, stored?: Stored): WithUnsent<Stored>[] => {
    const own = byRecord.get(id);
    if (!own) return stored ? [stored] : [];
    byRecord.delete(id);
    if (own.some(isWaitingDelete) || own.some(isGone)) return [];
    const after = (writes: Upload[]): WithUnsent<Stored> | undefined => {
      const row = writes.reduce<Row | undefined>(
        (before, upload) => applied(before, upload, imported.get(id)),
        stored,
      );
      const unsent = unsentStateOf(own, sending, writes);
      return row && { ...(row as Stored), unsent };
    };
    const accepted = inForce(own);
    const row = after(accepted);
    if (!row) return [];
    return [
      accepted.length < own.length ? { ...row, asTyped: after(own) } : row,
    ];
  };
  const known = rows.flatMap((row) => draw(row.id, row));
  const added = [...byRecord.keys()].reverse().flatMap((id) => draw(id));
  return [...added, ...known];
}
