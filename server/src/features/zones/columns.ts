import type { Box } from '@hunting/core/geometry';
import {
  boxOfGeometry,
  verticesOf,
  type ZoneGeometry,
} from '@hunting/core/zones';
import { raw } from '../../database';

/** What drawn zones and layers have besides their id and name. */
export const termColumns = raw('kind, buffer_m, valid_from, valid_to, note');

export interface ShapeColumns {
  geometry: string;
  bbox: Box;
  vertices: number;
}

export function shapeColumns(geometry: ZoneGeometry): ShapeColumns {
  return {
    geometry: JSON.stringify(geometry),
    bbox: boxOfGeometry(geometry),
    vertices: verticesOf(geometry),
  };
}
