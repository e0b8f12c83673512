import simplify from 'simplify-js';
import { boxOf, centreOf } from './box';
import { METRES_PER_DEGREE, RADIANS } from './measure';
import {
  type Boundary,
  boundaryOf,
  polygonsOf,
  type Position,
  type Ring,
  vertexCount,
} from './shapes';

const FINEST_TOLERANCE_METRES = 0.5;
const COARSEST_TOLERANCE_METRES = 2_000;
const SMALLEST_RING = 4;

function simplifyRing(ring: Ring, metres: number, lonScale: number): Ring {
  const points = ring.map((position) => ({
    x: position[0] * lonScale,
    y: position[1],
    position,
  }));
  const kept = simplify(points, metres / METRES_PER_DEGREE) as typeof points;
  if (kept.length >= SMALLEST_RING) return kept.map(({ position }) => position);
  // A small enclave stays on the map as a triangle rather than vanishing.
  const third = (ring.length - 1) / 3;
  return [0, 1, 2, 0].map(
    (corner) => ring[Math.round(corner * third)] as Position,
  );
}

/** Every part and hole is kept. For drawing only: never test a position against the result. */
function simplifyBoundary(
  boundary: Boundary,
  toleranceMetres: number,
): Boundary {
  const lonScale = Math.cos(centreOf(boxOf(boundary)).lat * RADIANS);
  return boundaryOf(
    polygonsOf(boundary).map((rings) =>
      rings.map((ring) => simplifyRing(ring, toleranceMetres, lonScale)),
    ),
  );
}

/** The most faithful drawing that has about `maxVertices` or fewer. */
export function simplifyForDrawing(
  boundary: Boundary,
  maxVertices = 4_000,
): Boundary {
  let drawing = boundary;
  for (
    let metres = FINEST_TOLERANCE_METRES;
    metres < COARSEST_TOLERANCE_METRES && vertexCount(drawing) > maxVertices;
    metres *= 2
  ) {
    drawing = simplifyBoundary(drawing, metres);
  }
  return drawing;
}
