import type { Geometry, Position } from 'geojson';
import { refusal } from '../errors/ApiError';
import type { MapFeature, ToWgs84 } from './types';

const NESTING = {
  Point: 0,
  MultiPoint: 1,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
} as const;

type Nested = Position | Nested[];

/** A GeoJSON feature as a file gave it: nothing about its content is checked yet. */
export interface RawFeature {
  properties?: unknown;
  geometry?: Geometry | null;
}

export function toMapFeature(
  { properties, geometry }: RawFeature,
  index: number,
  toWgs84: ToWgs84,
): MapFeature {
  const malformed = () =>
    refusal('unreadable_map_file.coordinates', { number: index + 1 });

  function convert(value: unknown, depth: number): Nested {
    if (!Array.isArray(value)) throw malformed();
    if (depth > 0) return value.map((inner) => convert(inner, depth - 1));
    const [x, y] = value as unknown[];
    if (typeof x !== 'number' || typeof y !== 'number') throw malformed();
    return toWgs84(x, y);
  }

  function project(shape: Geometry): Geometry {
    if (shape?.type === 'GeometryCollection') {
      if (!Array.isArray(shape.geometries)) throw malformed();
      return { type: shape.type, geometries: shape.geometries.map(project) };
    }
    if (!Object.hasOwn(NESTING, shape?.type)) throw malformed();
    const coordinates = convert(shape.coordinates, NESTING[shape.type]);
    return { type: shape.type, coordinates } as Geometry;
  }

  return {
    properties: textColumns(properties),
    hasPolygons: holdsPolygons(geometry),
    geometry: () => (geometry && !isEmpty(geometry) ? project(geometry) : null),
  };
}

function isEmpty(shape: Geometry): boolean {
  return shape.type !== 'GeometryCollection' && shape.coordinates?.length === 0;
}

function holdsPolygons(shape: Geometry | null | undefined): boolean {
  if (shape?.type === 'GeometryCollection') {
    return (
      Array.isArray(shape.geometries) && shape.geometries.some(holdsPolygons)
    );
  }
  return shape?.type === 'Polygon' || shape?.type === 'MultiPolygon';
}

function textColumns(properties: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(properties ?? {})
      .filter(([, value]) => typeof value !== 'object' && value !== '')
      .map(([column, value]) => [column, String(value)]),
  );
}
