import type { ReadingOptions } from '@hunting/core/mapFiles';
import { ApiError, refusal } from '../errors/ApiError';
import { readArchive } from './archive';
import { readGeoPackage } from './gdalLayers';
import { readJson } from './json';
import { readShapefile, SHAPEFILE_SIGNATURE } from './shapefile';
import { TextReader } from './text';
import type { MapFeature, MapFile, Reading } from './types';

export type { MapFeature } from './types';

/**
 * Reads GeoJSON, Esri JSON, KML, GPX, GML or a GeoPackage, or a zip of these or of shapefiles. The
 * content decides the format, because phones mislabel these files. It blocks its thread: call it
 * inside a worker.
 * It and each feature's `geometry()` throw an `ApiError` for a fault of the file.
 */
export async function readMapFile(
  file: Uint8Array,
  { epsg, encoding }: ReadingOptions = {},
): Promise<MapFile> {
  const bytes = Buffer.from(file.buffer, file.byteOffset, file.byteLength);
  const text = new TextReader(encoding);
  const features = await readFeatures(bytes, { epsg, text });
  const [first] = features;
  if (!first) throw refusal('unreadable_map_file.noFeatures');
  if (first.fault && features.every(({ fault }) => fault)) {
    throw refusal('unreadable_map_file.noneReadable', { reason: first.fault });
  }
  return { features, encoding: text.used };
}

async function readFeatures(
  bytes: Buffer,
  reading: Reading,
): Promise<MapFeature[]> {
  if (bytes.length === 0) throw refusal('unreadable_map_file.empty');
  if (bytes.toString('latin1', 0, 2) === 'PK') return readZip(bytes, reading);
  if (bytes.subarray(0, 4).equals(SHAPEFILE_SIGNATURE)) {
    throw refusal('unreadable_map_file.onePart');
  }
  return readDocument(bytes, reading);
}

async function readDocument(
  bytes: Buffer,
  reading: Reading,
): Promise<MapFeature[]> {
  // Its ASCII letters alone read the same in every encoding.
  const opening = bytes
    .toString('latin1', 0, 4096)
    .replace(/[^ -~]/g, '')
    .trimStart();
  if (opening.startsWith('SQLite format 3'))
    return readGeoPackage(bytes, reading);
  if (/^[{[]/.test(opening)) return readJson(bytes, reading);
  if (opening.startsWith('<')) {
    // The libraries for XML are slow to load.
    const { readXml } = await import('./xml');
    return readXml(bytes, opening, reading);
  }
  throw refusal('unreadable_map_file.format');
}

async function readZip(bytes: Buffer, reading: Reading): Promise<MapFeature[]> {
  const files = await readArchive(
    bytes,
    /\.(shp|shx|dbf|prj|cpg|kml|gpx|geojson|gpkg|gml|json|xml)$/,
  );
  const layers: MapFeature[][] = [];
  for (const [name, content] of files) {
    if (name.endsWith('.shp')) {
      const sibling = (extension: string) =>
        files.get(name.replace(/shp$/, extension));
      const parts = {
        shp: content,
        shx: sibling('shx'),
        dbf: sibling('dbf'),
        prj: sibling('prj'),
        cpg: sibling('cpg'),
      };
      layers.push(await readShapefile(parts, reading));
    } else if (/\.(kml|gpx|geojson|gpkg|gml)$/.test(name)) {
      layers.push(await readDocument(content, reading));
    }
  }
  // Beside a map file, a .json or .xml is the portal's metadata.
  for (const [name, content] of layers.length === 0 ? files : []) {
    if (!/\.(json|xml)$/.test(name)) continue;
    try {
      layers.push(await readDocument(content, reading));
    } catch (error) {
      if (!isOtherData(error)) throw error;
    }
  }
  if (layers.length === 0) throw refusal('unreadable_map_file.otherZip');
  return layers.flat();
}

function isOtherData(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    /\.other(Json|Xml)$/.test(error.phrase?.key ?? '')
  );
}
