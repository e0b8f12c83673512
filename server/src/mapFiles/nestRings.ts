import {
  boxContains,
  boxOfPositions,
  isInsideRing,
  type PolygonRings,
  type Position,
  type Ring,
  toPoint,
} from '@hunting/core/geometry';
import { turnOf } from '@hunting/core/grounds';

/**
 * A shapefile lists a shape's rings flat: outlines clockwise, holes the other way. Each hole
 * joins the smallest outline around it. One that lies in none was wound wrongly and is an outline.
 */
export function nestRings(parts: number[][][]): PolygonRings[] {
  const rings = (parts as Ring[]).filter((ring) => ring.length > 0);
  if (rings.length === 1) return [rings];
  const measured = rings.map((ring) => ({
    ring,
    turn: turnOf(ring),
    box: boxOfPositions(ring),
    holes: [] as Ring[],
  }));
  const outlines = measured.filter(({ turn }) => turn <= 0);
  const smallestFirst = outlines.toSorted((a, b) => b.turn - a.turn);
  for (const hole of measured.filter(({ turn }) => turn > 0)) {
    // A hole may touch its outline at a vertex, so two vertices are tried.
    const probes = hole.ring.slice(0, 2).map((at: Position) => toPoint(at));
    const outline = smallestFirst.find(
      ({ ring, box, turn }) =>
        -turn > hole.turn &&
        probes.some((at) => boxContains(box, at) && isInsideRing(at, ring)),
    );
    if (outline) outline.holes.push(hole.ring);
    else outlines.push(hole);
  }
  return outlines.map(({ ring, holes }) => [ring, ...holes]);
}
