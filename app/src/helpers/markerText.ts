import {
  bearingDegrees,
  compassPoint,
  distanceMetres,
  formatDistance,
  type Point,
} from '@hunting/core/geometry';
import { markerTypes, type Marker } from '@hunting/core/markers';
import { strings } from '../i18n';

export const markerTypeChoices = markerTypes.map((value) => ({
  value,
  label: strings.markers.types[value],
}));

/** "Feeder · 240 m north-east", or the type alone with no position. */
export function typeAndDistance(marker: Marker, from: Point | null): string {
  const type = strings.markers.types[marker.type];
  if (!from) return type;
  const distance = formatDistance(distanceMetres(from, marker));
  const direction =
    strings.map.directions[compassPoint(bearingDegrees(from, marker))];
  return `${type} · ${strings.markers.away(distance, direction)}`;
}
