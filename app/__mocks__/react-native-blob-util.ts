import { createHash } from 'node:crypto';
import { disk } from './device/disk';

export default {
  fs: {
    /** iOS takes a plain path here, and finds no file at a `file://` address. */
    async hash(path: string, algorithm: string): Promise<string> {
      return createHash(algorithm)
        .update(disk.read(`file://${path}`))
        .digest('hex');
    },
  },
};
