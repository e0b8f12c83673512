import {
  bearingDegrees,
  compassPoint,
  distanceMetres,
  formatDistance,
  type Point,
} from '@hunting/core/geometry';
import { strings } from '../../i18n';

/** No phone's position is exact enough to give a direction to something nearer. */
const HERE_METRES = 5;

/** "240 m north-east", or null for a place at one's feet. */
export function wayTo(place: Point, from: Point): string | null {
  const metres = distanceMetres(from, place);
  if (metres < HERE_METRES) return null;
  const { away, directions } = strings.map;
  const direction = directions[compassPoint(bearingDegrees(from, place))];
  return away(formatDistance(metres), direction);
}
