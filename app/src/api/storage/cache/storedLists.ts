import { bestEffort } from '../../../helpers/bestEffort';
import { newId } from '../../../helpers/ids';
import { inTurn } from '../../../helpers/inTurn';
import { letScreenDraw } from '../../../helpers/letScreenDraw';
import {
  listFiles,
  readText,
  removeFile,
  removeFolder,
  writeFile,
} from '../../../helpers/storage/files';
import { inTurnWithOtherTabs } from '../../../helpers/storage/otherTabs';
import { applyPatch, type IdOf, type Patch } from './patches';
import {
  dropTable,
  fitsInRow,
  loadSmallList,
  loadTable,
  storeInRow,
  type Table,
} from './tables';

// A small list is one table. A large one is a folder of patches, read in order on top of
// that table, so that a change writes only itself.

const ROWS_A_FILE = 1_000;
/** With this many files more than its rows need, a list is written afresh. */
const SPARE_FILES = 64;

const folderOf = (key: string): string => `${key}.patches`;

async function patchNames(key: string): Promise<string[]> {
  return (await listFiles(folderOf(key))).map(({ name }) => name).sort();
}

function alone<Result>(
  key: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return inTurn(key, async () => {
    let result!: Result;
    await inTurnWithOtherTabs(key, async () => void (result = await work()));
    return result;
  });
}

/** Gives the new file's name. Its random end keeps apart two tabs that have no lock. */
async function append(
  key: string,
  patch: Patch<unknown>,
  lastName = '0',
): Promise<string> {
  const number = String(parseInt(lastName, 10) + 1).padStart(9, '0');
  const name = `${number}-${newId().slice(0, 8)}.json`;
  await writeFile(`${folderOf(key)}/${name}`, JSON.stringify(patch));
  return name;
}

/** Undefined for what a loss of power has left half written. A failed read still rejects. */
function unlessDamaged(error: unknown): undefined {
  if (!(error instanceof SyntaxError)) throw error;
}

async function readPatch<Row>(
  key: string,
  name: string,
): Promise<Patch<Row> | undefined> {
  const text = await readText(`${folderOf(key)}/${name}`);
  return JSON.parse(text ?? '') as Patch<Row>;
}

async function read<Row>(
  key: string,
  idOf: IdOf<Row>,
): Promise<Table<Row[]> | null> {
  const base = await loadTable<Row[]>(key).catch(unlessDamaged);
  const names = await patchNames(key);
  if (names.length === 0) return base ?? null;

  // Filled from the back, since new rows go first.
  const rows = new Map<string, Row>();
  const add = (added: Row[]): void =>
    added.reverse().forEach((row) => rows.set(idOf(row), row));
  add(base?.rows ?? []);
  let fetched_at = base?.fetched_at ?? null;
  let damaged = false;
  for (const name of names) {
    const patch = await readPatch<Row>(key, name).catch(unlessDamaged);
    patch?.removed.forEach((id) => rows.delete(id));
    add(patch?.changed ?? []);
    // With a patch lost, the list is no longer whole, and so is fetched again.
    fetched_at = patch ? (patch.fetched_at ?? fetched_at) : null;
    damaged = !patch || (damaged && !fetched_at);
  }
  const table = { rows: [...rows.values()].reverse(), etag: null, fetched_at };
  return damaged ? { ...table, damaged } : table;
}

/** The new files go after the old, which then go oldest first, so a kill at any point loses no row. */
async function rewrite(key: string, table: Table<unknown[]>): Promise<void> {
  const old = await patchNames(key);
  if (old.length === 0 && fitsInRow(table)) return storeInRow(key, table);

  const erase = async (names: string[]): Promise<void> => {
    for (const name of names) await removeFile(`${folderOf(key)}/${name}`);
  };
  const written: string[] = [];
  try {
    for (let end = table.rows.length; ; end -= ROWS_A_FILE) {
      const isLast = end <= ROWS_A_FILE;
      const patch = {
        changed: table.rows.slice(isLast ? 0 : end - ROWS_A_FILE, end),
        removed: [],
        fetched_at: (isLast && table.fetched_at) || undefined,
      };
      written.push(await append(key, patch, written.at(-1) ?? old.at(-1)));
      if (isLast) break;
      await letScreenDraw();
    }
  } catch (error) {
    await erase(written);
    throw error;
  }
  await dropTable(key);
  await erase(old);
}

export function loadList<Row>(
  key: string,
  idOf: IdOf<Row>,
): Promise<Table<Row[]> | null> {
  return alone(key, () => read(key, idOf));
}

export function storeList(key: string, table: Table<unknown[]>): Promise<void> {
  return alone(key, () => rewrite(key, table));
}

export function dropList(key: string): Promise<void> {
  return alone(key, async () => {
    await dropTable(key);
    await removeFolder(folderOf(key));
  });
}

/** Goes by what is stored, never by what is shown, so it keeps what another tab has stored. */
export function storePatch<Row>(
  key: string,
  patch: Patch<Row>,
  {
    idOf,
    rowCount,
    tidies,
  }: { idOf: IdOf<Row>; rowCount: number; tidies: boolean },
): Promise<void> {
  return alone(key, async () => {
    const names = await patchNames(key);
    const small = names.length === 0 && (await loadSmallList<Row>(key));
    if (small) {
      const table = {
        rows: applyPatch(small.rows, patch, idOf).rows,
        etag: null,
        fetched_at: patch.fetched_at ?? small.fetched_at,
      };
      if (fitsInRow(table)) return storeInRow(key, table);
    }
    await append(key, patch, names.at(-1));
    if (!tidies && names.length < rowCount / ROWS_A_FILE + SPARE_FILES) return;
    await bestEffort(
      read(key, idOf).then(async (table) => {
        if (table) await rewrite(key, table);
      }),
    );
  });
}
