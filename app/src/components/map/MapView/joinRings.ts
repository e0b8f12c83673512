import type { Position } from '@hunting/core/geometry';

function isClockwise(ring: Position[]): boolean {
  let sum = 0;
  ring.forEach(([lon, lat], at) => {
    const [lastLon, lastLat] = ring[at - 1] ?? [lon, lat];
    sum += (lon - lastLon) * (lat + lastLat);
  });
  return sum > 0;
}

/** One ring that fills what a polygon with holes does: it goes out to each hole, round it the other way, and back. */
export function joinRings([outline = [], ...holes]: Position[][]): Position[] {
  const clockwise = isClockwise(outline);
  return outline.concat(
    holes.flatMap((hole) => [
      ...(isClockwise(hole) === clockwise ? [...hole].reverse() : hole),
      ...outline.slice(0, 1),
    ]),
  );
}
