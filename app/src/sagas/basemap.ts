import type { Basemap } from '@hunting/core/basemap';
import {
  call,
  put,
  type SagaGenerator,
  select,
  takeLatest,
} from 'typed-redux-saga';
import { basemapStatus, fetchTilePacks } from '../api/resources/basemap';
import { fetchAgain } from '../api/storage/cache';
import { ApiFailure } from '../api/transport/client';
import { savePreference } from '../api/storage/preferences';
import {
  basemapFolder,
  finishManifest,
  type MappedGround,
  planGroundMap,
  readManifests,
  removeManifest,
  type SavedMap,
  tileFolder,
  unpackInto,
  writeManifest,
} from '../api/resources/basemap/savedMaps';
import { unwantedMapsPreference } from '../constants/mapPreferences';
import { bestEffort } from '../helpers/bestEffort';
import type { AppState, AppThunk } from '../reducers';
import {
  mapDownloadId,
  mapPrepared,
  mapPreparing,
  savedMapsRead,
} from '../reducers/basemap';
import { accountChanged } from '../reducers/device';
import { downloadCancelled, downloadRequested } from '../reducers/downloads';
import { runDownloads } from './downloads';

interface MapJob {
  accountId: string;
  groundId: string;
  version: string;
}

async function readSavedMaps(accountId: string): Promise<SavedMap[]> {
  const manifests = await readManifests(accountId).catch(() => []);
  return manifests.map(({ tiles: _tiles, sizes: _sizes, ...saved }) => saved);
}

function setWanted(
  accountId: string,
  groundId: string,
  isWanted: boolean,
): Promise<void> {
  return bestEffort(
    savePreference(
      unwantedMapsPreference,
      (ids) => [
        ...ids.filter((id) => id !== groundId),
        ...(isWanted ? [] : [groundId]),
      ],
      accountId,
    ),
  );
}

/** Resolves once the download is queued. It asks only for tiles that the device lacks. */
export function saveGroundMap(
  ground: MappedGround,
  basemap: Basemap,
  wifiOnly: boolean,
): AppThunk {
  return async (dispatch, getState) => {
    const { accountId } = getState().device;
    const isPreparing = (): boolean =>
      getState().basemap.preparing.includes(ground.id);
    if (!accountId || isPreparing()) return;
    dispatch(mapPreparing(ground.id));
    try {
      await setWanted(accountId, ground.id, true);
      const { manifest, missing } = await planGroundMap(
        accountId,
        ground,
        basemap,
      );
      const packs = await fetchTilePacks(basemap, missing);
      if (!isPreparing()) return;
      await writeManifest(accountId, manifest);
      const details: MapJob = {
        accountId,
        groundId: ground.id,
        version: basemap.version,
      };
      const files = packs.map((pack) => ({
        ...pack,
        saveAs: `${basemapFolder(accountId)}/packs/${pack.sha256}`,
      }));
      dispatch(
        downloadRequested({
          id: mapDownloadId(ground.id),
          kind: 'basemap',
          files,
          wifiOnly,
          accountId,
          details,
        }),
      );
    } catch (failure) {
      const hasChanged =
        failure instanceof ApiFailure && failure.status === 410;
      if (hasChanged) void bestEffort(fetchAgain(basemapStatus));
      throw failure;
    } finally {
      dispatch(mapPrepared(ground.id));
    }
  };
}

/** Keeps the tiles that have come, unless told to erase them. The map is not saved again unasked. */
export function stopGroundMap(
  groundId: string,
  { erase }: { erase: boolean },
): AppThunk {
  return async (dispatch, getState) => {
    const { accountId } = getState().device;
    if (!accountId) return;
    await setWanted(accountId, groundId, false);
    dispatch(mapPrepared(groundId));
    dispatch(downloadCancelled(mapDownloadId(groundId)));
    for (const manifest of erase ? await readManifests(accountId) : []) {
      if (manifest.groundId === groundId)
        await removeManifest(accountId, manifest);
    }
    dispatch(savedMapsRead(await readSavedMaps(accountId)));
  };
}

function* showSavedMaps(): SagaGenerator<void> {
  const accountId = yield* select(({ device }: AppState) => device.accountId);
  if (accountId)
    yield* put(savedMapsRead(yield* call(readSavedMaps, accountId)));
}

export function* basemapSaga(): SagaGenerator<void> {
  yield* takeLatest(accountChanged, showSavedMaps);
  yield* runDownloads<MapJob>('basemap', {
    fileSaved: ({ saveAs }, { details }) =>
      unpackInto(tileFolder(details.accountId, details.version), saveAs),
    *finished({ details }) {
      yield* call(
        finishManifest,
        details.accountId,
        details.groundId,
        details.version,
      );
      yield* showSavedMaps();
    },
  });
}
