import {
  type Boundary,
  boundaryOf,
  boxContains,
  boxOfPositions,
  isInside,
  isInsideRing,
  type Point,
  type PolygonRings,
  polygonsOf,
  type Position,
  type Ring,
} from '@hunting/core/geometry';
import { closeRing, crossesItself, turnOf } from '@hunting/core/grounds';

/** Drops rings of fewer than three corners, and the corners that repeat in the others. */
export function closeRings(polygons: PolygonRings[]): PolygonRings[] {
  return polygons
    .map((rings) => rings.map(closeRing).filter((ring) => ring !== null))
    .filter((rings) => rings.length > 0);
}

/** Of a boundary whose rings have been through `closeRings`. */
export function isSound(boundary: Boundary): boolean {
  const polygons = polygonsOf(boundary);
  return (
    !crossesItself(boundary) &&
    polygons.every(holesLieWithin) &&
    !partLiesInAnother(polygons)
  );
}

/** Rings may touch at a vertex, so the middle of an edge tells better which side a ring is on. */
function probeOf(ring: Ring): Point {
  const [from, to] = ring as [Position, Position];
  return { lon: (from[0] + to[0]) / 2, lat: (from[1] + to[1]) / 2 };
}

function holesLieWithin([outline = [], ...holes]: PolygonRings): boolean {
  return (
    turnOf(outline) !== 0 &&
    holes.every((hole) => isInsideRing(probeOf(hole), outline)) &&
    !partLiesInAnother(holes.map((hole) => [hole]))
  );
}

function partLiesInAnother(polygons: PolygonRings[]): boolean {
  if (polygons.length < 2) return false;
  const parts = polygons.map((rings) => ({
    shape: boundaryOf([rings]),
    box: boxOfPositions(rings[0] as Ring),
    probe: probeOf(rings[0] as Ring),
  }));
  return parts.some((part) =>
    parts.some(
      (other) =>
        other !== part &&
        boxContains(other.box, part.probe) &&
        isInside(part.probe, other.shape),
    ),
  );
}
