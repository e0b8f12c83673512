import {
  type Boundary,
  boundaryOf,
  polygonsOf,
  type Position,
  vertexCount,
} from '@hunting/core/geometry';
import type { Ticket } from '../../WaitingLine';
import { runInWorker } from '../../workerPool';
import { closeRings, isSound } from './import/soundness';
import { measured, type MeasuredBoundary } from './measured';

/** Checking this many takes milliseconds at worst, so other requests are not held up. */
const VERTICES_WITHOUT_WORKER = 2_000;
const REPAIR_LIMITS = { seconds: 45, megabytes: 600 };

/** Copies only where it must: a large ground has 100,000 of these. */
export function withoutHeight(position: Position): Position {
  return position.length === 2 ? position : [position[0], position[1]];
}

/** A boundary that a member sent, without heights, repaired if it needs it, and measured. */
export async function soundColumns(
  given: Boundary,
  ticket: Ticket,
): Promise<MeasuredBoundary> {
  const polygons = closeRings(
    polygonsOf(given).map((rings) =>
      rings.map((ring) => ring.map(withoutHeight)),
    ),
  );
  const boundary =
    given.type === 'Polygon'
      ? boundaryOf(polygons)
      : { ...given, coordinates: polygons };
  const quick =
    polygons.length > 0 && vertexCount(boundary) <= VERTICES_WITHOUT_WORKER;
  return quick && isSound(boundary)
    ? measured(boundary)
    : runInWorker('groundRepair', polygons, { ...REPAIR_LIMITS, ticket });
}
