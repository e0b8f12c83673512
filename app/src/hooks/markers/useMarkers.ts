import { overdueOn, type Marker } from '@hunting/core/markers';
import { useMemo } from 'react';
import { markerList } from '../../api/resources/markers';
import { useFederation } from '../../context';
import { useAppSelector } from '../data/useAppState';
import { useCachedList, type ListStatus } from '../data/useCached';
import {
  useQueueLoaded,
  useWithUnsent,
  type WithUnsent,
} from '../queue/useUnsent';

export type OwnMarker = WithUnsent<Marker>;
export type MarkerSource = ListStatus & { items: OwnMarker[] };

/** The member's markers as they will be once everything unsent has gone. */
export function useMarkers(): MarkerSource {
  const source = useCachedList(markerList);
  const queueLoaded = useQueueLoaded();
  return {
    ...source,
    loading: source.loading || (source.items.length === 0 && !queueLoaded),
    items: useWithUnsent('markers', source.items),
  };
}

export function useMarker(id: string | null | undefined): {
  marker: OwnMarker | undefined;
  source: MarkerSource;
} {
  const source = useMarkers();
  const marker = useMemo(
    () => (id ? source.items.find((each) => each.id === id) : undefined),
    [source.items, id],
  );
  return { marker, source };
}

export function useIsOverdue(): (marker: Marker) => boolean {
  const { today, timeZone } = useFederation();
  return useMemo(() => overdueOn(today, timeZone), [today, timeZone]);
}

export function useOverdueCount(): number {
  const { items } = useMarkers();
  const isOverdue = useIsOverdue();
  return useMemo(() => items.filter(isOverdue).length, [items, isOverdue]);
}

/** Those that the filter chips let through. */
export function useFilteredMarkers(markers: OwnMarker[]): OwnMarker[] {
  const { types, overdueOnly } = useAppSelector((state) => state.markers);
  const isOverdue = useIsOverdue();
  return useMemo(
    () =>
      markers.filter(
        (marker) =>
          (types.length === 0 || types.includes(marker.type)) &&
          (!overdueOnly || isOverdue(marker)),
      ),
    [markers, types, overdueOnly, isOverdue],
  );
}
