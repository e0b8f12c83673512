import { photoIdOf } from '@hunting/core/photos';
import { translated } from '../../i18n';
import type { Sending } from '.';
import { recordIdsOf } from './steps';
import type { Fields, UnsentState, Upload, WithUnsent } from './types';

type Row = { id: string; photo_paths?: string[] };

/** The state of a record, from its uploads. */
export function unsentStateOf(
  uploads: Upload[],
  sending: Sending | null,
): UnsentState {
  const [first] = uploads as [Upload];
  const common = {
    action: uploads.at(-1)?.action === 'delete' ? 'delete' : first.action,
    recordArrived:
      first.recordSent ||
      (first.action !== 'create' && first.action !== 'import'),
    photoIds: uploads.flatMap(({ photos }) => photos.map(({ id }) => id)),
  } as const;

  const active = uploads.find(({ id }) => id === sending?.uploadId);
  if (active && sending) {
    const left = active.photos.filter(({ refusal }) => !refusal).length;
    const count = active.photoCount;
    const photo =
      sending.step.type === 'photo'
        ? { number: count - left + 1, count }
        : null;
    return { ...common, state: 'sending', photo };
  }
  const problem = uploads.find((upload) => upload.problem)?.problem;
  if (!problem) {
    const overLimit = first.overLimitUntil !== undefined;
    return { ...common, state: 'queued', overLimit };
  }
  return {
    ...common,
    state: 'not_sent',
    reason: translated(problem.message),
    code: problem.code,
    refused: problem.type === 'refused',
  };
}

export function groupBy(
  uploads: Upload[],
  keysOf: (upload: Upload) => string[],
): Map<string, Upload[]> {
  const groups = new Map<string, Upload[]>();
  for (const upload of uploads) {
    for (const key of keysOf(upload)) {
      groups.set(key, [...(groups.get(key) ?? []), upload]);
    }
  }
  return groups;
}

function applied(
  row: Row | undefined,
  upload: Upload,
  imported: Fields | undefined,
): Row | undefined {
  const { action, payload, shows, recordSent, removedPhotoIds } = upload;
  if (upload.damaged) return row;
  if (action === 'delete') return upload.problem ? row : undefined;
  if (action === 'import') return row ?? ({ ...imported, ...shows } as Row);
  if (action === 'create') {
    return (
      row ?? { photo_paths: [], ...payload, ...shows, id: upload.recordId }
    );
  }
  if (!row) return undefined;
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

/** The rows as they will be once these uploads have gone. Untouched rows keep their identity. */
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
    const row = own.reduce<Row | undefined>(
      (before, upload) => applied(before, upload, imported.get(id)),
      stored,
    );
    return row
      ? [{ ...(row as Stored), unsent: unsentStateOf(own, sending) }]
      : [];
  };
  const known = rows.flatMap((row) => draw(row.id, row));
  const added = [...byRecord.keys()].reverse().flatMap((id) => draw(id));
  return [...added, ...known];
}
