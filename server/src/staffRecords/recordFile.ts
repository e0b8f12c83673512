import type * as z from 'zod';
import { type FileContent, type FileStore, newFileKey } from '../files';
import { ApiError, type RouteContext } from '../http';
import type { UploadRule } from '../http/route';
import { toApiError } from '../http/toApiError';

/** An upload that has been accepted, and not stored yet. */
export interface PreparedFile {
  /** The columns that describe it. */
  columns: Record<string, unknown>;
  /** What to store, by the `file_key` column that will name it. */
  contents: Record<string, FileContent>;
}

/** The picture or PDF that is saved with a record. */
export interface RecordFile {
  upload: UploadRule;
  /** Reads `context.file`, or refuses it. */
  prepare(context: RouteContext): Promise<PreparedFile>;
  /** The one of `columns` that tells whether two files are the same. */
  hashColumn: string;
  /** The columns of a record with no file. Left out, every record needs one. */
  none?: Record<string, null>;
  /** May refuse a file that is sent for an existing record, with these fields. */
  checkReplacement?(replacement: {
    row: Record<string, unknown>;
    fields: Record<string, unknown>;
    isSameFile: boolean;
  }): void;
  /** A route below the record's path that takes the file alone. */
  route?: { method: 'POST' | 'PUT'; name: string; body?: z.ZodObject };
}

export interface StoredFile {
  columns: Record<string, unknown>;
  keys: string[];
}

export async function storeFile(
  files: FileStore,
  { columns, contents }: PreparedFile,
): Promise<StoredFile> {
  const stored: StoredFile = { columns: { ...columns }, keys: [] };
  for (const [column, content] of Object.entries(contents)) {
    const key = newFileKey();
    await files.put(key, content);
    stored.columns[column] = key;
    stored.keys.push(key);
  }
  return stored;
}

function blameFile(error: unknown): never {
  const isRefusal =
    error instanceof ApiError && [400, 413, 415, 422].includes(error.status);
  throw isRefusal ? Object.assign(error, { field: 'file' }) : error;
}

/**
 * Stores the request's file, if it has one, and lets `save` name it in a row. A file that the
 * row does not name in the end is removed.
 */
export async function withRequestFile<Saved extends { row: object }>(
  file: RecordFile | undefined,
  context: RouteContext,
  save: (columns?: Record<string, unknown>) => Promise<Saved>,
): Promise<Saved> {
  if (!file || !context.file) return save();
  const { files } = context.services;
  const { columns, keys } = await storeFile(
    files,
    await file.prepare(context).catch(blameFile),
  );
  const removeAllBut = (named: unknown[]): Promise<unknown> =>
    Promise.allSettled(
      keys
        .filter((key) => !named.includes(key))
        .map((key) => files.remove(key)),
    );
  const saved = await save(columns).catch(async (error: unknown) => {
    // After an outage the row may have been written after all, so the nightly sweep decides.
    if (toApiError(error).status < 500) await removeAllBut([]);
    throw error;
  });
  await removeAllBut(Object.values(saved.row));
  return saved;
}
