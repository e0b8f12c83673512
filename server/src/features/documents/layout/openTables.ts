/** Tables whose columns are parted by nothing but space. */
import type { Stroke } from './grids';
import { GUTTER, lineOf, partsOf, UNFINISHED, type Strip } from './lines';
import {
  groupBy,
  overlap,
  splitWhere,
  unionOf,
  type Line,
  type Span,
  type Table,
  type TableCell,
} from './shapes';

/** A smaller step comes from cells that are centred on a taller one. */
const HALF_LINE = 0.9;

/** One line across the table. */
interface Tier {
  line: Line;
  cells: TableCell[];
  /** When its first and last pieces are drawn. */
  begun: number;
  ended: number;
}

/** The fullest lines set the columns, so a merged cell cannot join two. */
function columnsOf(all: Strip[]): Span[] {
  const strips = all.filter((strip) => strip.length > 1);
  const alike = [...groupBy(strips, (strip) => strip.length)]
    .sort((a, b) => b[0] - a[0])
    .map(([, same]) => same);
  const fullest =
    alike.find((same) => same.length >= Math.max(2, strips.length / 5)) ??
    alike[0] ??
    [];
  const set = unionOf(fullest.flat(), 1);
  const others = strips
    .flat()
    .filter((piece) => !set.some((column) => overlap(column, piece)));
  const columns = unionOf([...set, ...others], 1);
  // A heading that is aligned otherwise than its cells may not touch them.
  const users = (column: Span): Strip[] =>
    strips.filter((strip) => strip.some((piece) => overlap(column, piece)));
  const [top] = strips;
  const isHeadingOnly = (column: Span): boolean =>
    users(column).every((strip) => strip === top);
  const isUnheaded = (column: Span): boolean =>
    users(column).every((strip) => strip !== top);
  const heads = (heading: Span, cells?: Span): boolean =>
    cells !== undefined && isHeadingOnly(heading) && isUnheaded(cells);
  return splitWhere(
    columns,
    (a, b, group) =>
      group.length > 1 ||
      !(
        heads(a, b) ||
        (heads(b, a) && !heads(b, columns[columns.indexOf(b) + 1]))
      ),
  ).map((group) => ({
    left: group[0].left,
    right: (group.at(-1) ?? group[0]).right,
  }));
}

function tierOf(strip: Strip, columns: Span[]): Tier {
  const placed = strip.map((piece) => {
    const from = columns.findIndex((column) => overlap(column, piece));
    const to = columns.findLastIndex((column) => overlap(column, piece));
    const nearest = Math.max(
      0,
      columns.findLastIndex(({ left }) => left < piece.left),
    );
    return from < 0
      ? { piece, from: nearest, to: nearest }
      : { piece, from, to };
  });
  const cells = splitWhere(placed, (a, b) => b.from > a.to).map((group) => ({
    from: group[0].from,
    to: Math.max(...group.map(({ to }) => to)),
    lines: [lineOf(group.map(({ piece }) => piece) as Strip)],
  }));
  const orders = strip.map(({ order }) => order);
  return {
    line: lineOf(strip),
    cells,
    begun: Math.min(...orders),
    ended: Math.max(...orders),
  };
}

