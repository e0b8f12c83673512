import {
  fileSize,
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
  /** Null until it is whole: it holds only what this phone saved, or a first load's early pages. */
  fetched_at: number | null;
  /** When it was read, a file written since it was last whole could not be. */
  damaged?: true;
  /** What `GET /changes` said of a setting when it was fetched. */
  version?: string;
}

// Lists are few, so those up to this size cannot crowd the queue out of AsyncStorage.
const LARGEST_ROW = 32_000;
const ID_LENGTH = 36;

export function tableKey(owner: string | null, name: string): string {
  return `${ownerFolder(owner)}/cache/${name}`;
}

const fileOf = (key: string): string => `${key}.json`;
const stampOf = (key: string): string => `${key}.checked`;

export function readTableFile(key: string): Promise<string | null> {
  return readText(fileOf(key));
}

export async function loadTable<Value>(
  key: string,
  parse: (text: string) => Table<Value> | Promise<Table<Value>> = JSON.parse,
): Promise<Table<Value> | null> {
  const [row, checkedAt] = await Promise.all([
    readValue<Table<Value>>(key),
    readValue<number>(stampOf(key)),
  ]);
  const text = row ? null : await readTableFile(key);
  const table = text === null ? row : await parse(text);
  return table && { ...table, fetched_at: checkedAt ?? table.fetched_at };
}

/** An empty table if nothing is stored, and null if it is in a file. */
export async function loadSmallList<Row>(
  key: string,
): Promise<Table<Row[]> | null> {
  const row = await readValue<Table<Row[]>>(key);
  if (row || (await fileSize(fileOf(key))) !== null) return row;
  return { rows: [], etag: null, fetched_at: null };
}

export function fitsInRow(table: Table<unknown[]>): boolean {
  // No row is shorter than its id, so a long list need not be measured.
  return (
    table.rows.length * ID_LENGTH <= LARGEST_ROW &&
    JSON.stringify(table).length <= LARGEST_ROW
  );
}

export async function storeInRow(
  key: string,
  table: Table<unknown>,
): Promise<void> {
  await writeValue(key, table);
  await Promise.all([removeValues([stampOf(key)]), removeFile(fileOf(key))]);
}

/** Records always go to files, since there is no bound on their number. */
export async function storeInFile<Value>(
  key: string,
  table: Table<Value>,
  print: (table: Table<Value>) => string | Promise<string> = JSON.stringify,
): Promise<void> {
  await writeFile(fileOf(key), await print(table));
  await removeValues([key, stampOf(key)]);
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
    if (table) await storeInFile(key, table);
  }
}
