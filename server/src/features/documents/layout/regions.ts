/** Puts a page's text in reading order, and tells columns of prose from tables. */
import type { Stroke } from './grids';
import { GUTTER, lineOf, mainOf, partsOf, stripsOf, type Strip } from './lines';
import { openTableOf } from './openTables';
import {
  median,
  overlap,
  splitWhere,
  unionOf,
  type Block,
  type Piece,
  type Span,
} from './shapes';

/** A step of this many text sizes between two lines ends a table or a set of columns. */
const WIDEST_STEP = 3.4;
const LIST_MARKER =
  /^([^\p{L}\p{N}]{1,2}|\(?(\d{1,3}(\.\d+)*\.?[ªº]|[\p{L}\d]{1,3}(\.\d+)*[.)])\.?)$/u;

const bottomOf = (strip: Strip): number =>
  Math.min(...strip.map(({ y, bottom }) => bottom ?? y));

function isFarBelow(floor: number, above: Strip, strip: Strip): boolean {
  const { y, size } = mainOf(strip);
  const alike =
    strip.length === above.length &&
    (strip.length > 2 ||
      (strip.length > 1 &&
        strip.every(
          ({ left }, at) => Math.abs(left - (above[at]?.left ?? 0)) < 1,
        )));
  return floor - y > (alike ? 1.5 : 1) * WIDEST_STEP * size;
}

/** A table and columns of prose may follow each other and share a gutter by chance. */
function changesKind(band: Strip[], columns: Span[], next: Strip[]): boolean {
  if (band.length < 3 || next.length < 3) return false;
  const bridges = (piece: Piece): boolean =>
    columns.filter((column) => overlap(column, piece)).length > 1;
  if (next.every((strip) => strip.some(bridges))) return true;
  return (
    next.every((strip) => partsOf(strip, 2).length > columns.length) &&
    isProse(
      band.flat().filter((piece) => columns[0] && overlap(columns[0], piece)),
    )
  );
}

/** The strips from `start` on that have a gutter in common, and the columns that it parts. */
function bandAt(
  strips: Strip[],
  start: number,
): { band: Strip[]; columns: Span[] } {
  const band: Strip[] = [];
  let columns: Span[] = [];
  let floor = Infinity;
  for (const [at, strip] of strips.slice(start).entries()) {
    const above = band.at(-1);
    const { y, size } = mainOf(strip);
    const wider = unionOf([...columns, ...strip], GUTTER * size);
    if (above && (wider.length < 2 || isFarBelow(floor, above, strip))) break;
    // Columns need not share baselines, but they do stand side by side.
    if (above && columns.length < 2 && floor - y > size) break;
    if (
      floor - y > 1.6 * size &&
      changesKind(band, columns, strips.slice(start + at, start + at + 3))
    )
      break;
    band.push(strip);
    columns = wider;
    floor = Math.min(floor, bottomOf(strip));
  }
  return { band, columns };
}

/** Long lines that fill their column and run on into each other. */
function isProse(pieces: Piece[]): boolean {
  const lines = stripsOf(pieces).map(lineOf);
  const width =
    Math.max(...lines.map(({ right }) => right)) -
    Math.min(...lines.map(({ left }) => left));
  const share = (test: (line: (typeof lines)[number]) => boolean): number =>
    lines.filter(test).length / lines.length;
  return (
    lines.length > 1 &&
    median(lines.map(({ text }) => text.length)) >= 20 &&
    share(({ left, right, spread }) => !spread && right - left > 0.7 * width) >=
      0.5 &&
    share(({ text }) => /^\p{Ll}/u.test(text)) >= 0.25
  );
}

/** How often the drawing crosses from one side of `x` to the other, and one more. */
function turnsOver(drawn: Piece[], x: number): number {
  return splitWhere(drawn, (a, b) => a.left < x !== b.left < x).length;
}

/**
 * The first column that is read after the one before it, not row by row with it. Else -1. A table
 * is drawn a row at a time and prose a column at a time, though some programs do the opposite.
 */
