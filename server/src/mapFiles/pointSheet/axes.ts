import { distanceMetres, type Point } from '@hunting/core/geometry';
import { english } from '@hunting/core/words';
import type { Row } from '../../spreadsheets';
import { inDegrees } from '../coordinateSystems';
import type { NumberColumn, PointTable } from './columns';
import { type Axis, type Coordinate, coordinateOf } from './coordinates';

export interface Axes {
  lat: NumberColumn;
  lon: NumberColumn;
}

/** A place with its numbers swapped lies thousands of kilometres away, in nearly every country. */
const NEAR_METRES = 1_000_000;
/** This close, a place is taken to be meant. */
const AT_HOME_METRES = 150_000;
const ROWS_TO_JUDGE_BY = 50;

function coordinateIn(column: NumberColumn, row: Row): Coordinate | null {
  const found = coordinateOf(column.cellOf(row));
  if (!found || found.isSigned) return found;
  const sign = found.letter ? (column.signOfO ?? column.sign) : column.sign;
  const isDoubtful = found.letter ? column.axis === 'lat' : column.isLettered;
  if (!sign && isDoubtful) return null;
  return { ...found, value: (sign ?? 1) * found.value };
}

/** The row's longitude and latitude, or its easting and northing. Letters overrule the columns. */
export function numbersOf(
  axes: Axes,
  row: Row,
): [Coordinate, Coordinate] | null {
  const x = coordinateIn(axes.lon, row);
  const y = coordinateIn(axes.lat, row);
  if (!x || !y) return null;
  if (x.axis === 'lat' && y.axis === 'lon') return [y, x];
  return x.axis === 'lat' || y.axis === 'lon' ? null : [x, y];
}

/** A point that stands for the sheet, when it is read by these columns. */
function typicalPoint(axes: Axes, { rows }: PointTable): Point | undefined {
  const points: Point[] = [];
  for (const row of rows) {
    const [x, y] = numbersOf(axes, row) ?? [];
    if (x && y) points.push({ lon: x.value, lat: y.value });
    if (points.length === ROWS_TO_JUDGE_BY) break;
  }
  return points.sort((a, b) => a.lat - b.lat)[points.length >> 1];
}

/** The two columns that the headings or the letters point to, or else the only two. */
function likelyAxes({ numbers }: PointTable): Axes | undefined {
  for (const isByLetter of [false, true]) {
    const known = numbers.filter((each) => isByLetter || !each.isByLetter);
    const [lat, otherLat] = known.filter(({ axis }) => axis === 'lat');
    const [lon, otherLon] = known.filter(({ axis }) => axis === 'lon');
    if (lat && lon) return otherLat || otherLon ? undefined : { lat, lon };
  }
  const halves = numbers.filter(({ at }, index) =>
    numbers.some((other, place) => other.at === at && place !== index),
  );
  const [lon, lat, ...others] = halves.length > 0 ? halves : numbers;
  return lon && lat && others.length === 0 ? { lat, lon } : undefined;
}

function orderedAxes(
  table: PointTable,
  near: Point | undefined,
): Axes | string {
  const axes = likelyAxes(table);
  const point = axes && typicalPoint(axes, table);
  if (!axes || !point) return english('skipped.whichColumns');
  const { lat, lon } = axes;
  const isNamed = lat.axis === 'lat' && lon.axis === 'lon';
  const swapped = { lat: lon, lon: lat };
  const mirror = { lat: point.lon, lon: point.lat };
  const fits = (place: Point) => inDegrees(place.lon, place.lat);
  const isNear = (place: Point) =>
    near !== undefined && distanceMetres(place, near) < NEAR_METRES;
  const question = english('skipped.whichOrder', {
    first: lon.field,
    second: lat.field,
  });

  if (!fits(point) && !fits(mirror)) {
    // A UTM easting has six digits, and outside the tropics the northing has seven.
    const isUtm = ({ lon: x, lat: y }: Point) => x < 1e6 && y >= 1e6;
    if (isNamed) return isUtm(mirror) ? question : axes;
    if (isUtm(point)) return axes;
    return isUtm(mirror) ? swapped : question;
  }
  const favoursMirror = !fits(point) || (isNear(mirror) && !isNear(point));
  if (isNamed) return favoursMirror ? question : axes;
  if (favoursMirror) return swapped;
  return !fits(mirror) || (isNear(point) && !isNear(mirror)) ? axes : question;
}

/** Whether nothing in the sheet says on which side of the equator or of Greenwich a column lies. */
function isUnsigned({ rows }: PointTable, column: NumberColumn): boolean {
  const found = rows.map((row) => coordinateOf(column.cellOf(row)));
  const hasO = found.some((each) => each?.letter === 'O' && !each.isSigned);
  if (column.sign) return false;
  return hasO ? !column.signOfO : !found.some((each) => each?.isSigned);
}

/** The unsigned axes that may as well be south or west. With nothing to go by, a longitude may. */
function doubtfulAxes(
  table: PointTable,
  axes: Axes,
  near: Point | undefined,
): Axis[] {
  const point = typicalPoint(axes, table);
  if (!point || !inDegrees(point.lon, point.lat)) return [];
  const unsigned = (['lon', 'lat'] as const).filter((axis) =>
    isUnsigned(table, axes[axis]),
  );
  if (!near) return unsigned.includes('lon') ? unsigned : [];
  const metresIfNegative = (negative: Axis[]) => {
    const place = { ...point };
    for (const axis of negative) place[axis] *= -1;
    return distanceMetres(place, near);
  };
  const asWritten = metresIfNegative([]);
  const reach =
    asWritten < AT_HOME_METRES ? asWritten : Math.max(asWritten, NEAR_METRES);
  const [likeliest = []] = [...unsigned.map((axis) => [axis]), unsigned].sort(
    (a, b) => metresIfNegative(a) - metresIfNegative(b),
  );
  return metresIfNegative(likeliest) < reach ? likeliest : [];
}

export interface Guess {
  /** Or else what the user must settle. */
  axes: Axes | string;
  /** The columns to choose from. */
  columns: NumberColumn[];
}

/** Which columns hold latitude and longitude. `near` is any place in the federation's territory. */
export function guessAxes(table: PointTable, near: Point | undefined): Guess {
  const axes = orderedAxes(table, near);
  if (typeof axes === 'string') return { axes, columns: table.numbers };
  const negatives = doubtfulAxes(table, axes, near).map(
    (axis): NumberColumn => ({
      ...axes[axis],
      field: `${axes[axis].field} ${axis === 'lat' ? 'S' : 'W'}`,
      sign: -1,
    }),
  );
  const [negative] = negatives;
  return {
    axes: negative
      ? english('skipped.whichSide', { column: negative.field })
      : axes,
    columns: [...table.numbers, ...negatives],
  };
}
