import {
  type Box,
  centreOf,
  distanceMetres,
  joinBoxes,
  type Position,
  toPoint,
} from '@hunting/core/geometry';
import { refusal } from '../../errors/ApiError';
import type { Gdal } from '../gdal';
import { type PublishedShift, publishedShifts } from './publishedShifts';
import {
  NAMELESS_DATUM,
  type Transformer,
  transformer,
  WGS84,
} from './transformer';

/** Takes a position as written, in degrees on its old datum, and as PROJ shifted it. */
type Judge = (written: Position, old: Position, shifted: Position) => Position;

interface Shift extends PublishedShift {
  reach: Box;
  apply?: Transformer | undefined;
}

/** We promise 3 m. */
const MOST_METRES = 2.95;
/** A shift that is stated as this coarse can lie 3 m from a grid, which is good to 1 m. */
const COARSE_METRES = 2;
const SAME_METRES = 0.05;
const STEPS_A_SIDE = 20;

const metresBetween = (a: Position, b: Position) =>
  distanceMetres(toPoint(a), toPoint(b));

const boxAround = (positions: Position[]): Box =>
  joinBoxes(positions.map(([x, y]) => [x, y, x, y]));

const holds = (outer: Box, inner: Box) =>
  outer[0] <= inner[0] &&
  outer[1] <= inner[1] &&
  outer[2] >= inner[2] &&
  outer[3] >= inner[3];

/** Every release of PROJ prefers a shift to one whose area surrounds it. */
const isRival = (other: Shift, used: Shift) =>
  other.accuracy === used.accuracy &&
  (!holds(other.reach, used.reach) || holds(used.reach, other.reach));

/** PROJ takes a shift to hold in the whole box that its area needs in the file's own system. */
function reachOf(
  [west, south, east, north]: Box,
  toFile: Transformer,
): Box | undefined {
  const outline: Position[] = [];
  for (let step = 0; step <= STEPS_A_SIDE; step += 1) {
    const lon = west + ((east - west) * step) / STEPS_A_SIDE;
    const lat = south + ((north - south) * step) / STEPS_A_SIDE;
    outline.push([lon, south], [lon, north], [west, lat], [east, lat]);
  }
  const numbers = toFile(outline);
  const placed = outline
    .map((_, at) => [numbers[at], numbers[outline.length + at]] as Position)
    .filter((position) => position.every(Number.isFinite));
  return placed.length > 0 ? boxAround(placed) : undefined;
}

/**
 * Where shifts of the same stated accuracy overlap, releases of PROJ choose differently: in
 * north-west Spain, 9.1 takes the larger area and 9.3 the smaller. The judge gives the place midway
 * between them all, and refuses when that is 3 m from any. On a server with no grids it also
 * refuses a coarse shift for a place that has a grid.
 */
export async function shiftJudge(
  gdal: Gdal,
  definition: string,
  wkt: string,
  label: string,
): Promise<Judge> {
  const toFile = transformer(gdal, NAMELESS_DATUM, definition);
  const shifts: Shift[] = (await publishedShifts(gdal, wkt))
    .flatMap((shift) => {
      const reach = toFile && reachOf(shift.box, toFile);
      return reach ? { ...shift, reach } : [];
    })
    .sort((a, b) => a.accuracy - b.accuracy);
  function shiftedBy(shift: Shift, old: Position): Position {
    shift.apply ??= transformer(gdal, shift.definition as string, WGS84);
    const [lon = NaN, lat = NaN] = shift.apply?.([old]) ?? [];
    return [lon, lat];
  }

  return ([x, y], old, shifted) => {
    const covering = shifts.filter(({ reach }) => holds(reach, [x, y, x, y]));
    // Outside them all, PROJ may still take one.
    const here = covering.length > 0 ? covering : shifts;
    const plain = here.filter(({ definition }) => definition !== null);
    const isCoarse = plain.every(({ accuracy }) => accuracy >= COARSE_METRES);
    if (isCoarse && plain.length < here.length && !gdal.hasGrids) {
      throw refusal('coordinate_system_unusable.grids', { system: label });
    }
    const used = plain.find(
      (shift) => metresBetween(shiftedBy(shift, old), shifted) < SAME_METRES,
    );
    const places = plain
      .filter((shift) => used && isRival(shift, used))
      .map((shift) => shiftedBy(shift, old));
    if (places.length < 2) return shifted;
    const { lon, lat } = centreOf(boxAround(places));
    if (
      places.every((place) => metresBetween(place, [lon, lat]) < MOST_METRES)
    ) {
      return [lon, lat];
    }
    throw refusal('coordinate_system_unusable.rivals', { system: label });
  };
}
