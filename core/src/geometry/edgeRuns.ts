import { type Box, boxOfPositions } from './box';
import { type Boundary, polygonsOf, type Ring } from './shapes';

/** Neighbouring edges of one ring, indexed by the box that they share. */
export interface EdgeRun {
  ring: Ring;
  from: number;
  to: number;
  box: Box;
  /** The outline of the part that this ring belongs to. */
  outline: Ring;
}

export function edgeRunsOf(boundary: Boundary, edgesPerRun: number): EdgeRun[] {
  const runs: EdgeRun[] = [];
  for (const rings of polygonsOf(boundary)) {
    for (const ring of rings) {
      const edges = ring.length - 1;
      for (let from = 0; from < edges; from += edgesPerRun) {
        const to = Math.min(from + edgesPerRun, edges);
        const box = boxOfPositions(ring.slice(from, to + 1));
        runs.push({ ring, from, to, box, outline: rings[0] as Ring });
      }
    }
  }
  return runs;
}
