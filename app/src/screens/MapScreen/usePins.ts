import { useMemo } from 'react';
import type { MapRegion } from '../../constants/mapPins';
import type { Clustered } from '../../hooks/useClusters';
import { useIncidentPins } from '../../hooks/useIncidentPins';
import { useMarkerPins } from '../../hooks/useMarkerPins';

export function usePins(
  region: MapRegion | null,
  selectedId: string | null,
): Clustered {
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
