import {
  removeRow,
  saveRows,
  type CachedList,
  type Identified,
} from '../storage/cache';
import {
  isRefusal,
  request,
  requestDone,
  type Call,
} from '../transport/client';

/** A stored record's id, or a key that stays the same for each attempt to create one. */
export type SaveTarget = { id: string } | { writeKey: string };

export function savingCall(path: string, target: SaveTarget): Call {
  return 'id' in target
    ? { method: 'PUT', path: `${path}/${target.id}` }
    : { method: 'POST', path, headers: { 'Idempotency-Key': target.writeKey } };
}

/** Staff's writes to a list that everyone keeps. They show in it at once. */
export async function saveToList<Row extends Identified>(
  list: CachedList<Row>,
  target: SaveTarget,
  body: unknown,
): Promise<void> {
  const saved = await request({
    ...savingCall(list.path, target),
    body,
    schema: list.item,
  });
  await saveRows(list, [saved]);
}

export async function deleteFromList<Row extends Identified>(
  list: CachedList<Row>,
  id: string,
): Promise<void> {
  try {
    await requestDone({ method: 'DELETE', path: `${list.path}/${id}` });
  } catch (failure) {
    // Already gone: a colleague was quicker, or the first reply was lost.
    if (!isRefusal(failure) || failure.status !== 404) throw failure;
  }
  await removeRow(list, id);
}
