import {
  type Cell,
  filledCount,
  type Row,
  type Sheet,
  type TableRow,
  tableOf,
} from '../../spreadsheets';
import { headingWords } from '../nameColumn';
import { withPartsJoined } from './parts';
import { type Axis, coordinateOf, pairOf } from './coordinates';

export type Sign = 1 | -1;

/** A column of numbers that could place a point, or one half of a column that holds both. */
export interface NumberColumn {
  field: string;
  /** The column that it is, or is half of. */
  at: number;
  cellOf: (row: Row) => Cell;
  axis: Axis | undefined;
  /** Only an X or a Y says which axis it is, and people swap those. */
  isByLetter: boolean;
  /** The sign of its numbers that have none, where the heading gives it. */
  sign: Sign | undefined;
  /** The sign that an O stands for, where the sheet shows it. */
  signOfO: Sign | undefined;
  /** Some cells are marked W, S or O, so one with no mark may have lost it. */
  isLettered: boolean;
}

export interface PointTable {
  sheet: string | null;
  headings: string[];
  rows: TableRow[];
  /** The rows down to the first point, where a datum may be named. */
  opening: Row[];
  numbers: NumberColumn[];
}

const AXIS_WORDS: [Axis, RegExp][] = [
  [
    'lat',
    /^(lat|latitude?|breite|breitengrad|northing|north|norte|nord|south|sur)$/,
  ],
  [
    'lon',
    /^(lon|long|lng|longitude?|lae?nge|lae?ngengrad|easting|east|este|ost|west|oeste)$/,
  ],
];
const AXIS_LETTERS: [Axis, RegExp][] = [
  ['lat', /^(utm|coord?|pos)?y(utm|coord?|etrs|ed)?$|^n$/],
  ['lon', /^(utm|coord?|pos)?x(utm|coord?|etrs|ed)?$|^[ewo]$/],
];
const POSITION_WORD =
  /^(coord|pos(ition|icion)?$|gps$|utm$|wkt$|geom|location$|ubicacion$|localizacion$|latl|lonlat|lnglat|xy$)/;
const POSITIVE = { lat: /^(n|north|norte|nord)$/, lon: /^(e|east|este|ost)$/ };
const NEGATIVE = { lat: /^(s|south|sur)$/, lon: /^(w|west|oeste)$/ };
/** An O is west beside an E or under a Spanish heading, and east beside a W or under a German one. */
const O_IS_WEST =
  /^(e|este|oeste|latitud|longitud|coordenadas|ubicacion|posicion)$/;
const O_IS_EAST = /^(w|west|ost|(breite|lae?nge)(ngrad)?|koordinaten)$/;
const ROWS_TO_JUDGE_BY = 200;

function wordsOf(heading: Cell): string[] {
  return headingWords(String(heading)).flatMap((word) =>
    word.split(/(?<=^lat|^x)(?=lo|ln|y$)|(?<=^lon|^lng)(?=lat)/),
  );
}

/** The axes that the words name, in their order. */
function axesIn(words: string[], names: [Axis, RegExp][]): Axis[] {
  const axes = words.flatMap(
    (word) => names.find(([, name]) => name.test(word))?.[0] ?? [],
  );
  return [...new Set(axes)];
}

function namesPosition(cell: Cell): boolean {
  const words = wordsOf(cell);
  return (
    axesIn(words, [...AXIS_WORDS, ...AXIS_LETTERS]).length > 0 ||
    words.some((word) => POSITION_WORD.test(word))
  );
}

function holdsPosition({ cells }: Row): boolean {
  const numbers = cells.map(coordinateOf).filter((found) => found !== null);
  return (
    (numbers.length > 1 && numbers.some(({ isPrecise }) => isPrecise)) ||
    cells.some(pairOf)
  );
}

