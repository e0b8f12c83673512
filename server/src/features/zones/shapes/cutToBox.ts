import {
  type Box,
  boundaryOf,
  boxContains,
  type PolygonRings,
  polygonsOf,
  type Position,
  toPoint,
} from '@hunting/core/geometry';
import { isArea, pathsOf, type ZoneGeometry } from '@hunting/core/zones';
import { bboxClip } from '@turf/bbox-clip';

/**
 * The part of a shape in a box, with its vertices as they are, or null if there is none. An area
 * is closed along the box, where its ring may run back over itself.
 */
export function cutToBox(
  geometry: ZoneGeometry,
  box: Box,
): ZoneGeometry | null {
  if (isArea(geometry)) {
    const cut = bboxClip(
      { type: 'MultiPolygon', coordinates: polygonsOf(geometry) },
      box,
    );
    const parts = (cut.geometry.coordinates as PolygonRings[]).filter(
      (rings) => rings.length > 0,
    );
    return parts.length > 0 ? boundaryOf(parts) : null;
  }
  const paths = pathsOf(geometry);
  if (geometry.type === 'Point' || geometry.type === 'MultiPoint') {
    const points = paths
      .flat()
      .filter((position) => boxContains(box, toPoint(position)));
    if (points.length === paths.length) return geometry;
    return points.length > 0
      ? { type: 'MultiPoint', coordinates: points }
      : null;
  }
  const cut = bboxClip(
    { type: 'MultiLineString', coordinates: paths },
    box,
  ).geometry;
  return (cut.coordinates as Position[]).length > 0
    ? (cut as ZoneGeometry)
    : null;
}
