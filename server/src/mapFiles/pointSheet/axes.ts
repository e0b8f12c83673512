import { distanceMetres, type Point } from '@hunting/core/geometry';
import { english } from '@hunting/core/words';
import type { Row } from '../../spreadsheets';
import type { NumberColumn, PointTable } from './columns';
import { type Coordinate, coordinateOf, inDegrees } from './coordinates';

export interface Axes {
  lat: NumberColumn;
  lon: NumberColumn;
}

/** A place with its numbers swapped lies thousands of kilometres away, in nearly every country. */
const NEAR_METRES = 1_000_000;
/** Closer than this, a place may well be on the other side of Greenwich. */
const AT_HOME_METRES = 150_000;
const ROWS_TO_JUDGE_BY = 50;

function coordinateIn(column: NumberColumn, row: Row): Coordinate | null {
  const found = coordinateOf(column.cellOf(row));
  return found && column.isNegative && !found.isSigned
    ? { ...found, value: -found.value }
    : found;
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

/** West and south readings of columns with no sign, when only those lie near. */
function negativeReadings(
  table: PointTable,
  axes: Axes,
  near: Point,
): NumberColumn[] {
  const point = typicalPoint(axes, table);
  if (!point || !inDegrees(point.lon, point.lat)) return [];
  const unsigned = (['lat', 'lon'] as const).filter(
    (axis) =>
      near[axis] < 0 &&
      !axes[axis].isNegative &&
      !table.rows.some((row) => coordinateOf(axes[axis].cellOf(row))?.isSigned),
  );
  const flipped = { ...point };
  for (const axis of unsigned) flipped[axis] *= -1;
  const asWritten = distanceMetres(point, near);
  if (asWritten < Math.max(AT_HOME_METRES, 2 * distanceMetres(flipped, near))) {
    return [];
  }
  return unsigned.map((axis) => ({
    ...axes[axis],
    field: `${axes[axis].field} ${axis === 'lat' ? 'S' : 'W'}`,
    isNegative: true,
  }));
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
  const others =
    near && typeof axes !== 'string' ? negativeReadings(table, axes, near) : [];
  const [other] = others;
  return {
    axes: other ? english('skipped.whichSide', { column: other.field }) : axes,
    columns: [...table.numbers, ...others],
  };
}
