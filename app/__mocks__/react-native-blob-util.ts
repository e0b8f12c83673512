import { createHash } from 'node:crypto';
import { disk } from './device/disk';

/** What iOS leaves out of iCloud's backup. */
export const notBackedUp = new Set<string>();

export default {
  ios: {
    async excludeFromBackupKey(path: string): Promise<void> {
      notBackedUp.add(`file://${path}`);
    },
  },
  fs: {
    /** iOS takes a plain path here, and finds no file at a `file://` address. */
    async hash(path: string, algorithm: string): Promise<string> {
      return createHash(algorithm)
        .update(disk.read(`file://${path}`))
        .digest('hex');
    },
  },
};
