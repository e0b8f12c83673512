import { useMemo } from 'react';
import type { MapPin, MapRegion } from '../../../constants/mapPins';
import { smallIfCrowded } from '../../../helpers/map/smallPins';
import type { Clustered } from '../../../hooks/map/useClusters';
import { useIncidentPins } from '../../../hooks/incidents/useIncidentPins';
import { useMarkerPins } from '../../../hooks/markers/useMarkerPins';

/** Up to this many incidents stay out of clusters. With the markers' 120, the map holds under 150 pins. */
const LOOSE_INCIDENTS = 25;
const NONE: MapPin[] = [];

export function usePins(
  region: MapRegion | null,
  selectedId: string | null,
): Clustered {
  const incidents = useIncidentPins();
  const [loose, clustered] =
    incidents.length > LOOSE_INCIDENTS ? [NONE, incidents] : [incidents, NONE];
  const markers = useMarkerPins(region, clustered);
  const zoom = region?.zoom ?? 0;
  const pins = useMemo(
    () =>
      smallIfCrowded([...markers.pins, ...loose], zoom).map((pin) =>
        pin.id === selectedId ? { ...pin, selected: true, small: false } : pin,
      ),
    [markers.pins, loose, zoom, selectedId],
  );
  return { pins, boxOfCluster: markers.boxOfCluster };
}
