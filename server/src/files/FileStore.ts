import type { Readable } from 'node:stream';
import { ApiError } from '../errors/ApiError';

/** Bytes in memory, or a local file such as an upload. */
export type FileContent = Uint8Array | { path: string };

export interface ByteRange {
  start: number;
  /** Included. */
  end: number;
}

export interface FileStore {
  /** Store the file first and then the row that names it, so that no row points at nothing. */
  put(key: string, content: FileContent): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  size(key: string): Promise<number>;
  /** A missing file is no error. */
  remove(key: string): Promise<void>;
  list(): AsyncIterable<{ key: string; modifiedAt: Date }>;
}

/** `read` and `size` refuse with `file_missing`. The store itself works, so trying again would not help. */
export function isMissingFile(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'file_missing';
}

/** A `catch` for those who can do without the file. */
export function nullIfMissing(error: unknown): null {
  if (isMissingFile(error)) return null;
  throw error;
}
