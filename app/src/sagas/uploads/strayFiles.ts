import { readAllDrafts } from '../../api/storage/drafts';
import { listFiles, removeFile } from '../../helpers/storage/files';
import {
  readValue,
  removeValues,
  writeValue,
} from '../../helpers/storage/keyValues';
import {
  unsentFolder,
  unsentPhotoFolder,
} from '../../helpers/storage/storagePaths';
import { queueFolder, readRows } from './pendingUploads';

/** A file is written before whatever names it, and another tab may be between the two. */
const GRACE_MS = 24 * 60 * 60_000;

/** When each file was first found with nothing naming it. */
type Strays = Record<string, number>;

/**
 * Erases the photos and payloads that a kill left with no queue row and no draft, once
 * two starts a day apart have found them so. Rejects, erasing nothing, if a read fails.
 */
export async function sweepStrayFiles(accountId: string): Promise<void> {
  const key = `${unsentFolder(accountId)}/strays`;
  const before = await readValue<Strays>(key);
  // Drafts first: a photo passes from a draft to the queue, and never back.
  const named = JSON.stringify([
    await readAllDrafts(accountId),
    await readRows(accountId),
  ]);
  const strays: Strays = {};
  for (const folder of [unsentPhotoFolder(accountId), queueFolder(accountId)]) {
    for (const { name } of await listFiles(folder)) {
      const [id = name] = name.split('.');
      if (named.includes(id)) continue;
      const path = `${folder}/${name}`;
      const since = before?.[path] ?? Date.now();
      if (Date.now() - since >= GRACE_MS) await removeFile(path);
      else strays[path] = since;
    }
  }
  if (Object.keys(strays).length > 0) await writeValue(key, strays);
  else if (before) await removeValues([key]);
}
