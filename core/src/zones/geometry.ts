import * as z from 'zod';
import {
  ACROSS_ANTIMERIDIAN,
  type Boundary,
  type Box,
  boxOfPositions,
  crossesAntimeridian,
  isPosition,
  joinBoxes,
  polygonRingsSchema,
  type Position,
  ringsOf,
  vertexCount,
} from '../geometry';
import { english } from '../words';

export type ZoneGeometry =
  | Boundary
  | { type: 'Point'; coordinates: Position }
  | { type: 'MultiPoint'; coordinates: Position[] }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'MultiLineString'; coordinates: Position[][] };

export function isArea(geometry: { type: string }): geometry is Boundary {
  return geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

/** Its rings or its lines. A point is a path of one position. */
export function pathsOf(geometry: ZoneGeometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [position]);
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
      return geometry.coordinates;
    default:
      return ringsOf(geometry);
  }
}

/** Without the zone's distance. */
export function boxOfGeometry(geometry: ZoneGeometry): Box {
  return joinBoxes(pathsOf(geometry).map(boxOfPositions));
}

export function verticesOf(geometry: ZoneGeometry): number {
  return isArea(geometry)
    ? vertexCount(geometry)
    : pathsOf(geometry).reduce((sum, path) => sum + path.length, 0);
}

const SHAPE = english('rule.zoneShape');
const CORNER = { error: english('rule.corner'), abort: true };

const positionSchema = (
  z.array(z.unknown()) as unknown as z.ZodType<Position, Position>
).refine(isPosition, CORNER);
// One check for the whole list, as for a ring.
const positionsSchema = (
  z.array(z.unknown()) as z.ZodArray<z.ZodType<Position, Position>>
).refine((positions) => positions.every(isPosition), CORNER);
const lineSchema = positionsSchema
  .min(2, english('rule.zoneLine'))
  .refine((line) => !crossesAntimeridian(line), ACROSS_ANTIMERIDIAN);

function shape<Type extends string, Coordinates extends z.ZodType>(
  type: Type,
  coordinates: Coordinates,
) {
  return z.object({ type: z.literal(type), coordinates });
}

export const zoneGeometrySchema: z.ZodType<ZoneGeometry, ZoneGeometry> =
  z.discriminatedUnion(
    'type',
    [
      shape('Point', positionSchema),
      shape('MultiPoint', positionsSchema.min(1, SHAPE)),
      shape('LineString', lineSchema),
      shape('MultiLineString', z.array(lineSchema).min(1, SHAPE)),
      shape('Polygon', polygonRingsSchema),
      shape('MultiPolygon', z.array(polygonRingsSchema).min(1, SHAPE)),
    ],
    SHAPE,
  );
