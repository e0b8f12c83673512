import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import manifest from '../../../package.json';

/** An empty PGlite takes seconds to make and a moment to load, so the tests share one. */
export const emptyDatabasePath = `node_modules/.cache/pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`;

export default async function prepareDatabase() {
  if (existsSync(emptyDatabasePath)) return;
  const pglite = await PGlite.create();
  const snapshot = await pglite.dumpDataDir('none');
  await pglite.close();
  await mkdir(dirname(emptyDatabasePath), { recursive: true });
  const unfinished = `${emptyDatabasePath}.${process.pid}`;
  await writeFile(unfinished, Buffer.from(await snapshot.arrayBuffer()));
  await rename(unfinished, emptyDatabasePath);
}
