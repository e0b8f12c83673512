import type { Geometry } from 'geojson';
import { refusal } from '../errors/ApiError';
import { fromDegrees, fromEpsg } from './coordinateSystems';
import { type RawFeature, toMapFeature } from './feature';
import type { MapFeature, Reading, ToWgs84 } from './types';

interface GeoJsonObject extends RawFeature {
  type?: string;
  features?: unknown;
  crs?: { properties?: { name?: unknown; code?: unknown } } | null;
}

export function readGeoJson(
  bytes: Buffer,
  { epsg, text }: Reading,
): MapFeature[] {
  const root = parse(text.decode(bytes));
  const features = featuresOf(root);
  const toWgs84 = epsg ? fromEpsg(epsg) : declaredSystem(root);
  return features.map((feature, index) =>
    toMapFeature(feature, index, toWgs84),
  );
}

function parse(text: string): GeoJsonObject {
  try {
    return JSON.parse(text) as GeoJsonObject;
  } catch (error) {
    throw refusal('unreadable_map_file.json', {
      detail: (error as Error).message,
    });
  }
}

function featuresOf(node: GeoJsonObject | null): RawFeature[] {
  if (Array.isArray(node)) return node.flatMap(featuresOf);
  if (node?.type === 'FeatureCollection' && Array.isArray(node.features)) {
    return node.features.flatMap(featuresOf);
  }
  if (node?.type === 'Feature') return [node];
  if (/(Point|LineString|Polygon|GeometryCollection)$/.test(`${node?.type}`)) {
    return [{ geometry: node as Geometry }];
  }
  throw refusal('unreadable_map_file.otherJson');
}

/** The `crs` member of GeoJSON's 2008 edition, which public registers still write. */
function declaredSystem({ crs }: GeoJsonObject): ToWgs84 {
  const name = String(crs?.properties?.name ?? crs?.properties?.code ?? '');
  if (name === '' || /CRS:?8[34]$/i.test(name)) return fromDegrees;
  const code = /^(?:.*(?:EPSG|ESRI).*\D|EPSG\D*)?(\d+)$/i.exec(name)?.[1];
  if (code) return fromEpsg(Number(code));
  throw refusal('coordinate_system_unusable.name', { name: name.slice(0, 80) });
}
