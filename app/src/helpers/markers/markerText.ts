import type { Point } from '@hunting/core/geometry';
import {
  markerTypes,
  type Marker,
  type MarkerType,
} from '@hunting/core/markers';
import type { IconName } from '../../constants/icons';
import { strings } from '../../i18n';
import { wayTo } from '../map/wayTo';

const typeIcons: Record<MarkerType, IconName> = {
  feeder: 'barley',
  water_point: 'water',
  blind: 'binoculars',
  trail_camera: 'camera',
  track: 'paw',
  other: 'flag',
};

export const markerTypeChoices = markerTypes.map((value) => ({
  value,
  label: strings.markers.types[value],
  icon: typeIcons[value],
}));

/** "Feeder · 240 m north-east", or the type alone with no position. */
export function typeAndDistance(marker: Marker, from: Point | null): string {
  const type = strings.markers.types[marker.type];
  if (!from) return type;
  return `${type} · ${wayTo(marker, from) ?? strings.markers.here}`;
}