function firstColumnApart(band: Strip[], columns: Span[]): number {
  const drawn = band.flat().sort((a, b) => a.order - b.order);
  const turns = columns.map(({ left }) => turnsOver(drawn, left));
  const isApart = (count: number): boolean =>
    count <= Math.max(3, band.length / 5);
  const within = (column?: Span): Piece[] =>
    drawn.filter(
      ({ left }) => column && left >= column.left && left <= column.right,
    );
  return columns.findIndex((after, at) => {
    if (at === 0) return false;
    const sides = [within(columns[at - 1]), within(after)];
    if (sides.flat().some(({ blocks }) => blocks)) return true;
    const count = turns[at] ?? 0;
    const prose = sides.filter(isProse).length;
    const shorter = Math.min(...sides.map((side) => stripsOf(side).length));
    // Drawn in turns of several lines, prose is a table's cells.
    if (!isApart(count) || (shorter < 2 && count > 2))
      return prose === 2 && count > 1.4 * shorter;
    const level = band.filter(
      (strip) =>
        strip[0].left < after.left &&
        strip.some(({ left }) => left >= after.left),
    ).length;
    return (
      band.length > 1 &&
      (prose > 0 || level < 0.9 * shorter || !turns.every(isApart))
    );
  });
}

function isList(band: Strip[], columns: Span[]): boolean {
  const marks = band
    .flat()
    .filter(({ right }) => right <= (columns[0]?.right ?? 0));
  return (
    columns.length === 2 && marks.every(({ text }) => LIST_MARKER.test(text))
  );
}

/** Gaps in justified prose can line up by chance, but only narrow ones and not for long. */
function isTable(band: Strip[], columns: Span[]): boolean {
  const { size } = mainOf(band.flat() as Strip);
  const widest =
    Math.max(
      ...columns
        .slice(1)
        .map(({ left }, at) => left - (columns[at]?.right ?? 0)),
    ) / size;
  const rows = band.filter((strip) => partsOf(strip, GUTTER).length > 1).length;
  if (rows < 2)
    return (
      widest > 3 &&
      band.some((strip) => partsOf(strip, 2).length > 2) &&
      band.flat().every(({ text }) => text.length < 50)
    );
  return rows > 2 || widest > 2;
}

/** A cell may begin above the rest of its row. It is then drawn after the row's first cell. */
function takeTallerCells(above: Strip[], table: Piece[]): Strip[] {
  const [first] = table;
  const taken: Strip[] = [];
  for (let strip; first && (strip = above.at(-1)); above.pop()) {
    const { y, size } = mainOf(strip);
    const isCell = (piece: Piece): boolean =>
      piece.order > first.order &&
      piece.left > first.right &&
      table.some(
        (other) =>
          overlap(other, piece) &&
          other.order > piece.order &&
          y - other.y < WIDEST_STEP * size,
      );
    if (y - (taken[0]?.[0] ?? first).y > 1.5 * size || !strip.every(isCell))
      break;
    taken.unshift(strip);
  }
  return taken;
}

export function blocksOf(pieces: Piece[], across: Stroke[]): Block[] {
  const strips = stripsOf(pieces);
  const blocks: Block[] = [];
  /** The strips just above, each of which is one block so far. */
  let plain: Strip[] = [];
  for (let at = 0; at < strips.length;) {
    const { band, columns } = bandAt(strips, at);
    const all = band.flat();
    const candidate = columns.length > 1 && !isList(band, columns);
    const cut = candidate ? firstColumnApart(band, columns) : -1;
    if (cut > 0) {
      const [edge = 0, start = 0] = [
        columns[cut - 1]?.right,
        columns[cut]?.left,
      ];
      // Just left of the second column, since the first one's lines may be ragged.
      const gutter = start - Math.min(2, (start - edge) / 2);
      // One column may begin higher than the other.
      for (
        let below = band[0], above;
        below && (above = plain.pop());
        below = above
      ) {
        if (
          above.some(({ left, right }) => left <= gutter && right > gutter) ||
          isFarBelow(bottomOf(above), above, below)
        )
          break;
        all.push(...above);
        blocks.pop();
      }
      blocks.push(
        ...blocksOf(
          all.filter(({ left }) => left <= gutter),
          across,
        ),
        ...blocksOf(
          all.filter(({ left }) => left > gutter),
          across,
        ),
      );
    } else if (candidate && isTable(band, columns)) {
      const taller = takeTallerCells(plain, all);
      blocks.length -= taller.length;
      blocks.push(openTableOf([...taller, ...band], across));
    } else {
      const strip = strips[at++] ?? [];
      const text = strip.filter((piece) => !piece.blocks);
      if (text.length > 0) blocks.push(lineOf(text as Strip));
      blocks.push(...strip.flatMap((piece) => piece.blocks ?? []));
      if (text.length < strip.length) plain = [];
      else plain.push(text as Strip);
      continue;
    }
    plain = [];
    at += band.length;
  }
  return blocks;
}
