import {
  type Boundary,
  type Point,
  type Position,
  type Ring,
  polygonsOf,
} from './shapes';

/** Whether a ray due east from the point crosses the edges `from` to `to` an odd number of times. */
export function crossesOddly(
  ring: Ring,
  from: number,
  to: number,
  { lat, lon }: Point,
): boolean {
  let odd = false;
  let start = ring[from] as Position;
  for (let index = from + 1; index <= to; index += 1) {
    const end = ring[index] as Position;
    if (
      start[1] > lat !== end[1] > lat &&
      lon <
        start[0] +
          ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0])
    ) {
      odd = !odd;
    }
    start = end;
  }
  return odd;
}

export function isInsideRing(point: Point, ring: Ring): boolean {
  return crossesOddly(ring, 0, ring.length - 1, point);
}

/** A hole is outside. To test many points against one boundary, use `indexBoundary`. */
export function isInside(point: Point, boundary: Boundary): boolean {
  return polygonsOf(boundary).some(
    ([outline, ...holes]) =>
      outline !== undefined &&
      isInsideRing(point, outline) &&
      !holes.some((hole) => isInsideRing(point, hole)),
  );
}
