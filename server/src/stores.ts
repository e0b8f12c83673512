import { Database, type Engine, openEngine, sql } from './database';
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

/** Whether a server has ever run on this database. */
export async function isInstalled({
  database: { system },
}: Stores): Promise<boolean> {
  const migrated = await system.maybe(
    sql`select where to_regclass('installation') is not null`,
  );
  return Boolean(
    migrated && (await system.maybe(sql`select from installation`)),
  );
}

/** A new database would take another's files for unused ones, and remove them. */
export async function refuseOthersFiles({ files }: Stores): Promise<void> {
  for await (const { key } of files.list()) {
    throw new StartError(
      `DATA_DIR or S3_URL: the database is new, but the file store already holds files, such as ${key}. Check DATABASE_URL, or name an empty folder or bucket prefix.`,
    );
  }
}
