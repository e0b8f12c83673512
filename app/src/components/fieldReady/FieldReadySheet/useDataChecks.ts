import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  checkStoredMarkers,
  storeMarkers,
} from '../../../api/resources/markers/copies';
import { useSession } from '../../../context';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useGroundMap } from '../../../hooks/basemap/useGroundMap';
import { useGroundReadiness } from '../../../hooks/grounds/useGroundReadiness';
import { useCachedList } from '../../../hooks/data/useCached';
import { useSeasonOrdersReadiness } from '../../../hooks/documents/useSeasonOrdersReadiness';
import { markerList } from '../../../api/resources/markers';
import { strings } from '../../../i18n';
import { CHECKING, type Finding } from './readiness';

// What must be on the phone. Each is judged from its files.

const { fieldReady } = strings;

export function useGroundChecks(onChooseGround: () => void): {
  boundary: Finding;
  map: Finding;
} {
  const { ground } = useChosenGround();
  const { status, fix } = useGroundReadiness();
  const map = useGroundMap(ground);

  function boundaryFinding(): Finding {
    const text = fieldReady.boundary;
    if (status === 'checking') return CHECKING;
    const action = { label: strings.map.chooseGround, onPress: onChooseGround };
    if (status === 'current' && ground?.archived)
      return { state: 'lacking', detail: text.archived(ground.name), action };
    if (status === 'current')
      return ground
        ? { state: 'ready', detail: text.current(ground.name) }
        : CHECKING;
    return status === 'none'
      ? {
          state: 'lacking',
          detail: text.none,
          action,
        }
      : { state: 'lacking', detail: text[status], fix };
  }

  function mapFinding(): Finding {
    const text = fieldReady.map;
    if (map.status === 'checking' || status === 'checking') return CHECKING;
    if (map.status === 'saved') return { state: 'ready', detail: text.saved };
    if (map.status === 'saving')
      return { state: 'working', detail: text.saving, progress: map.progress };
    if (map.status === 'unavailable') {
      const obstacle =
        map.basemap === null ? 'no_basemap' : (map.obstacle ?? 'no_basemap');
      return {
        state: obstacle === 'no_ground' ? 'lacking' : 'irrelevant',
        detail: text.obstacles[obstacle],
      };
    }
    // The boundary decides which tiles are needed, so it goes first.
    return {
      state: 'lacking',
      detail: text[map.status],
      fix: status === 'current' ? () => map.save() : undefined,
    };
  }

  return { boundary: boundaryFinding(), map: mapFinding() };
}

export function useMarkersCheck(): Finding {
  const text = fieldReady.markers;
  const accountId = useSession().accountId ?? '';
  const { items, loading, fetchedAt } = useCachedList(markerList);
  const [progress, setProgress] = useState<number>();
  const photoCount = items.reduce(
    (sum, { photo_paths }) => sum + photo_paths.length,
    0,
  );
  const { data, isFetching, refetch } = useQuery({
    queryKey: [
      'device',
      accountId,
      'marker-check',
      fetchedAt,
      items.length,
      photoCount,
    ],
    queryFn: () => checkStoredMarkers(accountId),
    enabled: !loading,
    gcTime: 0,
  });

  async function fix(): Promise<void> {
    try {
      await storeMarkers(accountId, setProgress);
    } finally {
      await refetch();
      setProgress(undefined);
    }
  }

  if (progress !== undefined)
    return { state: 'working', detail: text.saving, progress };
  if (!data || isFetching) return CHECKING;
  const { saved, markers, photos, missingPhotos } = data;
  if (!saved) return { state: 'lacking', detail: text.unsaved, fix };
  if (missingPhotos.length > 0)
    return {
      state: 'lacking',
      detail: text.photosMissing(missingPhotos.length),
      fix,
    };
  return {
    state: 'ready',
    detail: markers === 0 ? text.none : text.ready(markers, photos),
  };
}

export function useOrdersCheck(): Finding {
  const text = fieldReady.orders;
  const { status, total, missing, fix } = useSeasonOrdersReadiness();
  if (status === 'checking') return CHECKING;
  if (status === 'saving')
    return {
      state: 'working',
      detail: text.saving,
      progress: 1 - missing / total,
    };
  if (status === 'ready')
    return {
      state: 'ready',
      detail: total === 0 ? text.none : text.ready(total),
    };
  return {
    state: 'lacking',
    detail: status === 'unknown' ? text.unknown : text.missing(missing, total),
    fix,
  };
}
