import type { Geometry } from 'geojson';
import { refusal } from '../errors/ApiError';
import { fromDegrees, fromEpsg, fromWkt } from './coordinateSystems';
import { featuresLeftOut, toMapFeature } from './feature';
import { nestRings } from './nestRings';
import type { MapFeature, Reading, ToWgs84 } from './types';

interface SpatialReference {
  wkid?: unknown;
  latestWkid?: unknown;
  wkt?: unknown;
}

interface EsriShape extends Record<string, unknown> {
  spatialReference?: SpatialReference | null;
}

interface EsriLayer {
  features: ({ attributes?: unknown; geometry?: EsriShape | null } | null)[];
  geometryType?: unknown;
  spatialReference?: SpatialReference | null;
  exceededTransferLimit?: unknown;
  /** Set when the coordinates are steps on a screen's grid. */
  transform?: unknown;
}

/** The sets of features in an ArcGIS query's reply or export. GeoJSON has none. */
export function esriLayersOf(node: unknown): EsriLayer[] {
  const { type, layers, featureSet, ...layer } = (node ?? {}) as EsriLayer &
    Record<string, unknown>;
  if (Array.isArray(layers)) return layers.flatMap(esriLayersOf);
  if (featureSet) return esriLayersOf(featureSet);
  const isEsri =
    type !== 'FeatureCollection' &&
    Array.isArray(layer.features) &&
    (layer.geometryType || layer.features[0]?.attributes);
  return isEsri ? [layer] : [];
}

export async function readEsriLayer(
  layer: EsriLayer,
  { epsg }: Reading,
): Promise<MapFeature[]> {
  if (layer.transform) throw refusal('unreadable_map_file.otherJson');
  const systems = new Map<string, ToWgs84>();
  const features: MapFeature[] = [];
  for (const feature of layer.features) {
    const shape = feature?.geometry;
    const reference = shape?.spatialReference ?? layer.spatialReference ?? {};
    const key = JSON.stringify(reference);
    const toWgs84 =
      systems.get(key) ?? (await (epsg ? fromEpsg(epsg) : systemOf(reference)));
    systems.set(key, toWgs84);
    const raw = { properties: feature?.attributes, geometry: shapeOf(shape) };
    const read = toMapFeature(raw, toWgs84);
    features.push(shape?.rings && !read.fault ? asArea(read) : read);
  }
  if (layer.exceededTransferLimit) {
    features.push(featuresLeftOut());
  }
  return features;
}

async function systemOf(reference: SpatialReference): Promise<ToWgs84> {
  const code = reference.latestWkid ?? reference.wkid;
  if (typeof code === 'number' || typeof code === 'string') {
    return fromEpsg(Number(code));
  }
  const { wkt } = reference;
  return typeof wkt === 'string' ? fromWkt(wkt) : fromDegrees;
}

/** Rings come as lines, for `asArea`. Curves get a type that GeoJSON lacks, and so are a fault. */
function shapeOf(shape: EsriShape | null | undefined): Geometry | null {
  if (!shape) return null;
  const { x, y, points, paths, rings, curvePaths, curveRings } = shape;
  const as = (type: string, coordinates?: unknown) =>
    ({ type, coordinates }) as Geometry;
  if (curvePaths ?? curveRings) return as('Curve');
  if (rings ?? paths) return as('MultiLineString', rings ?? paths);
  if (points) return as('MultiPoint', points);
  return x === 'NaN' ? null : as('Point', [x, y]);
}

function asArea({ properties, geometry }: MapFeature): MapFeature {
  return {
    properties,
    hasPolygons: true,
    geometry() {
      const rings = geometry();
      return rings?.type === 'MultiLineString'
        ? { type: 'MultiPolygon', coordinates: nestRings(rings.coordinates) }
        : null;
    },
  };
}
