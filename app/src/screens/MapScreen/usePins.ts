import type { Box } from '@hunting/core/geometry';
import { useMemo } from 'react';
import type { MapPin, MapRegion } from '../../constants/mapPins';
import { useIncidentPins } from '../../hooks/useIncidentPins';
import { useMarkerPins } from '../../hooks/useMarkerPins';

export function usePins(
  region: MapRegion | null,
  selectedId: string | null,
): { pins: MapPin[]; boxOfCluster: (id: string) => Box } {
  const markers = useMarkerPins(region);
  const incidents = useIncidentPins();
  const pins = useMemo(
    () => [
      ...markers.pins.map((pin) =>
        pin.id === selectedId ? { ...pin, selected: true } : pin,
      ),
      ...incidents,
    ],
    [markers.pins, incidents, selectedId],
  );
  return { pins, boxOfCluster: markers.boxOfCluster };
}
