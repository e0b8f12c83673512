import { removeRow, saveRows, type CachedList, type Identified } from './cache';
import { request, requestDone } from './client';

/** Staff's writes to a list that everyone keeps. They show in it at once. */
export async function saveToList<Row extends Identified>(
  list: CachedList<Row>,
  id: string | undefined,
  body: unknown,
): Promise<void> {
  const saved = await request({
    method: id === undefined ? 'POST' : 'PUT',
    path: id === undefined ? list.path : `${list.path}/${id}`,
    body,
    schema: list.item,
  });
  await saveRows(list, [saved]);
}

export async function deleteFromList<Row extends Identified>(
  list: CachedList<Row>,
  id: string,
): Promise<void> {
  await requestDone({ method: 'DELETE', path: `${list.path}/${id}` });
  await removeRow(list, id);
}
