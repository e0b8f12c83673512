import type { Grid } from './grids';
import { lineOf, phrasesOf, stripsOf, UNFINISHED } from './lines';
import {
  groupBy,
  splitWhere,
  turned,
  type Line,
  type Piece,
  type Table,
  type TableCell,
} from './shapes';

/** A longer cell is a column of a page that has a frame. */
const LONGEST_CELL = 25;
const LONGEST_LONE_CELL = 8;
/** In text sizes. Half a line is more, and the rise of a footnote's mark is less. */
const LEAST_STEP = 0.45;
/** How a wrapped line begins. */
const GOES_ON = /^[\p{Ll}(]/u;

type Row = Table['rows'][number];

function linesOf(words: Piece[]): Line[] {
  return [...groupBy(words, ({ turn }) => turn).values()].flatMap((same) =>
    stripsOf(phrasesOf(same)).map(lineOf),
  );
}

/** Where only the columns are ruled, one row of the grid holds many of the table's. */
function unruledRows(cells: TableCell[], fewest: number): TableCell[][] {
  const filled = cells.filter(({ lines }) => lines.length > 0);
  const isLevel = (a: Line, b: Line): boolean =>
    Math.abs(a.y - b.y) < a.size / 3;
  const opens = (line: Line, at: number, lines: Line[]): boolean =>
    !GOES_ON.test(line.text) && !UNFINISHED.test(lines[at - 1]?.text ?? '');
  const starts = (filled[0]?.lines ?? []).filter((line, at, lines) => {
    const beside = filled.filter((cell) =>
      cell.lines.some(
        (other, i) => isLevel(line, other) && opens(other, i, cell.lines),
      ),
    );
    return (
      opens(line, at, lines) &&
      beside.length >= Math.max(2, 0.75 * filled.length)
    );
  });
  const hasFigures = filled.some(
    ({ lines }) => lines.filter(({ text }) => /\d/.test(text)).length >= 2,
  );
  const stacks = filled.filter(
    ({ lines }) =>
      lines.length > 1 && !lines.some(({ text }) => /\p{L}/u.test(text)),
  );
  if (!hasFigures || starts.length < (stacks.length > 2 ? 2 : fewest))
    return [cells];
  const rowOf = (line: Line): number =>
    Math.max(
      0,
      starts.findLastIndex((start) => line.y < start.y + start.size / 3),
    );
  return starts.map((_, row) =>
    cells.map((cell) => ({
      ...cell,
      lines: cell.lines.filter((line) => rowOf(line) === row),
    })),
  );
}

/**
 * The rows in one row of the grid, where they are drawn a cell at a time: each begins as the drawing
 * goes back to the left. That shows in a step upwards from one cell to the next. Else null.
 */
function drawnRows(
  cells: TableCell[],
  wordsIn: Map<TableCell, Piece[]>,
  fewest: number,
): TableCell[][] | null {
  const drawn = cells
    .flatMap((cell) =>
      (wordsIn.get(cell) ?? []).map((word) => ({ cell, word })),
    )
    .sort((a, b) => a.word.order - b.word.order);
  const rows = splitWhere(drawn, (a, b) => b.cell.from < a.cell.from);
  const stepsUp = drawn.some(({ cell, word }, at) => {
    const before = drawn[at - 1];
    return (
      before &&
      cell.from > before.cell.from &&
      word.y - before.word.y > LEAST_STEP * word.size
    );
  });
  const levels = rows.map((row) => row.map(({ word }) => word.y));
  const descends = levels
    .slice(1)
    .every((ys, at) => Math.max(...ys) < Math.min(...(levels[at] ?? [])));
  // A scan's lines also go back to the left, within one row.
  const opens = rows.every(
    ([{ cell, word }]) => cell === drawn[0]?.cell && !GOES_ON.test(word.text),
  );
  if (rows.length < fewest || !stepsUp || !descends || !opens) return null;
  return rows.map((row) =>
    cells.map((cell) => ({
      ...cell,
      lines: linesOf(
        row.filter((each) => each.cell === cell).map(({ word }) => word),
      ),
    })),
  );
}

function rowsOf(
  { cells: squares }: Grid,
  words: Map<number | undefined, Piece[]>,
): Row[] {
  const cells = new Map<number, TableCell>();
  const rows = squares.flatMap((numbers) => {
    const known = cells.size;
    const row = splitWhere([...numbers.entries()], (a, b) => a[1] !== b[1]).map(
      (run) => {
        const [[from, number]] = run;
        const cell = cells.get(number) ?? {
          from,
          to: from + run.length - 1,
          lines: linesOf(words.get(number) ?? []),
        };
        cells.set(number, cell);
        return cell;
      },
    );
    const isNew = [...cells.values()]
      .slice(known)
      .some(({ lines }) => lines.length > 0);
    return isNew ? [[...new Set(row)]] : [];
  });
  const wordsIn = new Map(
    [...cells].map(([number, cell]) => [cell, words.get(number) ?? []]),
  );
  const isMerged = (cell: TableCell, at: number): boolean =>
    [rows[at - 1], rows[at + 1]].some((row) => row?.includes(cell));
  const fewest = rows.length > 2 ? 4 : 2;
  return rows.flatMap((row, at): Row[] => {
    if (row.length === 1) return row.flatMap(({ lines }) => lines);
    return row.some((cell) => isMerged(cell, at))
      ? [row]
      : (drawnRows(row, wordsIn, fewest) ?? unruledRows(row, fewest));
  });
}

/** The borders on a map also meet, but what they enclose has any shape. */
function areBoxes(
  { cells }: Grid,
  words: Map<number | undefined, Piece[]>,
): boolean {
  const reach = new Map<number, string>();
  return cells.every((row) =>
    [...new Set(row)]
      .filter((cell) => words.has(cell))
      .every((cell) => {
        const here = `${row.indexOf(cell)} ${row.lastIndexOf(cell)}`;
        const above = reach.get(cell) ?? here;
        reach.set(cell, here);
        return above === here;
      }),
  );
}

/** The number of the cell that a word stands in, if any. */
export function cellOf(
  word: Piece,
  { xs, ys, cells }: Grid,
  turn: number,
): number | undefined {
  const [x, y] = turned(
    (word.left + word.right) / 2,
    word.y + word.size / 3,
    turn - word.turn,
  );
  return cells[ys.findLastIndex((edge) => edge > y)]?.[
    xs.findLastIndex((edge) => edge < x)
  ];
}

/** Null when the grid is no table. */
export function ruledTableOf(
  words: Piece[],
  grid: Grid,
  turn: number,
): Table | null {
  const byCell = groupBy(words, (word) => cellOf(word, grid, turn));
  if (!areBoxes(grid, byCell)) return null;
  const rows = rowsOf(grid, byCell);
  const withCells = rows.filter((row) => Array.isArray(row));
  const full = withCells.filter(
    (row) => row.filter(({ lines }) => lines.length > 0).length > 1,
  );
  const loose = rows.filter((row) => !Array.isArray(row) && row.spread);
  const longest = full.length < 2 ? LONGEST_LONE_CELL : LONGEST_CELL;
  if (
    full.length <= loose.length / 2 ||
    withCells.flat().some(({ lines }) => lines.length > longest)
  )
    return null;
  const { xs } = grid;
  return {
    columns: xs.slice(1).map((right, at) => ({ left: xs[at] ?? right, right })),
    rows,
  };
}
