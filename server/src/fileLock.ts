import Sqlite from 'libsql';
import { StartError } from './StartError';

// Node.js has no file locks. SQLite's is the operating system's own, so it holds while the process
// is busy and is freed the moment the process dies.

function openUnlessLocked(
  path: string,
  statements: string,
): Sqlite.Database | undefined {
  const file = new Sqlite(path);
  try {
    file.exec(statements);
    return file;
  } catch (error) {
    file.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    return undefined;
  }
}

/** Gives the function that unlocks. When another holds the lock, the operator is told `ifTaken`. */
export function takeLock(
  path: string,
  ifTaken: string,
  { waitMs = 0 } = {},
): () => void {
  const holder = openUnlessLocked(
    path,
    `pragma busy_timeout = ${waitMs}; pragma journal_mode = off; begin exclusive`,
  );
  if (!holder) throw new StartError(ifTaken);
  return () => {
    holder.exec('rollback');
    holder.close();
  };
}

/** Only reads the file, which may belong to another user. */
export function isLocked(path: string): boolean {
  const reader = openUnlessLocked(path, 'pragma schema_version');
  reader?.close();
  return !reader;
}
