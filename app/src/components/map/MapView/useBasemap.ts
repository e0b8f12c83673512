import {
  type Basemap,
  deepestOverviewZoom,
  deepestSavedZoom,
  tileName,
} from '@hunting/core/basemap';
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
import { useOverview } from './useOverview';

/** Why there is no map in view, or only a coarse one. */
export type BasemapGap =
  'not_installed' | 'loading' | 'unreachable' | 'outside' | 'overview';

/** Enlarged by more levels than this, the overview is a blur. */
const SHARP_LEVELS = 1;

function newestOf(maps: SavedMap[]): Basemap | undefined {
  return [...maps].sort((a, b) => (b.savedAt ?? 0) - (a.savedAt ?? 0))[0]
    ?.basemap;
}

/** The member's choice of basemap, as far as this platform and the saved tiles allow it. */
export function useBasemap(
  region: MapRegion | null,
  tilesByView: boolean,
): Pick<CanvasProps, 'platformMap' | 'tiles'> & {
  gap: BasemapGap | undefined;
} {
  const { accountId } = useSession();
  const [choice] = usePreference(basemapPreference);
  const saved = useAppSelector(({ basemap }) => basemap.saved);
  const revision = useAppSelector(({ basemap }) => basemap.revision);
  const isConnected = useAppSelector(({ device }) => device.connected);
  const status = useSetting(basemapStatus, Platform.OS === 'web');
  const installed = status.record?.basemap;
  const served = tilesByView ? installed : undefined;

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
  // A ground that is saved whole has brought the overview with it.
  const hasOverview = saved.some(({ savedAt }) => savedAt !== null);
  const { overview, isLoading } = useOverview(
    tilesByView || hasOverview ? undefined : installed,
  );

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
    const basemap = onDevice ?? overview?.basemap;
    if (!basemap || !accountId) return null;
    const folder = tileFolder(accountId, basemap.version);
    return {
      key: `${basemap.version}-${revision}`,
      basemap,
      maxZoom: deepestSavedZoom(basemap),
      folder,
      read: async (tile) =>
        overview?.images.get(tileName(tile)) ??
        (onDevice ? readTile(folder, tile) : null),
    };
  }, [served, onDevice, overview, accountId, revision]);

  function gap(): BasemapGap | undefined {
    if (!tiles) {
      if (platformMap) return isConnected || chosen ? undefined : 'unreachable';
      if (installed === null) return 'not_installed';
      return status.loading || isLoading ? 'loading' : 'unreachable';
    }
    if (!region) return undefined;
    if (!boxesOverlap(tiles.basemap.bounds, region.box)) return 'outside';
    const isCoarse =
      !served &&
      inView.length === 0 &&
      region.zoom > deepestOverviewZoom(tiles.basemap) + SHARP_LEVELS;
    return isCoarse ? 'overview' : undefined;
  }

  return { platformMap, tiles, gap: gap() };
}
