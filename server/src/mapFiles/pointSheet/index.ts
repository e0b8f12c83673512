import type { Point } from '@hunting/core/geometry';
import type { ReadingOptions } from '@hunting/core/mapFiles';
import type { PositionColumns } from '@hunting/core/markers';
import { english } from '@hunting/core/words';
import { refusal } from '../../errors/ApiError';
import { readSheets, type Sheet } from '../../spreadsheets';
import { serverWords } from '../../words';
import { exampleOf, fieldNamed } from '../fields';
import { TextReader } from '../text';
import type { MapFeature, MapFile } from '../types';
import { type Guess, guessAxes } from './axes';
import { type PointTable, pointTableOf } from './columns';
import { checkPointCount, isInMetres, type Placed, placesOf } from './points';
import { withoutStrays } from './strays';

export interface SheetOptions extends ReadingOptions {
  lat_field?: string | undefined;
  lon_field?: string | undefined;
  /** Any place in the federation's territory. It settles which of two numbers is the latitude. */
  near?: Point | undefined;
}

export interface SheetFeature extends MapFeature {
  /** How the user finds it in their file. */
  where?: string;
  sheet?: string | null;
}

export interface PointFile extends MapFile {
  features: SheetFeature[];
  position?: PositionColumns;
}

/** After any byte-order mark. */
const JSON_OR_XML = /^[\xef\xbb\xbf\xfe\xff\0\s]*[{[<]/;

function feature(
  place: Placed,
  rest: Pick<SheetFeature, 'properties' | 'where' | 'sheet'>,
): SheetFeature {
  return {
    ...rest,
    hasPolygons: false,
    ...(typeof place === 'string'
      ? { fault: place, geometry: () => null }
      : { geometry: () => ({ type: 'Point', coordinates: place }) }),
  };
}

function leftOut(sheet: string | null, reason: string): SheetFeature {
  return feature(reason, {
    properties: {},
    where: serverWords.unnamed.sheet(sheet),
  });
}

interface GuessedTable extends Guess {
  table: PointTable;
}

interface SettledTable extends GuessedTable {
  isChosen: boolean;
  inMetres: boolean;
}

async function featuresOf(
  { table, axes, inMetres }: SettledTable,
  epsg: number | undefined,
): Promise<SheetFeature[]> {
  const { sheet, headings, rows } = table;
  if (typeof axes === 'string') return [leftOut(sheet, axes)];
  const read = await placesOf(table, axes, inMetres, epsg);
  const places = inMetres ? read : withoutStrays(read, table, axes);
  return rows.map(({ number, cells }, index) =>
    feature(places[index] as Placed, {
      sheet,
      where: serverWords.unnamed.row(number, sheet),
      properties: Object.fromEntries(
        headings.flatMap((heading, at) => {
          const text = String(cells[at] ?? '');
          const isPosition = at === axes.lat.at || at === axes.lon.at;
          return text === '' || isPosition ? [] : [[heading, text]];
        }),
      ),
    }),
  );
}

/** The two columns that the user chose, or none. */
function chosenFields(
  tables: GuessedTable[],
  { lat_field, lon_field }: SheetOptions,
): string[] {
  if (lat_field === undefined && lon_field === undefined) return [];
  const fields = new Set(
    tables.flatMap(({ columns }) => columns.map(({ field }) => field)),
  );
  const [lat, lon] = [lat_field, lon_field].map(
    (field) => field && fieldNamed(field, [...fields]),
  );
  if (!lat || !lon || lat === lon) throw refusal('unknown_column.position');
  return [lat, lon];
}

/** A choice holds for the sheets that have both its columns. */
function settled(guessed: GuessedTable, chosen: string[]): SettledTable {
  const [lat, lon] = chosen.map((name) =>
    guessed.columns.find(({ field }) => field === name),
  );
  const axes = lat && lon ? { lat, lon } : guessed.axes;
  if (typeof axes !== 'string') checkPointCount(guessed.table, axes);
  return {
    ...guessed,
    axes,
    isChosen: axes !== guessed.axes,
    inMetres: typeof axes !== 'string' && isInMetres(guessed.table, axes),
  };
}

function positionColumns({
  table,
  columns,
  axes,
}: SettledTable): PositionColumns {
  const known = typeof axes === 'string' ? undefined : axes;
  return {
    columns: columns.map(({ field, cellOf }) => {
      const row = table.rows.find((each) => cellOf(each) !== '');
      return { field, example: exampleOf(String(row ? cellOf(row) : '')) };
    }),
    lat_field: known?.lat.field ?? null,
    lon_field: known?.lon.field ?? null,
    question: typeof axes === 'string' ? axes : null,
  };
}

function isProse([sheet]: Sheet[]): boolean {
  return (
    sheet?.name === null && sheet.rows.every(({ cells }) => cells.length < 2)
  );
}

/** The rows of a spreadsheet as points, or null for any other file. Call it inside a worker. */
export async function readPointSheet(
  bytes: Buffer,
  options: SheetOptions,
): Promise<PointFile | null> {
  if (JSON_OR_XML.test(bytes.toString('latin1', 0, 4096))) return null;
  const text = new TextReader(options.encoding);
  const sheets = await readSheets(bytes, text);
  if (!sheets) return null;

  const found = sheets.map(pointTableOf);
  const tables = found.flatMap((table) =>
    table ? { table, ...guessAxes(table, options.near) } : [],
  );
  const chosen = chosenFields(tables, options);
  const read = tables.map((table) => settled(table, chosen));
  // Beside a sheet in metres, the EPSG code is not meant for one in degrees.
  const anyMetres = read.some(({ inMetres }) => inMetres);
  const choosable = read.filter(({ columns }) => columns.length > 1);
  const shown =
    choosable.find(({ isChosen }) => isChosen) ??
    choosable.find(({ axes }) => typeof axes === 'string') ??
    choosable[0];
  if (!shown) {
    if (isProse(sheets)) return null;
    throw refusal('unreadable_spreadsheet.noPositions');
  }
  const placed = await Promise.all(
    read.map((each) =>
      featuresOf(each, each.inMetres || !anyMetres ? options.epsg : undefined),
    ),
  );
  return {
    encoding: text.used,
    position: positionColumns(shown),
    features: [
      ...sheets
        .filter(({ rows }, index) => rows.length > 0 && !found[index])
        .map(({ name }) => leftOut(name, english('skipped.noPosition'))),
      ...placed.flat(),
    ],
  };
}
