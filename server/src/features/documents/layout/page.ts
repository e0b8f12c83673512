import { gridsOf, strokesOf, type Grid, type Stroke } from './grids';
import { phrasesOf, stripsOf } from './lines';
import { blocksOf } from './regions';
import { cellOf, ruledTableOf } from './ruledTables';
import {
  groupBy,
  type Block,
  type Piece,
  type Rule,
  type TextRun,
} from './shapes';
import { wordsOf } from './words';

/** A box with fewer lines may be one cell of a table. */
const SHORTEST_BOX = 10;

function flowOf(pieces: Piece[], across: Stroke[]): Block[] {
  const words = pieces.filter(({ blocks }) => !blocks);
  return blocksOf(
    [...phrasesOf(words), ...pieces.filter(({ blocks }) => blocks)],
    across,
  );
}

/** Lays out a ruled table or a box by itself, and leaves one piece in the place of its words. */
function withGridRead(
  pieces: Piece[],
  grid: Grid,
  turn: number,
  across: Stroke[],
): Piece[] {
  const { xs, ys } = grid;
  const isBox = xs.length === 2;
  const inside = pieces.filter(
    (piece) =>
      (isBox ? piece.turn === turn : !piece.blocks) &&
      cellOf(piece, grid, turn) !== undefined,
  );
  const first = inside.find((piece) => piece.turn === turn);
  if (!first || (isBox && stripsOf(inside).length < SHORTEST_BOX))
    return pieces;
  const table = isBox ? null : ruledTableOf(inside, grid, turn);
  if (!isBox && !table) return pieces;
  const taken = new Set(inside);
  return [
    ...pieces.filter((piece) => !taken.has(piece)),
    {
      ...first,
      text: '',
      left: (xs[0] ?? 0) + 2,
      right: (xs.at(-1) ?? 0) - 2,
      y: (ys[0] ?? 0) - first.size,
      bottom: ys.at(-1),
      blocks: table ? [table] : flowOf(inside, across),
    },
  ];
}

/** A page's lines and tables in reading order. Text that runs the way most of it does comes first. */
export function layOut(runs: TextRun[], rules: Rule[]): Block[] {
  let pieces = wordsOf(runs);
  const turns = [...groupBy(pieces, ({ turn }) => turn)].sort(
    (a, b) => b[1].length - a[1].length,
  );
  return turns.flatMap(([turn]) => {
    const strokes = strokesOf(turn % 90 === 0 ? rules : [], turn);
    for (const grid of gridsOf(strokes))
      pieces = withGridRead(pieces, grid, turn, strokes.across);
    const own = pieces.filter((piece) => piece.turn === turn);
    pieces = pieces.filter((piece) => piece.turn !== turn);
    return flowOf(own, strokes.across);
  });
}
