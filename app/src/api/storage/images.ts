import { photoIdOf } from '@hunting/core/photos';
import { bestEffort } from '../../helpers/bestEffort';
import {
  copyIn,
  fileSize,
  fileUri,
  listFiles,
  moveFile,
  removeFile,
  writeFile,
} from '../../helpers/storage/files';
import { readValuesUnder } from '../../helpers/storage/keyValues';
import { newId } from '../../helpers/ids';
import { inTurn } from '../../helpers/inTurn';
import { shrinkPhoto } from '../../helpers/photos/photoPicker';
import {
  accountFolder,
  keptPhotoPath,
  unsentFolder,
  unsentPhotoPath,
} from '../../helpers/storage/storagePaths';
import { isRefusal } from '../transport/failure';
import { fetchFile } from '../transport/fetchFile';
import { writeInTurn } from './cache/localCache';

// An image is known by its path on the server, and a changed image has a new path.

const RECORD_PHOTO = /^\/(markers|incidents)\/[^/]+\/photos\/[^/]+$/;

export function isRecordPhoto(path: string): boolean {
  return RECORD_PHOTO.test(path);
}

function keptPath(accountId: string, path: string): string {
  const name = photoIdOf(path);
  if (isRecordPhoto(path)) return keptPhotoPath(accountId, name);
  return path.startsWith('/sponsors/')
    ? `${accountFolder(accountId)}/logos/${name}.png`
    : `${accountFolder(accountId)}/images/${path.replace(/\W/g, '_')}`;
}

type WithPhotos = { id: string; photo_paths: string[] };

/**
 * Erases the copies of the photos that the records have lost. Those of a deleted record that a
 * draft or a queued write still names become unsent again, so that it can be kept as a new one.
 */
export async function releasePhotos(
  before: WithPhotos[],
  after: WithPhotos[],
  accountId: string,
): Promise<void> {
  const left = new Map(after.map(({ id, photo_paths }) => [id, photo_paths]));
  let unsentWork: string | undefined;
  for (const { id, photo_paths } of before) {
    for (const path of photo_paths) {
      if (left.get(id)?.includes(path)) continue;
      const kept = keptPhotoPath(accountId, photoIdOf(path));
      if ((await fileSize(kept)) === null) continue;
      unsentWork ??= JSON.stringify(
        await readValuesUnder(unsentFolder(accountId)),
      );
      await (!left.has(id) && unsentWork.includes(id)
        ? moveFile(kept, unsentPhotoPath(accountId, photoIdOf(path)))
        : removeFile(kept));
    }
  }
}

/** The device's own copy, sent or not. */
export async function localImageUri(
  accountId: string,
  path: string,
): Promise<string | null> {
  // In the order in which the queue moves a photo, so that it cannot slip between the two looks.
  const unsent = isRecordPhoto(path)
    ? await fileUri(unsentPhotoPath(accountId, photoIdOf(path)))
    : null;
  return unsent ?? fileUri(keptPath(accountId, path));
}

/** Saves an image for offline use, unless it is there already. */
export function keepImage(accountId: string, path: string): Promise<void> {
  const file = keptPath(accountId, path);
  return inTurn(file, async () => {
    if (await localImageUri(accountId, path)) return;
    const bytes = await fetchFile({ path, accountId }, 'image/');
    await writeInTurn(accountId, () => writeFile(file, bytes));
  });
}

/** One at a time. An image that the server has lost does not cost the rest. */
export async function keepImages(
  accountId: string,
  paths: string[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  for (const [done, path] of paths.entries()) {
    onProgress?.(done / paths.length);
    await keepImage(accountId, path).catch((failure: unknown) => {
      if (!isRefusal(failure)) throw failure;
    });
  }
}

/** Of the logos and news images. A record's photos go with its row: see `releasePhotos`. */
export async function eraseImagesExcept(
  accountId: string,
  paths: string[],
): Promise<void> {
  const named = new Set(paths.map((path) => keptPath(accountId, path)));
  for (const kind of ['logos', 'images']) {
    const folder = `${accountFolder(accountId)}/${kind}`;
    for (const { name } of await listFiles(folder)) {
      if (!named.has(`${folder}/${name}`))
        await removeFile(`${folder}/${name}`);
    }
  }
}

/** Shrinks a picked photo into the document folder, which the system never empties. Gives its id. */
export async function attachPhoto(
  accountId: string,
  uri: string,
): Promise<string> {
  const id = newId();
  await copyIn(await shrinkPhoto(uri), unsentPhotoPath(accountId, id));
  return id;
}

/** Makes an unsent photo the phone's copy of the server's, which a sign-out erases. */
export function keepSentPhoto(accountId: string, id: string): Promise<void> {
  return writeInTurn(accountId, () =>
    moveFile(unsentPhotoPath(accountId, id), keptPhotoPath(accountId, id)),
  );
}

/** For photos of a form that was given up. */
export async function discardPhotos(
  accountId: string,
  photoIds: readonly string[],
): Promise<void> {
  for (const id of photoIds) {
    await bestEffort(removeFile(unsentPhotoPath(accountId, id)));
  }
}
