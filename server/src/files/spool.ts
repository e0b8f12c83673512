import { randomUUID } from 'node:crypto';
import { readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PREFIX = 'hunting-federation-upload-';
const LONGEST_UPLOAD_MS = 60 * 60 * 1000;

export function newSpoolPath(): string {
  return join(tmpdir(), PREFIX + randomUUID());
}

/** A killed server leaves its uploads behind, and they may be private photos. */
export async function removeAbandonedSpools(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) =>
    name.startsWith(PREFIX),
  );
  for (const path of names.map((name) => join(tmpdir(), name))) {
    const found = await stat(path).catch(() => undefined);
    if (found && found.mtimeMs < Date.now() - LONGEST_UPLOAD_MS) {
      await rm(path, { force: true });
    }
  }
}
