import { type Boundary, type Point, toPosition } from '@hunting/core/geometry';
import { isArea, pathsOf, type Zone } from '@hunting/core/zones';
import {
  booleanPointInPolygon,
  distance,
  lineString,
  pointToLineDistance,
} from '@turf/turf';

type Method = 'geodesic' | 'planar';

/** To a shape's nearest edge, and negative inside an area. */
export function turfMetres(
  point: Point,
  geometry: Zone['geometry'],
  method: Method,
) {
  const from = toPosition(point);
  const metres = Math.min(
    ...pathsOf(geometry).map((path) =>
      path.length === 1
        ? distance(from, path[0], { units: 'meters' })
        : pointToLineDistance(from, lineString(path), {
            units: 'meters',
            method,
          }),
    ),
  );
  return isArea(geometry) && booleanPointInPolygon(from, geometry)
    ? -metres
    : metres;
}

/** The verdict for a place by Turf alone, with the distance to every zone that it is given. */
export function turfVerdict<Ground extends { boundary: Boundary }>(
  point: Point,
  boundary: Boundary,
  neighbours: Ground[],
  zones: Zone[],
  method: Method = 'geodesic',
) {
  const metres = turfMetres(point, boundary, method);
  return {
    metres,
    neighbour:
      metres > 0
        ? neighbours.find((other) =>
            booleanPointInPolygon(toPosition(point), other.boundary),
          )
        : undefined,
    zones: zones.map((zone) => ({
      zone,
      metres: turfMetres(point, zone.geometry, method) - (zone.buffer_m ?? 0),
    })),
  };
}
