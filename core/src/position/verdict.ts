import {
  bearingDegrees,
  type BoundaryIndex,
  type CompassPoint,
  compassPoint,
} from '../geometry';
import { type Fix, hasLowAccuracy } from './fix';

export type Side = 'inside' | 'outside';

export interface SideVerdict {
  /** Null when the fix is too coarse to name a side at all. */
  side: Side | null;
  metresToEdge: number;
  /** False when the edge passes through the accuracy circle. */
  certain: boolean;
}

export interface Verdict extends SideVerdict {
  edgeDirection: CompassPoint;
}

/** Phones overstate their accuracy under trees, so a crossing needs at least this much. */
const CROSSING_MARGIN_METRES = 5;

/** The one rule of accuracy, for a boundary and for a zone. */
export function judgeSide(
  fix: Fix,
  inside: boolean,
  metresToEdge: number,
): SideVerdict {
  const side = inside ? 'inside' : 'outside';
  return {
    side: hasLowAccuracy(fix) ? null : side,
    metresToEdge,
    certain: fix.accuracy !== null && metresToEdge > fix.accuracy,
  };
}

export function judgeFix(fix: Fix, ground: BoundaryIndex): Verdict {
  const { inside, metresToEdge, nearestEdgePoint } = ground.locate(fix);
  return {
    ...judgeSide(fix, inside, metresToEdge),
    edgeDirection: compassPoint(bearingDegrees(fix, nearestEdgePoint)),
  };
}

/** The side that the hunter is known to be on. Jitter along the edge leaves it as it was. */
export function settledSide(
  previous: Side | null,
  verdict: SideVerdict,
): Side | null {
  const isClear =
    verdict.certain && verdict.metresToEdge > CROSSING_MARGIN_METRES;
  return isClear && verdict.side ? verdict.side : previous;
}
