import { hash } from 'node:crypto';
import {
  areaHectares,
  type Boundary,
  type Box,
  boxOf,
  type Position,
  type Ring,
  ringsOf,
} from '@hunting/core/geometry';
import { turnOf } from '@hunting/core/grounds';
import { STEPS_PER_DEGREE } from './import/outlines';

/** The columns of `grounds` that come from its shape. */
export interface MeasuredBoundary {
  boundary: string;
  area_ha: number;
  bbox: Box;
}

export function measured(boundary: Boundary): MeasuredBoundary {
  return {
    boundary: JSON.stringify(boundary),
    area_ha: Number(areaHectares(boundary).toFixed(4)),
    bbox: boxOf(boundary),
  };
}

/** Starts at the most westerly corner, and runs anticlockwise. */
function digestOfRing(ring: Ring): string {
  const corners = ring.slice(1);
  if (turnOf(ring) < 0) corners.reverse();
  let start = 0;
  corners.forEach(([lon, lat], index) => {
    const [leastLon, leastLat] = corners[start] as Position;
    if (lon < leastLon || (lon === leastLon && lat < leastLat)) start = index;
  });
  const steps = new Int32Array(corners.length * 2);
  for (let index = 0; index < corners.length; index += 1) {
    const corner = corners[(start + index) % corners.length] as Position;
    steps[2 * index] = Math.round(corner[0] * STEPS_PER_DEGREE);
    steps[2 * index + 1] = Math.round(corner[1] * STEPS_PER_DEGREE);
  }
  return hash('sha1', Buffer.from(steps.buffer));
}

/** The same for the same shape, though each export may order, start and wind its rings anew. */
export function digestOf(boundary: Boundary): string {
  return hash('sha1', ringsOf(boundary).map(digestOfRing).sort().join());
}
