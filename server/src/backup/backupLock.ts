import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { isLocked, takeLock } from '../fileLock';
import type { Settings } from '../settings';

// A backup of the embedded database is another process with no connection to it, so its lock is a file.
function lockPath({ DATA_DIR }: Settings): string {
  return join(DATA_DIR, 'backup.lock');
}

export function lockForBackup(settings: Settings): () => void {
  // The wait outlasts the server's look at the lock.
  return takeLock(
    lockPath(settings),
    `Another backup of ${settings.DATA_DIR} is running. Wait for it to finish.`,
    { waitMs: 2000 },
  );
}

export function isBackupRunning(settings: Settings): boolean {
  return existsSync(lockPath(settings)) && isLocked(lockPath(settings));
}
