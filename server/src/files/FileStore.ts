import type { Readable } from 'node:stream';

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

/** Whether `read` failed because the file is not there, in a folder or in a bucket. */
export function isMissingFile(error: unknown): boolean {
  const { code, cause } = error as NodeJS.ErrnoException;
  return (
    code === 'ENOENT' || (cause as Error | undefined)?.name === 'NoSuchKey'
  );
}
