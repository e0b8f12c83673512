import { insertValues, raw, setColumns, type Sql, sql } from '../database';
import { ApiError } from '../errors/ApiError';
import { type FileStore, newFileKey } from '../files';
import type { RawJson, RouteContext } from '../http';
import { toApiError } from '../http/toApiError';
import type {
  Fields,
  PreparedFile,
  RecordKind,
  Row,
  Saving,
} from './RecordKind';

export function recordById(kind: RecordKind, id: string): Sql {
  return sql`select * from (${kind.select}) record where id = ${id}`;
}

export function lockedRow(kind: RecordKind, id: string): Sql {
  return sql`select * from ${raw(kind.table)} where id = ${id} for no key update`;
}

/** Gives the columns of a row that names the file. */
export async function storeFile(
  files: FileStore,
  { columns, contents }: PreparedFile,
): Promise<Fields> {
  const keys: Record<string, string> = {};
  for (const [column, content] of Object.entries(contents))
    await files.put((keys[column] = newFileKey()), content);
  return { ...columns, ...keys };
}

/** Inserts the row, or changes the one that exists. An undefined field takes its column's default. */
export async function writeRow(
  kind: RecordKind,
  saving: Saving,
  fields: Fields,
  existing?: Row,
): Promise<Row> {
  const { tx, id, file } = saving;
  const hash = kind.file?.hashColumn ?? '';
  // The same file again is no change, though it has been stored under a new key.
  const columns = file && file[hash] !== existing?.[hash] ? { ...file } : {};
  for (const [name, value] of Object.entries(fields)) {
    const converted = await kind.toColumns?.[name]?.(value, saving);
    const asItIs = { [name]: value === undefined ? raw('default') : value };
    Object.assign(columns, converted ?? asItIs);
  }
  const table = raw(kind.table);
  const row = await tx.one<Row>(
    existing
      ? sql`update ${table} set ${setColumns(columns)} where id = ${id} returning *`
      : sql`insert into ${table} ${insertValues({ id, ...columns })} returning *`,
  );
  await kind.afterWrite?.(saving);
  return row;
}

function blameFile(error: unknown): never {
  const isRefusal =
    error instanceof ApiError && [400, 413, 415, 422].includes(error.status);
  throw isRefusal ? Object.assign(error, { field: 'file' }) : error;
}

/** Stores the request's file, runs `write` in a transaction, and answers with the record. */
export async function saveWhole(
  kind: RecordKind,
  context: RouteContext,
  id: string,
  write: (saving: Saving) => Promise<Row>,
): Promise<RawJson> {
  const { db, services } = context;
  const sent =
    context.file && (await kind.file?.prepare(context).catch(blameFile));
  const file = sent && (await storeFile(services.files, sent));
  const removeUnlessNamedBy = (row?: Row): Promise<unknown> =>
    Promise.allSettled(
      Object.keys(sent?.contents ?? {})
        .filter((column) => row?.[column] !== file?.[column])
        .map((column) => services.files.remove(file?.[column] as string)),
    );
  const { row, record } = await db
    .transaction(async (tx) => ({
      row: await write({ tx, id, services, file }),
      record: await tx.json(recordById(kind, id)),
    }))
    .catch(async (error: unknown) => {
      // After an outage the row may have been written after all, so the nightly sweep decides.
      if (toApiError(error).status < 500) await removeUnlessNamedBy();
      throw error;
    });
  await removeUnlessNamedBy(row);
  return record;
}
