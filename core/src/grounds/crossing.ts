import Flatbush from 'flatbush';
import {
  type Boundary,
  type EdgeRun,
  edgeRunsOf,
  type Position,
} from '../geometry';

const EDGES_PER_RUN = 12;

function side(a: Position, b: Position, c: Position): number {
  return Math.sign(
    (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]),
  );
}

/** Whether two edges that touch run along each other. */
function overlap(a: Position, b: Position, c: Position, d: Position): boolean {
  const axis = a[0] === b[0] ? 1 : 0;
  return (
    side(a, b, c) === 0 &&
    side(a, b, d) === 0 &&
    Math.max(c[axis], d[axis]) > Math.min(a[axis], b[axis]) &&
    Math.min(c[axis], d[axis]) < Math.max(a[axis], b[axis])
  );
}

function meetings(first: EdgeRun, second: EdgeRun): number {
  let count = 0;
  const sameRing = first.ring === second.ring;
  const lastEdge = first.ring.length - 2;
  const { box } = second;
  for (let i = first.from; i < first.to; i += 1) {
    const a = first.ring[i] as Position;
    const b = first.ring[i + 1] as Position;
    const west = Math.min(a[0], b[0]);
    const east = Math.max(a[0], b[0]);
    const south = Math.min(a[1], b[1]);
    const north = Math.max(a[1], b[1]);
    if (east < box[0] || north < box[1] || west > box[2] || south > box[3]) {
      continue;
    }
    // Neighbouring edges always share a corner, and the last edge neighbours the first.
    const from = sameRing ? Math.max(second.from, i + 2) : second.from;
    const to = sameRing && i === 0 ? Math.min(second.to, lastEdge) : second.to;
    for (let j = from; j < to; j += 1) {
      const c = second.ring[j] as Position;
      const d = second.ring[j + 1] as Position;
      if (
        (c[0] < west && d[0] < west) ||
        (c[0] > east && d[0] > east) ||
        (c[1] < south && d[1] < south) ||
        (c[1] > north && d[1] > north)
      ) {
        continue;
      }
      const straddle = Math.max(
        side(a, b, c) * side(a, b, d),
        side(c, d, a) * side(c, d, b),
      );
      // Two rings may touch at a point. They may not share an edge, nor may one touch itself.
      if (straddle < 0 || (straddle === 0 && (sameRing || overlap(a, b, c, d))))
        count += 1;
    }
  }
  return count;
}

/**
 * How often a ring meets itself or crosses another, counted until `enough` is reached.
 * Rings must not repeat a corner in a row.
 */
export function countCrossings(boundary: Boundary, enough: number): number {
  const runs = edgeRunsOf(boundary, EDGES_PER_RUN);
  const tree = new Flatbush(runs.length, 8);
  for (const { box } of runs) tree.add(...box);
  tree.finish();
  let count = 0;
  for (const [id, run] of runs.entries()) {
    for (const other of tree.search(...run.box)) {
      if (other >= id) count += meetings(run, runs[other] as EdgeRun);
    }
    if (count >= enough) break;
  }
  return count;
}

export function crossesItself(boundary: Boundary): boolean {
  return countCrossings(boundary, 1) > 0;
}
