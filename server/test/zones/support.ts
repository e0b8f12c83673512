import {
  offsetPoint,
  type Point,
  type Position,
  toPosition,
} from '@hunting/core/geometry';
import { geoJsonFile, polygon } from '../../../testing/mapFixtures';
import { applyRegister, stageRegister } from '../../../testing/register';

/** Shapes in metres east and north of a place. Each test takes its own, far from the others. */
export function landAround(origin: Point) {
  const at = (east, north): Position =>
    toPosition(offsetPoint(origin, east, north));
  const ring = (west, south, east, north) => [
    at(west, south),
    at(east, south),
    at(east, north),
    at(west, north),
    at(west, south),
  ];
  return {
    at,
    ring,
    box: (west, south, east, north) => polygon(ring(west, south, east, north)),
    point: (east, north) => ({ type: 'Point', coordinates: at(east, north) }),
    line: (...places) => ({
      type: 'LineString',
      coordinates: places.map(([east, north]) => at(east, north)),
    }),
  };
}

/** Adds or changes official grounds, each named as its code. */
export async function register(
  staff,
  shapes: Record<string, unknown>,
  archive: string[] = [],
) {
  const file = geoJsonFile(
    Object.entries(shapes).map(([name, shape]) => [
      { code: name, name },
      shape,
    ]),
  );
  await applyRegister(staff, await stageRegister(staff, file), archive);
  const grounds = await staff.list('/staff/grounds');
  return Object.fromEntries(grounds.map((ground) => [ground.name, ground]));
}

export const namesOf = (records) => records.map(({ name }) => name).sort();

export const outcome = ({ status, data }) =>
  [status, data.code, data.field].filter(Boolean);
