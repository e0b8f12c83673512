import { bestEffort } from '../bestEffort';
import { keysUnder, readValue, removeValues, writeValue } from './keyValues';

/** Raise it, and convert older data here, whenever anything stored changes shape. */
export const STORAGE_FORMAT = 2;

const KEY = 'format';

/** Format 1 has an unfinished drawing among what signing out erases. */
async function moveDrawings(): Promise<void> {
  for (const key of await keysUnder('accounts')) {
    if (!key.endsWith('/preferences/drawing')) continue;
    const moved = key.replace('accounts', 'unsent');
    if (!(await readValue(moved)))
      await writeValue(moved, await readValue(key));
    await removeValues([key]);
  }
}

async function convert(): Promise<void> {
  await moveDrawings();
  await writeValue(KEY, STORAGE_FORMAT);
}

/** False when a newer release wrote the data, which must then be left untouched. */
export async function claimStorage(): Promise<boolean> {
  const format = (await readValue<number>(KEY)) ?? 0;
  // A full phone must still start. It is converted at a start that has room.
  if (format < STORAGE_FORMAT) await bestEffort(convert());
  return format <= STORAGE_FORMAT;
}
