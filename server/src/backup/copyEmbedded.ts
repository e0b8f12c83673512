import { createWriteStream } from 'node:fs';
import { mkdir, open, readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MEGABYTE } from '@hunting/core/limits';
import { StartError } from '../StartError';

const CONTROL_FILE = 'global/pg_control';
const LOG_FOLDER = 'pg_wal';
const TRIES = 3;

/** A file that the server removes meanwhile is one that the log also removes. */
function unlessRemoved(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function copyFolder(from: string, to: string): Promise<void> {
  await mkdir(to, { recursive: true, mode: 0o700 });
  for (const entry of await readdir(from, { withFileTypes: true })) {
    if (entry.name === LOG_FOLDER) continue;
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) {
      await copyFolder(source, target);
      continue;
    }
    // A stream, because `copyFile` counts on a size that a vacuum may reduce.
    const file = await open(source).catch(unlessRemoved);
    if (!file) continue;
    await pipeline(
      file.createReadStream({ highWaterMark: MEGABYTE }),
      createWriteStream(target),
    );
  }
}

/**
 * Copies the embedded database while a server may be writing to it, as PostgreSQL's own base backup
 * does: the tables first, then the log. Opening the copy replays the log from the last checkpoint,
 * which repairs every page that changed meanwhile. A new checkpoint may discard that log, and shows
 * as a changed control file.
 */
export async function copyEmbedded(from: string, to: string): Promise<void> {
  for (let attempt = 0; attempt < TRIES; attempt += 1) {
    const control = await readFile(join(from, CONTROL_FILE));
    await copyFolder(from, to);
    await copyFolder(join(from, LOG_FOLDER), join(to, LOG_FOLDER));
    if (control.equals(await readFile(join(from, CONTROL_FILE)))) return;
    await rm(to, { recursive: true });
  }
  throw new StartError(
    'The server kept restarting while its database was copied. Nothing was backed up.',
  );
}
