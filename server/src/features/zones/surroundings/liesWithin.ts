import {
  type Boundary,
  indexBoundary,
  isInside,
  METRES_PER_DEGREE,
  polygonsOf,
  type Position,
  RADIANS,
  toPoint,
} from '@hunting/core/geometry';
import { isArea, pathsOf, type ZoneGeometry } from '@hunting/core/zones';

/** Distances are measured on a sphere, which is up to this far from the Earth's shape. */
const LENIENCE = 1.005;
/** From far away the nearest edge is found less exactly, so a stride stops short. */
const STRIDE_SHARE = 0.9;

/** Never less than the edge's true length. */
function lengthOf(from: Position, to: Position): number {
  const widest =
    from[1] * to[1] > 0 ? Math.min(Math.abs(from[1]), Math.abs(to[1])) : 0;
  return (
    METRES_PER_DEGREE *
    Math.hypot((to[0] - from[0]) * Math.cos(widest * RADIANS), to[1] - from[1])
  );
}

/**
 * Whether any of the shape lies in the ground or within that distance of it. A place that is 500 m
 * too far shows that the next 500 m of its path are too, so most of a long path is never measured.
 */
export async function liesWithin(
  geometry: ZoneGeometry,
  metres: number,
  ground: Boundary,
  step: () => Promise<void>,
): Promise<boolean> {
  const index = indexBoundary(ground);
  for (const path of pathsOf(geometry)) {
    // How far along the present edge the next place to measure is.
    let ahead = 0;
    for (let at = 0; at < path.length; at += 1) {
      const from = path[at] as Position;
      const to = path[at + 1] ?? from;
      const length = lengthOf(from, to);
      while (ahead <= length) {
        const share = length && ahead / length;
        const place = {
          lon: from[0] + share * (to[0] - from[0]),
          lat: from[1] + share * (to[1] - from[1]),
        };
        if (index.contains(place)) return true;
        const { metresToEdge } = index.locate(place);
        if (metresToEdge <= metres * LENIENCE) return true;
        ahead += (metresToEdge - metres) * STRIDE_SHARE;
        await step();
      }
      ahead -= length;
    }
  }
  if (!isArea(geometry)) return false;
  // No edge comes near, so each part of the ground is wholly in the area or wholly out of it.
  for (const [outline] of polygonsOf(ground)) {
    if (isInside(toPoint(outline?.[0] as Position), geometry)) return true;
    await step();
  }
  return false;
}
