import { distanceMetres, type Point } from '@hunting/core/geometry';
import { english } from '@hunting/core/words';
import { type Axes, numbersOf } from './axes';
import type { PointTable } from './columns';
import type { Placed } from './points';

/** A club's points lie this close to their middle. */
const AMONG_METRES = 30_000;

/** Takes out the rows, in degrees, that lie far off only by a swap or a lost minus. */
export function withoutStrays(
  places: Placed[],
  { rows }: PointTable,
  axes: Axes,
): Placed[] {
  const found = places.filter((place) => typeof place !== 'string');
  const [lon = 0, lat = 0] = [0, 1].map(
    (axis) =>
      found.map((place) => place[axis] ?? 0).sort((a, b) => a - b)[
        (found.length - 1) >> 1
      ],
  );
  const metresOff = (point: Point): number =>
    distanceMetres(point, { lon, lat });
  return places.map((place, index) => {
    const row = rows[index];
    if (typeof place === 'string' || !row) return place;
    const [x = 0, y = 0] = place;
    const asWritten = metresOff({ lon: x, lat: y });
    if (asWritten < AMONG_METRES) return place;
    const [east, north] = numbersOf(axes, row) ?? [];
    const isMeant = [
      !east?.axis && { lon: y, lat: x },
      !east?.isSigned && { lon: -x, lat: y },
      !north?.isSigned && { lon: x, lat: -y },
    ].every(
      (other) =>
        !other || metresOff(other) > Math.min(AMONG_METRES, asWritten / 3),
    );
    return isMeant ? place : english('skipped.stray');
  });
}
