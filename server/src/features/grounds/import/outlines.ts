import type { PolygonRings, Position } from '@hunting/core/geometry';
import type { Geometry } from 'geojson';

/** Coordinates are kept to 1e-7 of a degree, about a centimetre. */
export const STEPS_PER_DEGREE = 1e7;

/** A feature's shapes by kind. */
export interface Outlines {
  polygons: PolygonRings[];
  lines: Position[][];
  points: Position[];
}

export function roundInPlace(polygons: PolygonRings[]): void {
  for (const ring of polygons.flat())
    for (const position of ring) {
      position[0] =
        Math.round(position[0] * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
      position[1] =
        Math.round(position[1] * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
    }
}

export function outlinesOf(
  geometry: Geometry | null,
  found: Outlines = { polygons: [], lines: [], points: [] },
): Outlines {
  switch (geometry?.type) {
    case 'GeometryCollection':
      for (const part of geometry.geometries) outlinesOf(part, found);
      break;
    case 'Polygon':
      found.polygons.push(geometry.coordinates as PolygonRings);
      break;
    case 'MultiPolygon':
      for (const rings of geometry.coordinates) {
        found.polygons.push(rings as PolygonRings);
      }
      break;
    case 'LineString':
      found.lines.push(geometry.coordinates as Position[]);
      break;
    case 'MultiLineString':
      for (const line of geometry.coordinates)
        found.lines.push(line as Position[]);
      break;
    case 'Point':
      found.points.push(geometry.coordinates as Position);
      break;
    case 'MultiPoint':
      for (const point of geometry.coordinates)
        found.points.push(point as Position);
  }
  return found;
}
