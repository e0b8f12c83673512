import { distanceMetres, type Point } from '@hunting/core/geometry';
import { useMemo, useState } from 'react';
import { useLocation } from '../../../hooks/position/useLocation';
import type { OwnMarker } from '../../../hooks/markers/useMarkers';

/** Less than this would shuffle the rows under the member's thumb as the fix wanders. */
const RESORT_METRES = 20;

/** Newest first until there is a position. */
export function useNearestFirst(markers: OwnMarker[]): {
  sorted: OwnMarker[];
  origin: Point | null;
} {
  const { fix } = useLocation();
  const [origin, setOrigin] = useState<Point | null>(null);
  if (fix && (!origin || distanceMetres(origin, fix) > RESORT_METRES)) {
    setOrigin(fix);
  }
  const sorted = useMemo(
    () =>
      markers
        .map((marker) => ({
          marker,
          rank: origin
            ? distanceMetres(origin, marker)
            : -Date.parse(marker.created_at),
        }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ marker }) => marker),
    [markers, origin],
  );
  return { sorted, origin };
}
