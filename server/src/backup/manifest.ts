import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { knownMigrations } from '../database/migrate';
import { StartError } from '../StartError';

export const BACKUP_FORMAT = 1;
export const MANIFEST_NAME = 'backup.json';

const versionSchema = z.object({
  format: z.int(),
  migrations: z.array(z.string()),
});

const manifestSchema = versionSchema.extend({
  made_at: z.string(),
  tables: z.record(
    z.string(),
    z.object({ columns: z.array(z.string()), rows: z.int() }),
  ),
  sequences: z.record(z.string(), z.string()),
  /** Named by a record, but gone from the store. */
  missing_files: z.array(z.string()),
  /** SHA-256 by file key. */
  files: z.record(z.string().regex(/^[\w-]+(\/[\w-][\w.-]*)*$/), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export async function readManifest(folder: string): Promise<Manifest> {
  const path = join(folder, MANIFEST_NAME);
  if (!existsSync(path)) {
    throw new StartError(
      `${folder} is not a finished backup: it has no ${MANIFEST_NAME}.`,
    );
  }
  const stored: unknown = JSON.parse(await readFile(path, 'utf8'));
  const { format, migrations } = versionSchema.parse(stored);
  const known = await knownMigrations();
  if (
    format > BACKUP_FORMAT ||
    migrations.some((name) => !known.includes(name))
  ) {
    throw new StartError(
      'This backup was made by a newer version of the server. Install that version to restore it.',
    );
  }
  return manifestSchema.parse(stored);
}