const textOf = ({ lines }: TableCell): string => lines[0]?.text ?? '';
const isLower = (cell: TableCell): boolean => /^[\p{Ll}(]/u.test(textOf(cell));
const hasCells = ({ cells }: Tier): boolean => cells.length > 1;
const isWide = ({ cells }: Tier): boolean =>
  cells.length === 1 && cells.some(({ from, to }) => to > from);

/** The distance between two baselines, in text sizes. */
const stepOf = (a: Tier, b: Tier): number =>
  (a.line.y - b.line.y) / Math.max(a.line.size, b.line.size);

/** The widest step that may be a wrapped line's. */
function wrapStepOf(steps: number[]): number {
  const whole = steps.filter((step) => step > HALF_LINE);
  const least = Math.min(...whole);
  return least < 1.7 && Math.max(...whole) > 1.12 * least ? 1.12 * least : 1.4;
}

/** Drawn cell by cell, a cell's second line comes before the next cell's first. */
const interleaves = (row: Tier[], tier?: Tier): boolean =>
  row.some(({ ended }) => tier && ended > tier.begun);

/** Tells a new row from a wrapped line: by rules, the order of drawing, spacing, and last the words. */
function tiersByRow(tiers: Tier[], rules: Stroke[]): Tier[][] {
  const isRuled = (a: Tier, b: Tier): boolean =>
    rules.some(({ at }) => at < a.line.y && at > b.line.y);
  const pairs = tiers
    .slice(1)
    .map((tier, at): [Tier, Tier] => [tiers[at] ?? tier, tier]);
  const wrapStep = wrapStepOf(pairs.map((pair) => stepOf(...pair)));
  const fullLines = tiers.filter(
    ({ cells }) => cells.length > 1 && cells[0]?.from === 0,
  );
  // A caption, a note and the headings stand apart also where the rows do not.
  const partings = pairs
    .slice(tiers.findIndex(hasCells), tiers.findLastIndex(hasCells))
    .filter((pair) => isRuled(...pair) || stepOf(...pair) > wrapStep).length;
  const rowsAreParted =
    partings >=
    (fullLines.length > 2 ? Math.max(2, (fullLines.length - 1) / 2) : 1);
  const opensLower =
    fullLines.filter(({ cells: [first] }) => first && isLower(first)).length >
    0.7 * fullLines.length;
  const woven = tiers.filter((tier, at) =>
    interleaves(tiers.slice(0, at), tier),
  );
  const byCells = woven.length > 0 && woven.length < tiers.length - 2;

  return splitWhere(tiers, (above, tier, row) => {
    const step = stepOf(above, tier);
    const { cells } = tier;
    const [first] = cells;
    const filled = new Set(
      row.flatMap((other) => other.cells.map(({ from }) => from)),
    );
    if (!first || isRuled(above, tier) || isWide(above)) return true;
    const hangs = above.cells.some(
      (cell) =>
        UNFINISHED.test(textOf(cell)) &&
        cells.some(({ from }) => from === cell.from),
    );
    const goesOn = hangs || (isLower(first) && !opensLower);
    // A tall first cell may begin above the rest of its row.
    const isOnlyFirst = filled.size === 1 && filled.has(0);
    if (isOnlyFirst && (step < HALF_LINE || (goesOn && step <= wrapStep)))
      return false;
    const next = tiers[tiers.indexOf(tier) + 1];
    if (
      byCells &&
      step <= wrapStep &&
      (interleaves(row, tier) || interleaves(row, next))
    )
      return false;
    if (byCells && (cells.length > 1 || interleaves([tier], next))) return true;
    if (isWide(tier)) return true;
    if (step < HALF_LINE) return false;
    if (step > wrapStep)
      return opensLower || step > 1.6 || !cells.every(isLower);
    if (goesOn) return false;
    if (cells.length === 1) return !rowsAreParted && first.from === 0;
    return rowsAreParted
      ? cells.length >= Math.max(3, filled.size)
      : first.from === 0 || cells.length >= filled.size - 1;
  });
}

function rowOf(tiers: Tier[]): TableCell[] {
  const cells = tiers
    .flatMap((tier) => tier.cells)
    .sort((a, b) => a.from - b.from);
  return splitWhere(cells, (_, cell, group) =>
    group.every(({ to }) => cell.from > to),
  ).map((group) => ({
    from: group[0].from,
    to: Math.max(...group.map(({ to }) => to)),
    lines: group.flatMap(({ lines }) => lines).sort((a, b) => b.y - a.y),
  }));
}

export function openTableOf(band: Strip[], across: Stroke[]): Table {
  const strips = band.map((strip) => partsOf(strip, GUTTER));
  const columns = columnsOf(strips);
  const [left, right] = [columns[0]?.left ?? 0, columns.at(-1)?.left ?? 0];
  const rules = across.filter(
    (rule) => rule.left < left + 10 && rule.right > right,
  );
  const rows = tiersByRow(
    strips.map((strip) => tierOf(strip, columns)),
    rules,
  ).flatMap((tiers): Table['rows'] => {
    const cells = rowOf(tiers);
    // Many lines that never begin a second row are narrow columns of prose.
    if (tiers.length > 3 && tiers.length === band.length)
      return cells.flatMap(({ lines }) => lines);
    return cells.length === 1 &&
      cells.some(({ from, to }) => from === 0 || to > from)
      ? tiers.map(({ line }) => line)
      : [cells];
  });
  return { columns, rows };
}
