import {
  bearingDegrees,
  type BoundaryIndex,
  type CompassPoint,
  compassPoint,
} from '../geometry';
import { type Fix, hasLowAccuracy } from './fix';

export type Side = 'inside' | 'outside';

export interface Verdict {
  /** Null when the fix is too coarse to name a side at all. */
  side: Side | null;
  metresToEdge: number;
  edgeDirection: CompassPoint;
  /** False when the boundary passes through the accuracy circle. */
  certain: boolean;
}

/** Phones overstate their accuracy under trees, so a crossing needs at least this much. */
const CROSSING_MARGIN_METRES = 5;

export function judgeFix(fix: Fix, ground: BoundaryIndex): Verdict {
  const { inside, metresToEdge, nearestEdgePoint } = ground.locate(fix);
  const side = inside ? 'inside' : 'outside';
  return {
    side: hasLowAccuracy(fix) ? null : side,
    metresToEdge,
    edgeDirection: compassPoint(bearingDegrees(fix, nearestEdgePoint)),
    certain: fix.accuracy !== null && metresToEdge > fix.accuracy,
  };
}

/** The side that the hunter is known to be on. Jitter along the edge leaves it as it was. */
export function settledSide(
  previous: Side | null,
  verdict: Verdict,
): Side | null {
  const isClear =
    verdict.certain && verdict.metresToEdge > CROSSING_MARGIN_METRES;
  return isClear && verdict.side ? verdict.side : previous;
}
