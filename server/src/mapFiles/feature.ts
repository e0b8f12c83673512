import type { Position } from '@hunting/core/geometry';
import { english } from '@hunting/core/words';
import type { Geometry } from 'geojson';
import { withoutHtml } from './html';
import type { MapFeature, ToWgs84 } from './types';

const NESTING = {
  Point: 0,
  MultiPoint: 1,
  LineString: 1,
  MultiLineString: 2,
  Polygon: 2,
  MultiPolygon: 3,
} as const;

const DESCRIPTION = /^description$/i;

/** A GeoJSON feature as a file gave it: nothing about its content is checked yet. */
export interface RawFeature {
  folder?: string | undefined;
  properties?: unknown;
  geometry?: Geometry | null;
  fault?: string | undefined;
}

export function toMapFeature(raw: RawFeature, toWgs84: ToWgs84): MapFeature {
  const { geometry } = raw;
  const properties = textColumns(raw.properties);
  const fault =
    raw.fault ??
    (geometry && !isWellFormed(geometry)
      ? english('skipped.unreadable')
      : undefined);
  if (fault) {
    return { properties, hasPolygons: false, fault, geometry: () => null };
  }
  return {
    properties,
    folder: raw.folder,
    hasPolygons: holdsPolygons(geometry),
    geometry: () => (geometry ? project(geometry, toWgs84) : null),
  };
}

/** Such as `[]` or `[null, null]`, which programs write for a fix that they did not get. */
function isBlank(position: unknown): boolean {
  if (!Array.isArray(position)) return position == null;
  return position[0] == null && position[1] == null;
}

function isNested(value: unknown, depth: number): boolean {
  if (!Array.isArray(value)) return value == null;
  if (depth > 0) return value.every((inner) => isNested(inner, depth - 1));
  return (
    (typeof value[0] === 'number' && typeof value[1] === 'number') ||
    isBlank(value)
  );
}

function isWellFormed(shape: Geometry | null): boolean {
  if (shape?.type === 'GeometryCollection') {
    return (
      Array.isArray(shape.geometries) && shape.geometries.every(isWellFormed)
    );
  }
  return (
    typeof shape?.type === 'string' &&
    Object.hasOwn(NESTING, shape.type) &&
    isNested(shape.coordinates, NESTING[shape.type])
  );
}

/** Leaves out heights, blank positions and the parts that hold nothing else. */
function project(shape: Geometry, toWgs84: ToWgs84): Geometry | null {
  function convert(list: unknown[] | null, depth: number): unknown[] {
    if (depth > 1) {
      return (list ?? [])
        .map((inner) => convert(inner as unknown[], depth - 1))
        .filter((inner) => inner.length > 0);
    }
    const given = (list ?? []).filter((at) => !isBlank(at)) as Position[];
    return toWgs84(given.map((at) => [at[0], at[1]]));
  }

  if (shape.type === 'GeometryCollection') {
    const geometries = shape.geometries.flatMap(
      (part) => project(part, toWgs84) ?? [],
    );
    return geometries.length > 0 ? { type: shape.type, geometries } : null;
  }
  const { type } = shape;
  const list =
    type === 'Point'
      ? convert([shape.coordinates], 1)
      : convert(shape.coordinates, NESTING[type]);
  if (list.length === 0) return null;
  return { type, coordinates: type === 'Point' ? list[0] : list } as Geometry;
}

function holdsPolygons(shape: Geometry | null | undefined): boolean {
  if (shape?.type === 'GeometryCollection') {
    return shape.geometries.some(holdsPolygons);
  }
  return shape?.type === 'Polygon' || shape?.type === 'MultiPolygon';
}

function textColumns(properties: unknown): Record<string, string> {
  return Object.fromEntries(
    Object.entries(properties ?? {})
      .filter(([, value]) => value !== undefined && typeof value !== 'object')
      .map(([column, value]) => [
        column,
        DESCRIPTION.test(column) ? withoutHtml(String(value)) : String(value),
      ])
      .filter(([, value]) => value !== ''),
  );
}

/** Stands for the features that a portal left out of its reply. */
export function featuresLeftOut(): MapFeature {
  return {
    properties: {},
    hasPolygons: false,
    fault: english('skipped.cut'),
    geometry: () => null,
  };
}
