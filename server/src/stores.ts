import { Database, type Engine, openEngine } from './database';
import { claimDataFolder } from './dataFolder';
import { type FileStore, openFileStore } from './files';
import type { Settings } from './settings';
import { StartError } from './StartError';

export interface Stores {
  database: Database;
  files: FileStore;
  close(): Promise<void>;
}

/** The database and the files as they are: nothing is migrated yet. */
export async function openStores(
  settings: Settings,
  given?: Engine,
): Promise<Stores> {
  if (!(settings.DATABASE_URL && settings.S3_URL))
    await claimDataFolder(settings);
  const files = await openFileStore(settings);
  const engine = given ?? (await openEngine(settings));
  const database = new Database(engine, settings.FEDERATION_TIME_ZONE);
  await database.system.batch([]).catch(async (error: Error) => {
    await engine.close();
    const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
    throw new StartError(
      `DATABASE_URL: could not connect (${message || code}).`,
    );
  });
  return { database, files, close: engine.close };
}
