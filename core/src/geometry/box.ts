import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from '../api';
import { distanceMetres, METRES_PER_DEGREE, RADIANS } from './measure';
import { type Boundary, type Point, type Position, polygonsOf } from './shapes';

export type Box = [west: number, south: number, east: number, north: number];

export const boxSchema: z.ZodType<Box, Box> = z.tuple([
  longitudeSchema,
  latitudeSchema,
  longitudeSchema,
  latitudeSchema,
]);

export function boxOfPositions(positions: readonly Position[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    const lon = position[0];
    const lat = position[1];
    if (lon < box[0]) box[0] = lon;
    if (lat < box[1]) box[1] = lat;
    if (lon > box[2]) box[2] = lon;
    if (lat > box[3]) box[3] = lat;
  }
  return box;
}

export function joinBoxes(boxes: readonly Box[]): Box {
  return boxOfPositions(
    boxes.flatMap(([west, south, east, north]): Position[] => [
      [west, south],
      [east, north],
    ]),
  );
}

export function boxOf(boundary: Boundary): Box {
  return joinBoxes(
    polygonsOf(boundary).map(([outline = []]) => boxOfPositions(outline)),
  );
}

export function centreOf([west, south, east, north]: Box): Point {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function growBox([west, south, east, north]: Box, metres: number): Box {
  const lat = metres / METRES_PER_DEGREE;
  const lon =
    lat / Math.cos(Math.max(Math.abs(south), Math.abs(north)) * RADIANS);
  return [
    Math.max(west - lon, -180),
    Math.max(south - lat, -90),
    Math.min(east + lon, 180),
    Math.min(north + lat, 90),
  ];
}

/** Adds a share of its own width and height to each side. A negative share takes it away. */
export function widenBox(
  [west, south, east, north]: Box,
  across: number,
  up = across,
): Box {
  const lon = (east - west) * across;
  const lat = (north - south) * up;
  return [west - lon, south - lat, east + lon, north + lat];
}

export function boxAround({ lat, lon }: Point, metres: number): Box {
  return growBox([lon, lat, lon, lat], metres);
}

export function boxContains(
  [west, south, east, north]: Box,
  { lat, lon }: Point,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** Zero inside the box. */
export function distanceToBox(
  point: Point,
  [west, south, east, north]: Box,
): number {
  return distanceMetres(point, {
    lat: Math.min(Math.max(point.lat, south), north),
    lon: Math.min(Math.max(point.lon, west), east),
  });
}
