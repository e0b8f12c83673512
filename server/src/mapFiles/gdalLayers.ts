import { randomUUID } from 'node:crypto';
import { ApiError, refusal } from '../errors/ApiError';
import { makeLastTask } from '../workerPool/serveTask';
import { fromDegrees, fromEpsg, fromWkt } from './coordinateSystems';
import { type RawFeature, toMapFeature } from './feature';
import { asGeoJson, call, type Gdal, loadGdal } from './gdal';
import type { MapFeature, Reading, ToWgs84 } from './types';

interface Layer {
  name: string;
  geometryFields: { coordinateSystem?: { wkt: string } | null }[];
}

interface Source {
  format: 'GeoPackage' | 'GML';
  content: Uint8Array;
  /** The systems that the file names anywhere. */
  systems: string[];
}

/** GDAL's class of error above a warning. */
const FAILURE = 3;
const FEATURE_LINE = Buffer.from('\n{ "type": "Feature"');
/** GeoPackage's two stand-ins for a system that is not known. */
const UNDEFINED_SYSTEM = /^\w+\["Undefined/i;
/** GML's own bookkeeping, which GDAL gives as columns. */
const NOT_A_COLUMN = ['lowerCorner', 'upperCorner'];

export function readGeoPackage(
  bytes: Buffer,
  reading: Reading,
): Promise<MapFeature[]> {
  const content = Buffer.from(bytes);
  // QGIS leaves a file marked for a write-ahead log, which SQLite cannot open in memory.
  content.fill(1, 18, 20);
  return readLayers({ format: 'GeoPackage', content, systems: [] }, reading);
}

export async function readGml(
  text: string,
  reading: Reading,
): Promise<MapFeature[]> {
  const codes = new Set(
    Array.from(
      text.matchAll(/srsName\s*=\s*["']([^"']*)/g),
      ([, name = '']) => /\d+$/.exec(name.slice(-20))?.[0] ?? name,
    ),
  );
  const content = Buffer.from(text.replace(/^<\?xml\s[^>]*>\s*/, ''));
  return readLayers({ format: 'GML', content, systems: [...codes] }, reading);
}

async function readLayers(
  source: Source,
  reading: Reading,
): Promise<MapFeature[]> {
  // A damaged file could spoil GDAL's memory without failing.
  makeLastTask();
  const gdal = await loadGdal();
  const isGml = source.format === 'GML';
  const path = `/input/${randomUUID()}.${isGml ? 'gml' : 'gpkg'}`;
  gdal.Module.FS.writeFile(path, source.content);
  let dataset: Dataset | undefined;
  try {
    const options = isGml ? ['DOWNLOAD_SCHEMA=NO', 'WRITE_GFS=NO'] : [];
    [dataset] = (await gdal.open(path, options)).datasets;
    throwIfFailed(gdal);
    const { layers } = dataset?.info as { layers: Layer[] };
    const features: MapFeature[][] = [];
    for (const layer of layers) {
      // A table with no shapes holds styles or notes.
      if (layer.geometryFields.length === 0) continue;
      const toWgs84 = await systemOf(layer, source, reading);
      const geoJson = await shapesOf(gdal, dataset as Dataset, layer);
      features.push(featuresIn(geoJson, toWgs84));
    }
    return features.flat();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw refusal('unreadable_map_file.damaged', { format: source.format });
  } finally {
    if (dataset) await gdal.close(dataset);
    gdal.Module.FS.unlink(path);
  }
}

/** GDAL gives what it could read of a damaged file, and only notes the error. */
function throwIfFailed(gdal: Gdal): void {
  if (call(gdal, 'CPLGetLastErrorType') >= FAILURE) throw new Error('GDAL');
}

async function systemOf(
  { geometryFields: [field] }: Layer,
  { systems }: Source,
  { epsg }: Reading,
): Promise<ToWgs84> {
  const wkt = field?.coordinateSystem?.wkt;
  if (!wkt && systems.length > 1)
    throw refusal('unreadable_map_file.mixedSystems');
  if (epsg) return fromEpsg(epsg);
  if (wkt && !UNDEFINED_SYSTEM.test(wkt)) return fromWkt(wkt);
  const [name] = systems;
  if (name === undefined) return fromDegrees;
  throw refusal('coordinate_system_unusable.name', { name: name.slice(0, 80) });
}

/** In the layer's own system with eastings first, and with arcs as short lines. */
async function shapesOf(
  gdal: Gdal,
  dataset: Dataset,
  { name }: Layer,
): Promise<Buffer> {
  call(gdal, 'CPLErrorReset');
  const geoJson = await asGeoJson(gdal, dataset, [
    ...['-nlt', 'CONVERT_TO_LINEAR', '-dim', 'XY'],
    ...['-lco', 'COORDINATE_PRECISION=8', '-noNativeData', name],
  ]);
  throwIfFailed(gdal);
  return geoJson;
}

/** GDAL writes a feature a line. Each stays text until its shape is asked for. */
function featuresIn(geoJson: Buffer, toWgs84: ToWgs84): MapFeature[] {
  const features: MapFeature[] = [];
  for (let at = geoJson.indexOf(FEATURE_LINE); at >= 0;) {
    const start = at + 1;
    const end = geoJson.lastIndexOf('}', geoJson.indexOf('\n', start)) + 1;
    const read = () =>
      toMapFeature(
        JSON.parse(geoJson.toString('utf8', start, end)) as RawFeature,
        toWgs84,
      );
    const feature = { ...read(), geometry: () => read().geometry() };
    for (const column of NOT_A_COLUMN) delete feature.properties[column];
    features.push(feature);
    at = geoJson.indexOf(FEATURE_LINE, end);
  }
  return features;
}