/** Of the rows above the first point, the one that most looks like headings. */
function headerOf(above: Row[], first: Row): Row | undefined {
  const merit = ({ cells }: Row) =>
    filledCount(cells) * (1 + cells.filter(namesPosition).length);
  const header = above
    .filter(({ cells }) => filledCount(cells) > 1 || first.cells.length === 1)
    .reduce<Row | undefined>(
      (best, row) => (best && merit(best) >= merit(row) ? best : row),
      undefined,
    );
  // Under a merged "Coordinates", X and Y have a row of their own.
  const [upper, lower] = above.slice(-2) as [Row, Row?];
  const isSplit =
    lower?.cells[0] === '' &&
    lower.cells.filter(namesPosition).length > 1 &&
    filledCount(upper.cells) > 1;
  if (!isSplit) return header;
  const length = Math.max(upper.cells.length, lower.cells.length);
  return {
    number: lower.number,
    cells: Array.from(
      { length },
      (_, at) => lower.cells[at] || (upper.cells[at] ?? ''),
    ),
  };
}

/** "Longitude (E/W)" has both, and so says nothing of the sign. */
function signIn(
  words: string[],
  positive: RegExp,
  negative: RegExp,
): Sign | undefined {
  const [isPositive, isNegative] = [positive, negative].map((pattern) =>
    words.some((word) => pattern.test(word)),
  );
  if (isPositive === isNegative) return undefined;
  return isPositive ? 1 : -1;
}

function numberColumns(
  heading: string,
  at: number,
  sample: Row[],
): NumberColumn[] {
  const cellOf = ({ cells }: Row): Cell => cells[at] ?? '';
  const cells = sample.map(cellOf).filter((cell) => cell !== '');
  const words = wordsOf(heading);
  const named = axesIn(words, AXIS_WORDS);
  const axes = named.length > 0 ? named : axesIn(words, AXIS_LETTERS);
  const column = (
    field: string,
    read: NumberColumn['cellOf'],
    byHeading: Axis | undefined,
    isSure: boolean,
  ): NumberColumn => {
    const found = sample.map((row) => coordinateOf(read(row)));
    const lettered = found.map((each) => each?.axis);
    const letters = found.map((each) => each?.letter?.toLowerCase() ?? '');
    const signOfO = signIn([...words, ...letters], O_IS_EAST, O_IS_WEST);
    const sideOfO = signOfO && (signOfO > 0 ? 'e' : 'w');
    const sides = words.map((word) => (word === 'o' && sideOfO) || word);
    const axis = (isSure && byHeading) || lettered.find(Boolean) || byHeading;
    return {
      field,
      at,
      cellOf: read,
      axis,
      isByLetter: !isSure && !lettered.some(Boolean),
      sign:
        byHeading && signIn(sides, POSITIVE[byHeading], NEGATIVE[byHeading]),
      signOfO,
      isLettered: letters.some((letter) => /[swo]/.test(letter)),
    };
  };

  const pairs = cells.map(pairOf).filter((pair) => pair !== null);
  const singles = cells.map(coordinateOf).filter((found) => found !== null);
  const needed = namesPosition(heading) ? 1 : Math.max(1, cells.length / 2);
  if (pairs.length >= needed && (axes.length !== 1 || singles.length === 0)) {
    const isWkt = pairs.some((pair) => pair.isWkt);
    const order: Axis[] = isWkt ? ['lon', 'lat'] : axes.length > 1 ? axes : [];
    return [0, 1].map((half) => ({
      ...column(
        `${heading} (${half + 1})`,
        (row) => pairOf(cellOf(row))?.halves[half] ?? '',
        order[half],
        isWkt || named.length > 1,
      ),
      ...(isWkt && { sign: 1 }),
    }));
  }
  return singles.length >= needed && singles.some(({ isPrecise }) => isPrecise)
    ? [column(heading, cellOf, axes[0], named.length > 0)]
    : [];
}

/** Null for a sheet in which no row holds a position. */
export function pointTableOf(sheet: Sheet): PointTable | null {
  const start = sheet.rows.findIndex(holdsPosition);
  const first = sheet.rows[start];
  if (!first) return null;
  const header = headerOf(sheet.rows.slice(0, start), first);
  const { headings, rows } = tableOf(
    withPartsJoined(sheet, header, start),
    header,
  );
  const sample = rows
    .filter(({ number }) => number >= first.number)
    .slice(0, ROWS_TO_JUDGE_BY);
  return {
    sheet: sheet.name,
    headings,
    rows,
    opening: sheet.rows.slice(0, start + 1),
    numbers: headings.flatMap((heading, at) =>
      numberColumns(heading, at, sample),
    ),
  };
}
