import type { Fields, Upload } from '../../../reducers/uploads/types';
import type { SentWrite } from './journal';

/**
 * The fields that a replay never sends by itself. One that shows a record to other people belongs
 * here, since its owner may have changed their mind. A replay announces the photos that it has.
 */
const NEVER_REPLAYED = ['photo_ids'];

/** Every create and edit that is queued after a restore passes through this. */
export function replayable(payload: object): Fields {
  return Object.fromEntries(
    Object.entries(payload).filter(([name]) => !NEVER_REPLAYED.includes(name)),
  );
}

/** The edit, with the values that its fields have in a record that is at least as new. */
export function withValuesOf(record: Fields, payload: Fields): Fields {
  return Object.fromEntries(
    Object.entries(payload).map(([name, value]) => [
      name,
      name in record ? record[name] : value,
    ]),
  );
}

/** What the journal keeps of a write that the server has answered with these records. */
export function sentWriteOf(
  upload: Upload,
  answers: (Fields & { id: string })[],
): SentWrite | null {
  const { kind, label, action, recordId, payload, replayOf } = upload;
  if (action === 'create' || action === 'import') {
    const recordIds = answers.map(({ id }) => id);
    return { kind, label, action: 'create', recordIds };
  }
  const [answer] = answers;
  const fields = replayable(payload);
  if (!answer || Object.keys(fields).length === 0) return null;
  return {
    kind,
    label,
    action: 'edit',
    recordId,
    key: replayOf ?? upload.id,
    // The answer to a repeat may hold another phone's later edit, and its time goes with its values.
    payload: replayOf
      ? fields
      : { ...withValuesOf(answer, fields), saved_at: answer.updated_at },
  };
}
