import { strings } from '../../../i18n';
import { isStoredWhole, readCached, storeShown } from '../../storage/cache';
import { refreshChanges } from '../../storage/changes';
import { ApiFailure } from '../../transport/client';
import { keepImages, localImageUri } from '../../storage/images';
import { markerList } from '.';

export interface StoredMarkers {
  /** What the next start would read is what the app shows now. */
  saved: boolean;
  missingPhotos: string[];
}

/** Reads the stored table and looks for each photo's file. */
export async function checkStoredMarkers(
  accountId: string,
): Promise<StoredMarkers> {
  const shown = (await readCached(markerList, accountId).catch(() => [])) ?? [];
  const saved = await isStoredWhole(markerList, accountId).catch(() => false);
  const paths = shown.flatMap((marker) => marker.photo_paths);
  const missingPhotos = [];
  for (const path of paths) {
    if (!(await localImageUri(accountId, path))) missingPhotos.push(path);
  }
  return { saved, missingPhotos };
}

/** Rejects with a message fit to show. What was saved before the failure stays. */
export async function storeMarkers(
  accountId: string,
  onProgress: (fraction: number) => void,
): Promise<void> {
  try {
    await refreshChanges();
    const { saved, missingPhotos } = await checkStoredMarkers(accountId);
    // An unchanged refresh writes nothing, even when the file has gone.
    if (!saved) await storeShown(markerList, accountId);
    await keepImages(accountId, missingPhotos, onProgress);
  } catch (cause) {
    if (cause instanceof ApiFailure) throw cause;
    throw new Error(strings.fieldReady.markers.phoneFull, { cause });
  }
}
