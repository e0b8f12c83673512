import { splitWhere, turned, unionOf, type Rule, type Span } from './shapes';

/** Rules this many points apart meet, or are one. */
const NEAR = 3;
/** A page with more rules than this in one direction is a map or a chart. */
const MOST_RULES = 1500;
const MOST_SQUARES = 20_000;

/** A rule at `at` on one axis, which runs from `left` to `right` on the other. */
export type Stroke = Span & { at: number };
export interface Strokes {
  across: Stroke[];
  down: Stroke[];
}

export interface Grid {
  /** The edges of columns from the left, and of rows from the top. */
  xs: number[];
  ys: number[];
  /** The number of the cell that each square is part of, by row and column. */
  cells: number[][];
}

function merged(strokes: Stroke[]): Stroke[] {
  const all = splitWhere(
    strokes.sort((a, b) => a.at - b.at),
    (_, stroke, [first]) => stroke.at - first.at > NEAR,
  )
    .flatMap((level) =>
      unionOf(level, NEAR).map((span) => ({ ...span, at: level[0].at })),
    )
    .filter(({ left, right }) => right - left > 2 * NEAR);
  return all.length > MOST_RULES ? [] : all;
}

/** The level and upright rules, as text with this turn sees them. */
export function strokesOf(rules: Rule[], turn: number): Strokes {
  const across: Stroke[] = [];
  const down: Stroke[] = [];
  for (const rule of rules) {
    const [x1, y1] = turned(rule.x1, rule.y1, turn);
    const [x2, y2] = turned(rule.x2, rule.y2, turn);
    const [width, height] = [Math.abs(x2 - x1), Math.abs(y2 - y1)];
    if (height < 1 && width > height)
      across.push({ at: y1, left: Math.min(x1, x2), right: Math.max(x1, x2) });
    else if (width < 1 && height > width)
      down.push({ at: x1, left: Math.min(y1, y2), right: Math.max(y1, y2) });
  }
  return { across: merged(across), down: merged(down) };
}

const reaches = ({ left, right }: Span, at: number): boolean =>
  at > left - NEAR && at < right + NEAR;

/** Union-find over the numbers below `count`. */
function sets(count: number): {
  of(item: number): number;
  join(a: number, b: number): void;
} {
  const parents = Array.from({ length: count }, (_, item) => item);
  const of = (item: number): number => {
    let root = item;
    while (parents[root] !== root) root = parents[root] ?? root;
    return (parents[item] = root);
  };
  return { of, join: (a, b) => void (parents[of(b)] = of(a)) };
}

/** Where the strokes stand, and where those that cross them end, since a table may have no frame. */
function edgesOf(strokes: Stroke[], crossing: Stroke[]): number[] {
  const edges = [...new Set(strokes.map(({ at }) => at))].sort((a, b) => a - b);
  const first = Math.min(...crossing.map(({ left }) => left));
  const last = Math.max(...crossing.map(({ right }) => right));
  if (first < (edges[0] ?? 0) - 2 * NEAR) edges.unshift(first);
  if (last > (edges.at(-1) ?? 0) + 2 * NEAR) edges.push(last);
  return edges;
}

function gridOf({ across, down }: Strokes): Grid[] {
  const xs = edgesOf(down, across);
  const ys = edgesOf(across, down).reverse();
  const [columns, rows] = [xs.length - 1, ys.length - 1];
  if (columns < 1 || rows < 1 || columns * rows > MOST_SQUARES) return [];
  const borders = (edges: number[], strokes: Stroke[]): Stroke[][] =>
    edges.map((edge) => strokes.filter(({ at }) => at === edge));
  const [lefts, tops] = [borders(xs, down), borders(ys, across)];
  const isOpen = (
    strokes: Stroke[] = [],
    edges: number[],
    at: number,
  ): boolean =>
    !strokes.some(
      (stroke) =>
        reaches(stroke, edges[at] ?? 0) && reaches(stroke, edges[at + 1] ?? 0),
    );
  const cells = sets(columns * rows);
  for (let square = 0; square < columns * rows; square++) {
    const [row, column] = [Math.floor(square / columns), square % columns];
    if (column > 0 && isOpen(lefts[column], ys, row))
      cells.join(square - 1, square);
    if (row > 0 && isOpen(tops[row], xs, column))
      cells.join(square - columns, square);
  }
  return [
    {
      xs,
      ys,
      cells: ys
        .slice(1)
        .map((_, row) =>
          xs.slice(1).map((_, column) => cells.of(row * columns + column)),
        ),
    },
  ];
}

/** One grid for each set of rules that meet, the smallest first. */
export function gridsOf({ across, down }: Strokes): Grid[] {
  const meeting = sets(across.length + down.length);
  across.forEach((level, a) =>
    down.forEach((upright, d) => {
      if (reaches(level, upright.at) && reaches(upright, level.at))
        meeting.join(a, across.length + d);
    }),
  );
  const area = ({ xs, ys }: Grid): number =>
    ((xs.at(-1) ?? 0) - (xs[0] ?? 0)) * ((ys[0] ?? 0) - (ys.at(-1) ?? 0));
  return [...new Set(across.map((_, a) => meeting.of(a)))]
    .map((set) => ({
      across: across.filter((_, a) => meeting.of(a) === set),
      down: down.filter((_, d) => meeting.of(across.length + d) === set),
    }))
    .filter((strokes) => strokes.down.length > 0)
    .flatMap(gridOf)
    .sort((a, b) => area(a) - area(b));
}
