import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { makeBackup } from '../backup/makeBackup';
import { type Manifest, readManifest } from '../backup/manifest';
import { refuseUnlessEmpty, restoreBackup } from '../backup/restoreBackup';
import { withSource } from '../backup/withSource';
import { readSecret, secretPath } from '../dataFolder';
import { writeDurably } from '../files/writeDurably';
import { checkSecret, keyedHashWith } from '../secret';
import { readSettings } from '../settings';
import { StartError } from '../StartError';
import { openStores } from '../stores';

function printSummary(verb: string, { tables, files }: Manifest): void {
  const rows = Object.values(tables).reduce(
    (sum, table) => sum + table.rows,
    0,
  );
  process.stdout.write(
    `${verb} ${rows} rows, ${Object.keys(files).length} files and the secret.\n`,
  );
}

export async function backup(
  folder: string,
  { demo = false } = {},
): Promise<void> {
  const settings = readSettings(demo ? 'demo' : 'serve', process.env);
  if (existsSync(folder) && readdirSync(folder).length > 0) {
    throw new StartError(
      `${folder} is not empty. Name a new folder for the backup.`,
    );
  }
  const manifest = await withSource(settings, folder, async (stores) => {
    const secret = await readSecret(settings);
    await checkSecret(stores.database, keyedHashWith(secret));
    return makeBackup(stores, secret, folder);
  });
  printSummary('Backed up', manifest);
  if (manifest.missing_files.length > 0) {
    throw new StartError(
      `The backup can be restored, but these files were missing from the store:\n${manifest.missing_files.join('\n')}`,
    );
  }
}

export async function restore(
  folder: string,
  { demo = false } = {},
): Promise<void> {
  const manifest = await readManifest(folder);
  const secretFile = join(folder, 'secret');
  const secret = await readFile(secretFile, 'utf8');
  const settings = readSettings(demo ? 'demo' : 'serve', {
    ...process.env,
    APP_SECRET: process.env.APP_SECRET || secret,
  });
  if (settings.APP_SECRET !== secret) {
    throw new StartError(
      `APP_SECRET: it differs from the backup's. Set it to the text of ${secretFile}.`,
    );
  }
  const stores = await openStores(settings);
  try {
    await refuseUnlessEmpty(stores);
    if (!settings.DATABASE_URL)
      await writeDurably(secretPath(settings), Buffer.from(secret));
    await restoreBackup(stores, folder, manifest);
    printSummary('Restored', manifest);
    if (settings.DATABASE_URL && !process.env.APP_SECRET) {
      process.stdout.write(
        `Start the servers with APP_SECRET set to the text of ${secretFile}.\n`,
      );
    }
  } finally {
    await stores.close();
  }
}
