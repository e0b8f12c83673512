import * as z from 'zod';
import { limits } from '../limits';
import { english } from '../words';

/** A place in WGS84 degrees, named as markers and incidents name it. */
export interface Point {
  lat: number;
  lon: number;
}

/** GeoJSON order: longitude first. */
export type Position = [lon: number, lat: number];
/** Closed: the last position repeats the first. */
export type Ring = Position[];
/** The outline, then its holes. */
export type PolygonRings = Ring[];
export type Boundary =
  | { type: 'Polygon'; coordinates: PolygonRings }
  | { type: 'MultiPolygon'; coordinates: PolygonRings[] };

export function polygonsOf(boundary: Boundary): PolygonRings[] {
  return boundary.type === 'Polygon'
    ? [boundary.coordinates]
    : boundary.coordinates;
}

export function ringsOf(boundary: Boundary): Ring[] {
  return polygonsOf(boundary).flat();
}

/** One part gives a Polygon, several a MultiPolygon. */
export function boundaryOf(polygons: PolygonRings[]): Boundary {
  const [only] = polygons;
  return only && polygons.length === 1
    ? { type: 'Polygon', coordinates: only }
    : { type: 'MultiPolygon', coordinates: polygons };
}

/** The position that closes each ring is not counted. */
export function vertexCount(boundary: Boundary): number {
  return ringsOf(boundary).reduce((sum, ring) => sum + ring.length - 1, 0);
}

export function toPoint([lon, lat]: Position): Point {
  return { lat, lon };
}

export function toPosition({ lat, lon }: Point): Position {
  return [lon, lat];
}

export function isPosition(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    typeof value[0] === 'number' &&
    typeof value[1] === 'number' &&
    Math.abs(value[0]) <= 180 &&
    Math.abs(value[1]) <= 90
  );
}

export function samePlace(a?: Position, b?: Position): boolean {
  return a?.[0] === b?.[0] && a?.[1] === b?.[1];
}

/** Such an edge would be read the long way round the world, with inside and outside swapped. */
export function crossesAntimeridian(ring: readonly Position[]): boolean {
  return ring.some(
    (position, index) =>
      Math.abs(position[0] - (ring[index - 1] ?? position)[0]) > 180,
  );
}
export const ACROSS_ANTIMERIDIAN = english('rule.antimeridian');

// One check for the whole ring: a schema for each of 100,000 positions would stall a phone.
const ringSchema = (
  z.array(z.unknown()) as z.ZodArray<z.ZodType<Position, Position>>
)
  .min(4, english('rule.fewCorners'))
  .refine((ring) => ring.every(isPosition), {
    error: english('rule.corner'),
    abort: true,
  })
  .refine(
    (ring) => samePlace(ring[0], ring[ring.length - 1]),
    english('rule.openRing'),
  )
  .refine((ring) => !crossesAntimeridian(ring), ACROSS_ANTIMERIDIAN);
export const polygonRingsSchema = z
  .array(ringSchema)
  .min(1, english('rule.outline'));

export const boundarySchema: z.ZodType<Boundary, Boundary> = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonRingsSchema }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(polygonRingsSchema).min(1, english('rule.outline')),
    }),
  ])
  .refine(
    (boundary) => vertexCount(boundary) <= limits.verticesPerGround,
    english('rule.manyVertices', { most: limits.verticesPerGround }),
  );
