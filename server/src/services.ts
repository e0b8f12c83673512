import { createHmac, createSecretKey } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { Database, type Engine, migrate, openEngine } from './database';
import { claimDataFolder, readSecret } from './dataFolder';
import { type FileStore, openFileStore } from './files';
import { createLog } from './log';
import { createMailer, type Mailer } from './mail';
import type { Settings } from './settings';

export interface Services {
  settings: Settings;
  database: Database;
  files: FileStore;
  mail: Mailer;
  log: Logger;
  /** The address that links use. Final once the server listens. */
  publicUrl: string;
  /** A hex HMAC under the server's secret. `purpose` keeps different uses apart. */
  keyedHash(purpose: string, value: string): string;
  close(): Promise<void>;
}

export interface ServiceOptions {
  engine?: Engine;
  log?: Logger;
}

export async function openServices(
  given: Settings,
  options: ServiceOptions = {},
): Promise<Services> {
  const temporary = given.mode === 'stand-in';
  const settings = temporary
    ? { ...given, DATA_DIR: await mkdtemp(join(tmpdir(), 'stand-in-')) }
    : given;
  if (!(settings.DATABASE_URL && settings.S3_URL)) {
    await claimDataFolder(settings);
  }
  const engine = options.engine ?? (await openEngine(settings));
  const database = new Database(engine, settings.FEDERATION_TIME_ZONE);
  const mail = createMailer(settings);
  const close = async (): Promise<void> => {
    mail.close();
    await engine.close();
    if (temporary) await rm(settings.DATA_DIR, { recursive: true });
  };
  try {
    await migrate(database);
    const secret = createSecretKey(await readSecret(settings), 'utf8');
    return {
      settings,
      database,
      files: await openFileStore(settings),
      mail,
      log: options.log ?? createLog(settings.LOG_LEVEL),
      publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
      keyedHash: (purpose, value) =>
        createHmac('sha256', secret)
          .update(`${purpose}:${value}`)
          .digest('hex'),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
