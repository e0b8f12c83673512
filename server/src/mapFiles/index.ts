import { readArchive } from './archive';
import { readGeoJson } from './geoJson';
import { unreadable } from './MapFileError';
import { readShapefile, SHAPEFILE_SIGNATURE } from './shapefile';
import type { MapFeature, MapFileOptions } from './types';
import { readXml } from './xml';

export { MapFileError } from './MapFileError';
export { nameColumnOf } from './nameColumn';
export type { MapFeature, MapFileOptions } from './types';

const FORMATS = 'GeoJSON, KML, KMZ, GPX or a zipped shapefile';

/**
 * Reads GeoJSON, KML, KMZ, GPX or a zipped shapefile. The content decides the format, because
 * phones mislabel these files. It blocks its thread: call it inside a worker.
 * It and each feature's `geometry()` throw `MapFileError` for a fault of the file.
 */
export async function readMapFile(
  file: Uint8Array,
  options: MapFileOptions = {},
): Promise<MapFeature[]> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  if (bytes.length === 0) throw unreadable('The file is empty.');
  if (bytes.toString('latin1', 0, 2) === 'PK') return readZip(bytes, options);
  if (bytes.subarray(0, 4).equals(SHAPEFILE_SIGNATURE)) {
    throw unreadable(
      'This is one part of a shapefile. Put the .shp, .dbf and .prj files in one zip, and choose that.',
    );
  }
  return readDocument(bytes, options);
}

async function readDocument(
  bytes: Buffer,
  options: MapFileOptions,
): Promise<MapFeature[]> {
  const opening = new TextDecoder().decode(bytes.subarray(0, 4096)).trimStart();
  if (/^[{[]/.test(opening)) return readGeoJson(bytes, options);
  if (opening.startsWith('<')) return readXml(bytes, opening);
  throw unreadable(
    `This is not a map file. Choose ${FORMATS}. Text files must be saved as UTF-8.`,
  );
}

async function readZip(
  bytes: Buffer,
  options: MapFileOptions,
): Promise<MapFeature[]> {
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
    throw unreadable('The zip holds no .shp, .kml, .gpx or .geojson file.');
  }
  return layers.flat();
}
