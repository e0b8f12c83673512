import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { type Engine, migrate } from './database';
import { readSecret } from './dataFolder';
import { claimFileStore } from './files/claimFileStore';
import { createLog } from './log';
import { createMailer, type Mailer } from './mail';
import { checkSecret, type KeyedHash, keyedHashWith } from './secret';
import type { Settings } from './settings';
import {
  isInstalled,
  openStores,
  refuseOthersFiles,
  type Stores,
} from './stores';

export interface Services extends Stores {
  settings: Settings;
  mail: Mailer;
  log: Logger;
  /** The address that links use. Final once the server listens. */
  publicUrl: string;
  keyedHash: KeyedHash;
}

export async function openServices(
  given: Settings,
  options: { engine?: Engine; log?: Logger } = {},
): Promise<Services> {
  const temporary = given.mode === 'stand-in';
  const settings = temporary
    ? { ...given, DATA_DIR: await mkdtemp(join(tmpdir(), 'stand-in-')) }
    : given;
  const stores = await openStores(settings, options.engine);
  const mail = createMailer(settings);
  const log = options.log ?? createLog(settings.LOG_LEVEL);
  let releaseFileStore: (() => Promise<void>) | undefined;
  const close = async (): Promise<void> => {
    mail.close();
    await releaseFileStore?.();
    await stores.close();
    if (temporary) await rm(settings.DATA_DIR, { recursive: true });
  };
  try {
    releaseFileStore = await claimFileStore(settings, log);
    if (!(await isInstalled(stores))) await refuseOthersFiles(stores);
    await migrate(stores.database);
    const keyedHash = keyedHashWith(await readSecret(settings));
    await checkSecret(stores.database, keyedHash);
    return {
      ...stores,
      settings,
      mail,
      log,
      publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
      keyedHash,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
