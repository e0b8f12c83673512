import type { Geometry } from 'geojson';
import { refusal } from '../errors/ApiError';
import { fromDegrees, fromEpsg } from './coordinateSystems';
import { featuresLeftOut, type RawFeature, toMapFeature } from './feature';
import type { MapFeature, Reading, ToWgs84 } from './types';

interface GeoJsonObject extends RawFeature {
  type?: unknown;
  features?: unknown;
  numberMatched?: unknown;
  totalFeatures?: unknown;
  exceededTransferLimit?: unknown;
  crs?: { properties?: { name?: unknown; code?: unknown } } | null;
}

export async function readGeoJson(
  root: GeoJsonObject,
  { epsg }: Reading,
): Promise<MapFeature[]> {
  const features = featuresOf(root);
  const toWgs84 = await (epsg ? fromEpsg(epsg) : declaredSystem(root));
  const read = features.map(({ properties, geometry }) =>
    toMapFeature({ properties, geometry }, toWgs84),
  );
  return isCut(root, read.length) ? [...read, featuresLeftOut()] : read;
}

/** As WFS and ArcGIS say that there is more. ArcGIS Online says it under `properties`. */
function isCut(root: GeoJsonObject, count: number): boolean {
  const total = root.numberMatched ?? root.totalFeatures;
  return (
    (typeof total === 'number' && total > count) ||
    [root, root.properties as GeoJsonObject | undefined].some(
      (node) => node?.exceededTransferLimit === true,
    )
  );
}

function featuresOf(node: GeoJsonObject | null): RawFeature[] {
  if (Array.isArray(node)) return node.flatMap(featuresOf);
  const type = typeof node?.type === 'string' ? node.type : '';
  if (type === 'FeatureCollection' && Array.isArray(node?.features)) {
    return node.features.flatMap(featuresOf);
  }
  if (type === 'Feature') return [node as RawFeature];
  if (/(Point|LineString|Polygon|GeometryCollection)$/.test(type)) {
    return [{ geometry: node as Geometry }];
  }
  throw refusal('unreadable_map_file.otherJson');
}

/** The `crs` member of GeoJSON's 2008 edition, which public registers still write. */
async function declaredSystem({ crs }: GeoJsonObject): Promise<ToWgs84> {
  const stated = crs?.properties?.name ?? crs?.properties?.code ?? '';
  const name = typeof stated === 'string' ? stated : JSON.stringify(stated);
  if (name === '' || /CRS:?8[34]$/i.test(name)) return fromDegrees;
  const code = /^(?:.*(?:EPSG|ESRI).*\D|EPSG\D*)?(\d+)$/i.exec(name)?.[1];
  if (code) return fromEpsg(Number(code));
  throw refusal('coordinate_system_unusable.name', { name: name.slice(0, 80) });
}
