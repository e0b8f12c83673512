import {
  type Box,
  latAt,
  lonAt,
  type Point,
  TILE_SIZE,
  worldX,
  worldY,
} from '@hunting/core/geometry';
import type { Size } from './types';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
const CLOSEST_FIT_ZOOM = 18.5;
const FIT_MARGIN = 28;

/** The parts of the map that other controls cover, in points. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}
export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

function viewAt(
  x: number,
  y: number,
  zoom: number,
  size: Size,
  insets: Insets,
): Box {
  const world = TILE_SIZE * 2 ** zoom;
  const west = x - (size.width + insets.left - insets.right) / 2 / world;
  const north = y - (size.height + insets.top - insets.bottom) / 2 / world;
  return [
    lonAt(west),
    latAt(north + size.height / world),
    lonAt(west + size.width / world),
    latAt(north),
  ];
}

/** The whole view when a point is in the middle of its uncovered part. */
export function viewAround(
  point: Point,
  zoom: number,
  size: Size,
  insets: Insets,
): Box {
  return viewAt(worldX(point.lon), worldY(point.lat), zoom, size, insets);
}

/** The whole view when a box just fits its uncovered part. */
export function viewFitting(
  [west, south, east, north]: Box,
  size: Size,
  insets: Insets,
): Box {
  const [left, right, top, bottom] = [
    worldX(west),
    worldX(east),
    worldY(north),
    worldY(south),
  ];
  const room = (whole: number, covered: number): number =>
    Math.max(whole - covered - 2 * FIT_MARGIN, whole / 3);
  const world = Math.min(
    room(size.width, insets.left + insets.right) / (right - left),
    room(size.height, insets.top + insets.bottom) / (bottom - top),
  );
  const zoom = Math.max(
    MIN_ZOOM,
    Math.min(Math.log2(world / TILE_SIZE), CLOSEST_FIT_ZOOM),
  );
  return viewAt((left + right) / 2, (top + bottom) / 2, zoom, size, insets);
}

export function middleOfView([west, south, east, north]: Box): Point {
  return {
    lat: latAt((worldY(south) + worldY(north)) / 2),
    lon: (west + east) / 2,
  };
}
