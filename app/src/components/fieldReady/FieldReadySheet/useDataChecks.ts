import { isWhollyOnBasemap } from '@hunting/core/basemap';
import { photoPathsOf } from '@hunting/core/photos';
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
import { useMarkers } from '../../../hooks/markers/useMarkers';
import { useSeasonOrdersReadiness } from '../../../hooks/documents/useSeasonOrdersReadiness';
import { strings } from '../../../i18n';
import type { HoldUp } from '../../../reducers/downloads';
import { CHECKING, onceKnown, type Finding } from './readiness';

// What must be on the phone. Each is judged from its files.

const { fieldReady } = strings;

function reasonOf(holdUp: HoldUp): string {
  return { ...strings.downloads.problems, ...fieldReady.holdUps }[holdUp];
}

export function useGroundChecks(onChooseGround: () => void): {
  boundary: Finding;
  map: Finding;
} {
  const { ground } = useChosenGround();
  const { status, freshness, fix } = useGroundReadiness();
  const map = useGroundMap(ground);

  function boundaryFinding(): Finding {
    const text = fieldReady.boundary;
    const action = { label: strings.map.chooseGround, onPress: onChooseGround };
    if (status === 'none' || status === 'deleted')
      return { state: 'lacking', detail: text[status], action };
    if (status === 'missing' || status === 'outdated')
      return { state: 'lacking', detail: text[status], fix };
    if (status === 'checking' || !ground) return CHECKING;
    if (ground.archived)
      return { state: 'lacking', detail: text.archived(ground.name), action };
    return onceKnown(freshness, {
      state: 'ready',
      detail: text.current(ground.name),
    });
  }

  function mapFinding(): Finding {
    const text = fieldReady.map;
    const { basemap, obstacle, holdUp, progress } = map;
    const known = (state: Finding['state'], detail: string): Finding =>
      onceKnown(map.freshness, { state, detail });
    const lacking = (detail: string): Finding => ({
      state: 'lacking',
      detail,
      // The boundary decides which tiles are needed, so it goes first.
      fix: status === 'current' ? () => map.save() : undefined,
    });
    if (map.status === 'checking' || status === 'checking') return CHECKING;
    if (basemap === null) return known('irrelevant', text.obstacles.no_basemap);
    if (!ground) return lacking(text.obstacles.no_ground);
    if (map.status === 'unavailable')
      return known('unavailable', text.obstacles[obstacle ?? 'no_basemap']);
    if (map.status === 'saved')
      return basemap && isWhollyOnBasemap(ground.boundary, basemap)
        ? known('ready', text.saved)
        : known('unavailable', text.partlyOffTheMap);
    if (holdUp) return lacking(reasonOf(holdUp));
    if (map.status === 'saving')
      return { state: 'working', detail: text.saving, progress };
    return lacking(text[map.status]);
  }

  return { boundary: boundaryFinding(), map: mapFinding() };
}

export function useMarkersCheck(): Finding {
  const text = fieldReady.markers;
  const accountId = useSession().accountId ?? '';
  const { items, loading, changedAt, freshness } = useMarkers();
  const [progress, setProgress] = useState<number>();
  const photoCount = items.reduce(
    (sum, marker) => sum + photoPathsOf('markers', marker).length,
    0,
  );
  const { data, isFetching, refetch } = useQuery({
    queryKey: [
      'device',
      accountId,
      'marker-check',
      changedAt,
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
  if (loading || !data || isFetching) return CHECKING;
  const { saved, missingPhotos } = data;
  if (!saved) return { state: 'lacking', detail: text.unsaved, fix };
  if (missingPhotos.length > 0)
    return {
      state: 'lacking',
      detail: text.photosMissing(missingPhotos.length),
      fix,
    };
  return onceKnown(freshness, {
    state: 'ready',
    detail:
      items.length === 0 ? text.none : text.ready(items.length, photoCount),
  });
}

export function useOrdersCheck(): Finding {
  const text = fieldReady.orders;
  const { status, total, missing, holdUp, freshness, fix } =
    useSeasonOrdersReadiness();
  if (status === 'checking') return CHECKING;
  if (status === 'saving')
    return {
      state: 'working',
      detail: text.saving,
      progress: 1 - missing / total,
    };
  if (status === 'ready')
    return onceKnown(freshness, {
      state: 'ready',
      detail: total === 0 ? text.none : text.ready(total),
    });
  const lack =
    status === 'unknown' ? text.unknown : text.missing(missing, total);
  return {
    state: 'lacking',
    detail: holdUp ? `${lack}. ${reasonOf(holdUp)}` : lack,
    fix,
  };
}
