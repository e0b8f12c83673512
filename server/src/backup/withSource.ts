import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { openEngine } from '../database';
import { claimDataFolder } from '../dataFolder';
import type { Settings } from '../settings';
import { StartError } from '../StartError';
import { openStores, type Stores } from '../stores';
import { lockForBackup } from './backupLock';
import { copyEmbedded } from './copyEmbedded';

/** The stores to back up. The embedded database allows one process, so a copy in `folder` stands in for it. */
export async function withSource<T>(
  settings: Settings,
  folder: string,
  work: (stores: Stores) => Promise<T>,
): Promise<T> {
  const run = (stores: Stores): Promise<T> =>
    work(stores).finally(stores.close);
  if (settings.DATABASE_URL) return run(await openStores(settings));

  const original = join(settings.DATA_DIR, 'database');
  if (!existsSync(original)) {
    throw new StartError(
      `DATA_DIR: there is no database in ${settings.DATA_DIR}. Give backup the settings that the server has.`,
    );
  }
  await claimDataFolder(settings);
  const DATA_DIR = join(folder, 'unfinished');
  const unlock = lockForBackup(settings);
  try {
    await copyEmbedded(original, join(DATA_DIR, 'database'));
    const copy = await openEngine({ ...settings, DATA_DIR });
    return await run(await openStores(settings, copy));
  } finally {
    unlock();
    await rm(DATA_DIR, { recursive: true, force: true });
  }
}
