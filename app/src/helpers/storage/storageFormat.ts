import { readValue, writeValue } from './keyValues';

/** Raise it, and convert older data here, whenever anything stored changes shape. */
export const STORAGE_FORMAT = 1;

const KEY = 'format';

/** False when a newer release wrote the data, which must then be left untouched. */
export async function claimStorage(): Promise<boolean> {
  const format = await readValue<number>(KEY);
  if (format === null) await writeValue(KEY, STORAGE_FORMAT);
  return format === null || format <= STORAGE_FORMAT;
}
