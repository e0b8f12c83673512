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
import {
  Clipper,
  ClipType,
  FillRule,
  type Path64,
  type PolyPath64,
  PolyTree64,
} from 'clipper2-ts';

/** Coordinates are kept to 1e-7 of a degree, about a centimetre. */
export const STEPS_PER_DEGREE = 1e7;

export interface SoundBoundary {
  boundary: Boundary;
  repaired: boolean;
}

/**
 * Closes rings and mends crossings, stray holes and overlapping parts. A sound shape keeps its
 * vertices and their order. Null when nothing with an area is left.
 */
export function makeSound(polygons: PolygonRings[]): SoundBoundary | null {
  let lostRing = false;
  const closed = polygons
    .map((rings) =>
      rings.flatMap((corners) => {
        const ring = closeRing(corners);
        lostRing ||= !ring;
        return ring ? [ring] : [];
      }),
    )
    .filter((rings) => rings.length > 0);
  if (closed.length === 0) return null;
  const boundary = boundaryOf(closed);
  if (isSound(boundary)) return { boundary, repaired: lostRing };
  const mended = unite(closed);
  return mended && { boundary: mended, repaired: true };
}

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

/** One shape covering all the parts, with the edges between them dissolved. */
export function unite(polygons: PolygonRings[]): Boundary | null {
  // Clipper works in whole numbers, and fastest in small ones.
  const [originX, originY] = (polygons[0]?.[0]?.[0] ?? [0, 0]).map((degrees) =>
    Math.round(degrees * STEPS_PER_DEGREE),
  ) as Position;
  const toPath = (ring: Ring): Path64 =>
    ring.slice(1).map(([lon, lat]) => ({
      x: Math.round(lon * STEPS_PER_DEGREE) - originX,
      y: Math.round(lat * STEPS_PER_DEGREE) - originY,
    }));
  const toRing = ({ poly }: PolyPath64): Ring | null =>
    closeRing(
      (poly ?? []).map(({ x, y }) => [
        (x + originX) / STEPS_PER_DEGREE,
        (y + originY) / STEPS_PER_DEGREE,
      ]),
    );

  const tree = new PolyTree64();
  const filled = polygons.flatMap((rings) =>
    Clipper.union(rings.map(toPath), FillRule.EvenOdd),
  );
  Clipper.booleanOpWithPolyTree(
    ClipType.Union,
    filled,
    null,
    tree,
    FillRule.NonZero,
  );

  const parts: PolygonRings[] = [];
  const outlines = childrenOf(tree);
  for (const outline of outlines) {
    const holes = childrenOf(outline);
    const ring = toRing(outline);
    if (ring) parts.push([ring, ...holes.map(toRing).filter((hole) => !!hole)]);
    // An island in a hole is a part of its own.
    outlines.push(...holes.flatMap(childrenOf));
  }
  return parts.length > 0 ? boundaryOf(parts) : null;
}

function childrenOf(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}
