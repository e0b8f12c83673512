import {
  readText,
  removeFile,
  writeFile,
} from '../../../helpers/storage/files';
import {
  keysUnder,
  readValue,
  removeValues,
  writeValue,
} from '../../../helpers/storage/keyValues';
import {
  ownerFolder,
  PUBLIC_FOLDER,
} from '../../../helpers/storage/storagePaths';

/** One entry of LocalCache. */
export interface Table<Value> {
  rows: Value;
  etag: string | null;
  /** Null while it holds only what this phone saved. */
  fetched_at: number | null;
}

// Lists are few, so those up to this size cannot crowd the queue out of AsyncStorage.
const LARGEST_ROW = 32_000;

export function tableKey(owner: string | null, name: string): string {
  return `${ownerFolder(owner)}/cache/${name}`;
}

const fileOf = (key: string): string => `${key}.json`;
const stampOf = (key: string): string => `${key}.checked`;

export async function loadTable<Value>(
  key: string,
): Promise<Table<Value> | null> {
  const [row, checkedAt] = await Promise.all([
    readValue<Table<Value>>(key),
    readValue<number>(stampOf(key)),
  ]);
  const table =
    row ?? (JSON.parse((await readText(fileOf(key))) ?? 'null') as typeof row);
  return table && { ...table, fetched_at: checkedAt ?? table.fetched_at };
}

/** Records always go to files, since there is no bound on their number. */
export async function storeTable(
  key: string,
  table: Table<unknown>,
  isList: boolean,
): Promise<void> {
  const text = JSON.stringify(table);
  if (isList && text.length <= LARGEST_ROW) {
    await writeValue(key, table);
    await Promise.all([removeValues([stampOf(key)]), removeFile(fileOf(key))]);
  } else {
    await writeFile(fileOf(key), text);
    await removeValues([key, stampOf(key)]);
  }
}

/** Records an unchanged refresh without writing the rows again. */
export function stampTable(key: string, checkedAt: number): Promise<void> {
  return writeValue(stampOf(key), checkedAt);
}

export async function dropTable(key: string): Promise<void> {
  await removeFile(fileOf(key));
  await removeValues([key, stampOf(key)]);
}

/** Makes room in AsyncStorage for the queue, and loses nothing. */
export async function moveTablesToFiles(): Promise<void> {
  const keys = [
    ...(await keysUnder(PUBLIC_FOLDER)),
    ...(await keysUnder('accounts')),
  ];
  for (const key of keys) {
    if (!key.includes('/cache/') || key.endsWith(stampOf(''))) continue;
    const table = await loadTable(key);
    if (table) await storeTable(key, table, false);
  }
}
