import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeDurably } from './files/writeDurably';
import type { Settings } from './settings';
import { StartError } from './StartError';

export async function readOrCreate(
  path: string,
  content: string,
): Promise<string> {
  if (!existsSync(path)) await writeDurably(path, Buffer.from(content));
  return (await readFile(path, 'utf8')).trim();
}

/** Marks the folder as a demo's or a federation's, and refuses the other kind. */
export async function claimDataFolder(settings: Settings): Promise<void> {
  const wanted = settings.mode === 'serve' ? 'federation' : 'demo';
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const found = await readOrCreate(join(settings.DATA_DIR, 'kind'), wanted);
  if (found !== wanted) {
    throw new StartError(
      `DATA_DIR: ${settings.DATA_DIR} holds a ${found}'s data, and a ${wanted} needs a folder of its own.`,
    );
  }
}

export function secretPath(settings: Settings): string {
  return join(settings.DATA_DIR, 'secret');
}

export async function readSecret(settings: Settings): Promise<string> {
  return (
    settings.APP_SECRET ??
    readOrCreate(secretPath(settings), randomBytes(32).toString('hex'))
  );
}
