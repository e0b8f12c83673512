import { useMemo } from 'react';
import {
  markerSymbol,
  type MapPin,
  type MapRegion,
  type PinBadge,
} from '../../constants/mapPins';
import { strings } from '../../i18n';
import { useClusters, type Clustered } from '../map/useClusters';
import {
  useFilteredMarkers,
  useIsOverdue,
  useMarkers,
  type OwnMarker,
} from './useMarkers';

const NO_PINS: MapPin[] = [];

/** An unchanged marker keeps its pin, and so is not drawn again. */
const drawn = new WeakMap<OwnMarker, MapPin>();

function badgeOf(marker: OwnMarker, overdue: boolean): PinBadge | undefined {
  if (marker.unsent) return 'unsent';
  return overdue ? 'overdue' : undefined;
}

function pinOf(marker: OwnMarker, overdue: boolean): MapPin {
  const before = drawn.get(marker);
  if (before?.overdue === overdue) return before;
  const badge = badgeOf(marker, overdue);
  const { id, lat, lon, type, name } = marker;
  const { types, unsent, upkeep } = strings.markers;
  const state = badge
    ? `, ${badge === 'unsent' ? unsent : upkeep.overdue}`
    : '';
  const label = `${types[type]}: ${name}${state}`;
  const pin = {
    id,
    lat,
    lon,
    badge,
    overdue,
    label,
    symbol: markerSymbol(type),
  };
  drawn.set(marker, pin);
  return pin;
}

/** The filtered markers in view, clustered together with `others`. A marker's pin has the marker's id. */
export function useMarkerPins(
  region: MapRegion | null,
  others: MapPin[] = NO_PINS,
): Clustered {
  const markers = useFilteredMarkers(useMarkers().items);
  const isOverdue = useIsOverdue();
  const pins = useMemo(
    () => markers.map((marker) => pinOf(marker, isOverdue(marker))),
    [markers, isOverdue],
  );
  const all = useMemo(() => [...pins, ...others], [pins, others]);
  return useClusters(all, region, strings.markers.cluster);
}
