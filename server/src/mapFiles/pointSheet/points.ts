import { limits } from '@hunting/core/limits';
import { english } from '@hunting/core/words';
import type { Position } from 'geojson';
import { ApiError, refusal } from '../../errors/ApiError';
import type { TableRow } from '../../spreadsheets';
import { fromDegrees, fromEpsg, inDegrees } from '../coordinateSystems';
import { headingWords } from '../nameColumn';
import { type Axes, numbersOf } from './axes';
import type { PointTable } from './columns';
import { metresOf, pairOf } from './coordinates';

/** A row's place, or the reason that it has none. */
export type Placed = Position | string;

const QUOTED_LENGTH = 60;
const OLD_DATUM = /\b(ED|NAD|OSGB)[ -]?(19)?(50|27|36)\b/i;
const TOTAL = /^((sub)?total(s|es)?|suma?):?$/i;
const ZONE_HEADING = /^(huso|fuso|fuseau)( utm)?$|^utm zone$|^zon[ae] utm$/;
const ZONE_WITH_BAND = /^\d\d? ?[C-X]$/;
const UTM_FALSE_EASTING = 500_000;

function quoted({ lat, lon }: Axes, { cells }: TableRow): string {
  return [...new Set([lat.at, lon.at].sort((a, b) => a - b))]
    .map((at) => cells[at] ?? '')
    .join(' ')
    .trim()
    .slice(0, QUOTED_LENGTH);
}

/** The row's two numbers, in degrees or in metres as most of the sheet is. */
function numbersAs(inMetres: boolean, axes: Axes, row: TableRow): Placed {
  if (row.isShifted) return english('skipped.shifted');
  if (TOTAL.test(`${row.cells[0]}`)) return english('skipped.total');
  const text = quoted(axes, row);
  if (text === '') return english('skipped.noPosition');
  const [x, y] = numbersOf(axes, row) ?? [];
  if (!x || !y) return english('skipped.badPosition', { text });
  if (!x.isPrecise && !y.isPrecise) return english('skipped.coarse', { text });
  if (x.value === 0 && y.value === 0) return english('skipped.noPosition');
  if (!inMetres) {
    return inDegrees(x.value, y.value)
      ? [x.value, y.value]
      : english('skipped.notDegrees', { text });
  }
  if (inDegrees(x.value, y.value)) {
    return english('skipped.notMetres', { text });
  }
  const [east, north] = [metresOf(x, y), metresOf(y, x)];
  return east === null || north === null
    ? english('skipped.thousands', { text })
    : [east, north];
}

/** Gives the UTM zone that a row states, or NaN. */
function zoneReader(
  { headings }: PointTable,
  axes: Axes,
): (row: TableRow) => number {
  const words = headings.map((heading) => headingWords(heading).join(' '));
  const sure = words.findIndex((heading) => ZONE_HEADING.test(heading));
  const likely = words.findIndex((heading) => /^zon[ae]$/.test(heading));
  return ({ cells }) =>
    parseInt(
      pairOf(cells[axes.lon.at])?.zone ??
        ZONE_WITH_BAND.exec(`${cells[likely]}`)?.[0] ??
        `${cells[sure]}`,
    );
}

/** Refuses a long sheet before all its rows are worked out. */
export function checkPointCount({ rows }: PointTable, axes: Axes): void {
  const most = limits.markersPerMember;
  if (rows.length <= most) return;
  let count = 0;
  for (const row of rows) {
    if (numbersOf(axes, row)?.[0].isPrecise && ++count > most) {
      throw refusal('map_file_too_large.waypoints', { most });
    }
  }
}

/** Whether most of the rows are not in degrees. */
export function isInMetres({ rows }: PointTable, axes: Axes): boolean {
  let lead = 0;
  for (const row of rows) {
    const [x, y] = (!row.isShifted && numbersOf(axes, row)) || [];
    if (x?.isPrecise && y) lead += inDegrees(x.value, y.value) ? -1 : 1;
  }
  return lead > 0;
}

/** The place of each row. A fault of most rows, such as a wrong EPSG code, refuses the file. */
export async function placesOf(
  table: PointTable,
  axes: Axes,
  inMetres: boolean,
  epsg: number | undefined,
): Promise<Placed[]> {
  const datum = OLD_DATUM.exec(
    table.opening.flatMap(({ cells }) => cells).join(),
  )?.[0];
  if (datum && !epsg)
    throw refusal('coordinate_system_missing.datum', { datum });

  const system = epsg ? await fromEpsg(epsg) : fromDegrees;
  const toWgs84 = (x: number, y: number) => system([[x, y]])[0] as Position;
  const zoneOf = zoneReader(table, axes);
  const misfits: ApiError[] = [];
  const places = table.rows.map((row): Placed => {
    const numbers = numbersAs(inMetres, axes, row);
    if (typeof numbers === 'string') return numbers;
    const [x = 0, y = 0] = numbers;
    try {
      const place = toWgs84(x, y);
      const zone = inMetres ? zoneOf(row) : NaN;
      if (Number.isNaN(zone)) return place;
      const [meridian = 0] = toWgs84(UTM_FALSE_EASTING, y);
      return Math.round((meridian + 183) / 6) === zone
        ? place
        : english('skipped.otherZone', { zone });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      misfits.push(error);
      return english('skipped.misfit', { text: quoted(axes, row) });
    }
  });
  const placed = places.filter((place) => typeof place !== 'string');
  if (misfits[0] && misfits.length >= placed.length) throw misfits[0];
  return places;
}
