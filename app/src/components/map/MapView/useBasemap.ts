import { type Basemap, deepestSavedZoom } from '@hunting/core/basemap';
import { boxesOverlap } from '@hunting/core/geometry';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { basemapStatus, fetchTile } from '../../../api/resources/basemap';
import {
  readTile,
  type SavedMap,
  tileFolder,
} from '../../../api/resources/basemap/savedMaps';
import type { MapRegion } from '../../../constants/mapPins';
import {
  basemapPreference,
  platformBasemaps,
} from '../../../constants/mapPreferences';
import { useSession } from '../../../context';
import { useAppSelector } from '../../../hooks/data/useAppState';
import { useSetting } from '../../../hooks/data/useFetched';
import { usePreference } from '../../../hooks/data/usePreference';
import type { CanvasProps, TileLayer } from './types';

function newestOf(maps: SavedMap[]): Basemap | undefined {
  return [...maps].sort((a, b) => (b.savedAt ?? 0) - (a.savedAt ?? 0))[0]
    ?.basemap;
}

/** The member's choice of basemap, as far as this platform and the saved tiles allow it. */
export function useBasemap(
  region: MapRegion | null,
  tilesByView: boolean,
): Pick<CanvasProps, 'platformMap' | 'tiles'> {
  const { accountId } = useSession();
  const [choice] = usePreference(basemapPreference);
  const saved = useAppSelector(({ basemap }) => basemap.saved);
  const revision = useAppSelector(({ basemap }) => basemap.revision);
  const isConnected = useAppSelector(({ device }) => device.connected);
  const served = useSetting(basemapStatus, tilesByView && Platform.OS === 'web')
    .record?.basemap;

  const offered = platformBasemaps();
  const chosen = offered.find((name) => name === choice);
  const platformMap = chosen ?? offered[0];
  const inView = saved.filter(
    ({ box }) => region && boxesOverlap(box, region.box),
  );
  // Far from every saved ground only the overview is left, so the platform's map does better.
  const usable =
    inView.length === 0 && !(platformMap && isConnected) ? saved : inView;
  const onDevice = chosen ? undefined : newestOf(usable);

  const tiles = useMemo((): TileLayer | null => {
    if (served) {
      return {
        key: served.version,
        basemap: served,
        maxZoom: served.max_zoom,
        folder: '',
        read: (tile) => fetchTile(served, tile),
      };
    }
    if (!onDevice || !accountId) return null;
    const folder = tileFolder(accountId, onDevice.version);
    return {
      key: `${onDevice.version}-${revision}`,
      basemap: onDevice,
      maxZoom: deepestSavedZoom(onDevice),
      folder,
      read: (tile) => readTile(folder, tile),
    };
  }, [served, onDevice, accountId, revision]);

  return { platformMap, tiles };
}
