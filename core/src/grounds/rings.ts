import { type Position, type Ring, samePlace } from '../geometry';

/** Twice the ring's area in square degrees: positive when it runs anticlockwise. */
export function turnOf(ring: Ring): number {
  const [originX, originY] = ring[0] ?? [0, 0];
  let sum = 0;
  for (let index = 2; index < ring.length; index += 1) {
    const from = ring[index - 1] as Position;
    const to = ring[index] as Position;
    sum +=
      (from[0] - originX) * (to[1] - originY) -
      (to[0] - originX) * (from[1] - originY);
  }
  return sum;
}

/** The corners as a closed ring without repeats, or null when fewer than three differ. */
export function closeRing(corners: readonly Position[]): Ring | null {
  const ring = corners.filter(
    (corner, index) => !samePlace(corner, corners[index - 1]),
  );
  const [first] = ring;
  if (first && !samePlace(first, ring[ring.length - 1])) ring.push(first);
  return ring.length >= 4 ? ring : null;
}
