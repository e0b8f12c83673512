/** What a page is made of, from glyphs up to tables. Lengths are in points, and `y` grows upwards. */

/** A glyph, or a word that ends in a space. It is measured along its own writing. */
export interface TextRun {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  width: number;
  size: number;
  font?: string;
  /** Degrees by which the writing is turned anticlockwise. */
  turn?: number;
}

/** A straight line that may border a cell. */
export interface Rule {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

export interface Span {
  left: number;
  right: number;
}

/** A word, or words that follow each other closely. */
export interface Piece extends Span {
  text: string;
  y: number;
  size: number;
  font?: string;
  turn: number;
  /** Its place in the order of drawing. */
  order: number;
  /** Set on a piece that only keeps the place of a ruled table or a box among the text. */
  blocks?: Block[];
  bottom?: number;
}

export interface Line extends Span {
  text: string;
  y: number;
  size: number;
  font?: string;
  /** It has a gap too wide for prose. */
  spread: boolean;
}

export interface TableCell {
  /** Its first and last column. */
  from: number;
  to: number;
  lines: Line[];
  heading?: TableCell[][];
}

export interface Table {
  columns: Span[];
  /** A cell that is merged downwards stands in each of its rows. Prose may stand between rows. */
  rows: (TableCell[] | Line)[];
}

export type Block = Line | Table;

export const isTable = (block: Block): block is Table => 'rows' in block;

export const overlap = (a: Span, b: Span): boolean =>
  a.left < b.right && b.left < a.right;

export function turned(x: number, y: number, turn: number): [number, number] {
  if (turn === 0) return [x, y];
  const angle = (turn * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [x * cos + y * sin, y * cos - x * sin];
}

export function median(values: number[]): number {
  return values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
}

export function groupBy<Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export type Some<Item> = [Item, ...Item[]];

/** Cuts a list wherever `parts` holds for an item and the one before it. */
export function splitWhere<Item>(
  items: Item[],
  parts: (before: Item, item: Item, group: Some<Item>) => boolean,
): Some<Item>[] {
  const groups: Some<Item>[] = [];
  let before: Item | undefined;
  for (const item of items) {
    const group = groups.at(-1);
    if (group && before !== undefined && !parts(before, item, group))
      group.push(item);
    else groups.push([item]);
    before = item;
  }
  return groups;
}

/** What the spans cover together, from left to right. Gaps under `gap` are closed. */
export function unionOf(spans: Span[], gap: number): Span[] {
  const union: Span[] = [];
  for (const { left, right } of spans.toSorted((a, b) => a.left - b.left)) {
    const last = union.at(-1);
    if (last && left - last.right < gap)
      last.right = Math.max(last.right, right);
    else union.push({ left, right });
  }
  return union;
}
