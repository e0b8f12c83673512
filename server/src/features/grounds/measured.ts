import { createHash } from 'node:crypto';
import {
  areaHectares,
  type Boundary,
  type Box,
  boxOf,
} from '@hunting/core/geometry';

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

export function digestOf(boundaryText: string): string {
  return createHash('sha1').update(boundaryText).digest('base64url');
}
