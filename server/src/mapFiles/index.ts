import type { ReadingOptions } from '@hunting/core/mapFiles';
import { refusal } from '../errors/ApiError';
import { readArchive } from './archive';
import { readGeoJson } from './geoJson';
import { readShapefile, SHAPEFILE_SIGNATURE } from './shapefile';
import { TextReader } from './text';
import type { MapFeature, MapFile, Reading } from './types';
import { readXml } from './xml';

export type { MapFeature } from './types';

/**
 * Reads GeoJSON, KML, KMZ, GPX or a zipped shapefile. The content decides the format, because
 * phones mislabel these files. It blocks its thread: call it inside a worker.
 * It and each feature's `geometry()` throw an `ApiError` for a fault of the file.
 */
export async function readMapFile(
  file: Uint8Array,
  { epsg, encoding }: ReadingOptions = {},
): Promise<MapFile> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const text = new TextReader(encoding);
  const features = await readFeatures(bytes, { epsg, text });
  return { features, encoding: text.used };
}

async function readFeatures(
  bytes: Buffer,
  options: Reading,
): Promise<MapFeature[]> {
  if (bytes.length === 0) throw refusal('unreadable_map_file.empty');
  if (bytes.toString('latin1', 0, 2) === 'PK') return readZip(bytes, options);
  if (bytes.subarray(0, 4).equals(SHAPEFILE_SIGNATURE)) {
    throw refusal('unreadable_map_file.onePart');
  }
  return readDocument(bytes, options);
}

async function readDocument(
  bytes: Buffer,
  options: Reading,
): Promise<MapFeature[]> {
  const opening = new TextDecoder().decode(bytes.subarray(0, 4096)).trimStart();
  if (/^[{[]/.test(opening)) return readGeoJson(bytes, options);
  if (opening.startsWith('<')) return readXml(bytes, opening, options);
  throw refusal('unreadable_map_file.format');
}

async function readZip(bytes: Buffer, options: Reading): Promise<MapFeature[]> {
  const files = await readArchive(
    bytes,
    /\.(shp|dbf|prj|cpg|kml|gpx|geojson|json)$/,
  );
  const layers: MapFeature[][] = [];
  for (const [name, content] of files) {
    if (name.endsWith('.shp')) {
      const sibling = (extension: string) =>
        files.get(name.replace(/shp$/, extension));
      const parts = {
        shp: content,
        dbf: sibling('dbf'),
        prj: sibling('prj'),
        cpg: sibling('cpg'),
      };
      layers.push(readShapefile(parts, options));
    } else if (/\.(kml|gpx|geojson)$/.test(name)) {
      layers.push(await readDocument(content, options));
    }
  }
  // Beside a map file, a .json is the portal's metadata.
  if (layers.length === 0) {
    for (const [name, content] of files) {
      if (name.endsWith('.json')) layers.push(readGeoJson(content, options));
    }
  }
  if (layers.length === 0) {
    throw refusal('unreadable_map_file.otherZip');
  }
  return layers.flat();
}
