import type { Box } from './box';
import { METRES_PER_DEGREE, RADIANS } from './measure';

/** The side of a map tile, and so of the whole world at zoom 0, in points. */
export const TILE_SIZE = 256;
const MERCATOR_LAT_LIMIT = 85.05112878;

/** Web Mercator, from 0 at the world's west edge to 1 at its east. */
export function worldX(lon: number): number {
  return (lon + 180) / 360;
}

/** Web Mercator, from 0 at the world's north edge to 1 at its south. */
export function worldY(lat: number): number {
  const limited = Math.min(
    Math.max(lat, -MERCATOR_LAT_LIMIT),
    MERCATOR_LAT_LIMIT,
  );
  return 0.5 - Math.atanh(Math.sin(limited * RADIANS)) / (2 * Math.PI);
}

export function lonAt(x: number): number {
  return x * 360 - 180;
}

export function latAt(y: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;
}

export function metresPerPoint(lat: number, zoom: number): number {
  return (
    (360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS)) /
    (TILE_SIZE * 2 ** zoom)
  );
}

/** The zoom at which a box is this many points wide. */
export function zoomOfBox([west, , east]: Box, widthPoints: number): number {
  return Math.log2(widthPoints / TILE_SIZE / (worldX(east) - worldX(west)));
}
