import { photoIdOf } from '@hunting/core/photos';
import { bestEffort } from '../../helpers/bestEffort';
import {
  copyIn,
  fileUri,
  removeFile,
  writeFile,
} from '../../helpers/storage/files';
import { newId } from '../../helpers/ids';
import { shrinkPhoto } from '../../helpers/photos/photoPicker';
import {
  accountFolder,
  keptPhotoPath,
  unsentPhotoPath,
} from '../../helpers/storage/storagePaths';
import { ApiFailure, requestBytes } from '../transport/client';
import { currentAccountId } from '../transport/credentials';

// An image is known by its path on the server, and a changed image has a new path.

const RECORD_PHOTO = /^\/(markers|incidents)\/[^/]+\/photos\/[^/]+$/;

export function isRecordPhoto(path: string): boolean {
  return RECORD_PHOTO.test(path);
}

function keptPath(accountId: string, path: string): string {
  return isRecordPhoto(path)
    ? keptPhotoPath(accountId, photoIdOf(path))
    : `${accountFolder(accountId)}/images/${path.replace(/\W/g, '_')}`;
}

/** Where the device keeps these records' photos, if it has them. */
export function keptPhotosOf(
  records: { photo_paths: string[] }[],
  accountId: string,
): string[] {
  return records.flatMap(({ photo_paths }) =>
    photo_paths.map((path) => keptPhotoPath(accountId, photoIdOf(path))),
  );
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
export async function keepImage(
  accountId: string,
  path: string,
): Promise<void> {
  if (await localImageUri(accountId, path)) return;
  const { bytes, headers } = await requestBytes({ path, accountId });
  // A captive portal answers 200 too.
  const isImage = headers['content-type']?.startsWith('image/');
  if (!isImage || accountId !== currentAccountId()) {
    throw new ApiFailure('unreachable');
  }
  await writeFile(keptPath(accountId, path), bytes);
}

export function forgetImage(accountId: string, path: string): Promise<void> {
  return bestEffort(removeFile(keptPath(accountId, path)));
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

/** For photos of a form that was given up. */
export async function discardPhotos(
  accountId: string,
  photoIds: readonly string[],
): Promise<void> {
  for (const id of photoIds) {
    await bestEffort(removeFile(unsentPhotoPath(accountId, id)));
  }
}
