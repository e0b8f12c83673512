import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { createGunzip, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { pipedThrough } from '../../src/files/pipedThrough';

test.each([10, 40, 2_000])(
  'a reader that comes late to a gzip cut at %i bytes gets its error',
  async (length) => {
    const cut = gzipSync(randomBytes(4_000)).subarray(0, length);
    const unzipped = pipedThrough(Readable.from([cut]), createGunzip());
    await new Promise((closed) => unzipped.once('close', closed));
    await expect(text(unzipped)).rejects.toThrow('unexpected end of file');
  },
);
