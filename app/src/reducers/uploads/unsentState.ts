import { translated } from '../../i18n';
import type { Sending } from '.';
import {
  inForce,
  isGone,
  isLost,
  isTurnedDown,
  isUnsentCreate,
  isWaitingDelete,
  LOST_CODE,
} from './steps';
import type { Backup, RecordKind, UnsentState, Upload, WayOut } from './types';

// What is true of one record, from its uploads. Every screen's words come from here.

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

/** The record as its owner last saw it, if the phone has all of it. */
export function lastSeen(own: Upload[]): Backup | undefined {
  const last = own.filter(({ action }) => action !== 'retract').at(-1);
  if (!last || last.damaged) return undefined;
  const { action, backup, payload, shows, photos } = last;
  if (!backup && action !== 'create') return undefined;
  const photo_ids = backup?.photo_ids ?? photos.map(({ id }) => id);
  return { ...backup, ...payload, ...shows, photo_ids };
}

export function wayOutOf(own: Upload[]): WayOut | null {
  const deletion = own.find(isWaitingDelete);
  // With no backup, nothing could be offered if the delete has already arrived.
  if (deletion) return deletion.backup ? 'undo_delete' : null;
  if (own.some(isGone)) return 'drop_copy';
  if (own.some(isLost)) return 'drop_lost';
  const actions = own.map(({ action }) => action);
  if (actions.includes('delete')) return 'drop_refused_delete';
  if (actions.includes('import')) return 'drop_import';
  // An edit goes after its record, which has therefore arrived, even if a full disk could not note it.
  const refused = own.find(({ problem }) => problem?.type === 'refused');
  if (own.some(isUnsentCreate) && refused?.action !== 'edit') return 'withdraw';
  const hasChanges = actions.includes('create') || actions.includes('edit');
  return hasChanges ? 'drop_changes' : null;
}

function unsentPhotoIds(uploads: Upload[]): string[] {
  const removed = uploads.flatMap(({ removedPhotoIds }) => removedPhotoIds);
  return uploads
    .flatMap(({ photos }) => photos.map(({ id }) => id))
    .filter((id) => !removed.includes(id));
}

/** The uploads that the record's state is about: a delete outweighs the rest, and a refusal a wait. */
function deciding(own: Upload[]): Upload[] {
  const one =
    own.find(isWaitingDelete) ??
    own.find(({ action }) => action === 'delete') ??
    own.find(isTurnedDown);
  return one ? [one] : own;
}

export function unsentStateOf(
  own: Upload[],
  sending: Sending | null,
  drawn: Upload[] = inForce(own),
): UnsentState {
  const uploads = deciding(own);
  const [first] = uploads as [Upload];
  const common = {
    action: first.action,
    recordArrived: !own.some(isUnsentCreate),
    photoIds: unsentPhotoIds(drawn),
    wayOut: wayOutOf(own),
  };
  if (common.wayOut === 'drop_copy') {
    // An undone delete explains it, whatever else waited.
    const { action } = own.find((each) => each.action === 'restore') ?? first;
    const keepable = lastSeen(own) !== undefined;
    return { ...common, action, state: 'gone', keepable };
  }

  const active = uploads.find(({ id }) => id === sending?.uploadId);
  if (active && sending && !active.problem) {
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

/** It stays where it is until its owner decides. */
export function needsOwner(unsent: UnsentState): boolean {
  return (
    unsent.state === 'gone' || (unsent.state === 'not_sent' && unsent.refused)
  );
}

export function isLostState({ wayOut }: UnsentState): boolean {
  return wayOut === 'drop_lost';
}

export function canBeSentAgain(unsent: UnsentState): boolean {
  return unsent.state === 'not_sent' && unsent.code === LOST_CODE;
}

export interface UnsentRecord {
  id: string;
  kind: RecordKind;
  label: string;
  /** A report's own words, since its label is only its category. */
  description?: string;
  queuedAt: number;
  unsent: UnsentState;
}

/** One entry a record, however many of its writes wait. Oldest first. */
export function unsentRecordsOf(
  uploads: Upload[],
  sending: Sending | null,
): UnsentRecord[] {
  return [...groupBy(uploads, ({ recordId }) => [recordId])].map(
    ([id, own]) => {
      const { kind, label, queuedAt } = own.at(-1) as Upload;
      const description = lastSeen(own)?.description as string | undefined;
      const unsent = unsentStateOf(own, sending);
      return { id, kind, label, description, queuedAt, unsent };
    },
  );
}
