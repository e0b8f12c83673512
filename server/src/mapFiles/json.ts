import { refusal } from '../errors/ApiError';
import { esriLayersOf, readEsriLayer } from './esriJson';
import { readGeoJson } from './geoJson';
import type { MapFeature, Reading } from './types';

export async function readJson(
  bytes: Buffer,
  reading: Reading,
): Promise<MapFeature[]> {
  const root = parse(reading.text.decodeDocument(bytes));
  const esriLayers = esriLayersOf(root);
  if (esriLayers.length === 0) return readGeoJson(root, reading);
  const layers = esriLayers.map((layer) => readEsriLayer(layer, reading));
  return (await Promise.all(layers)).flat();
}

function parse(text: string): object {
  try {
    return JSON.parse(text) as object;
  } catch (error) {
    throw refusal('unreadable_map_file.json', {
      detail: (error as Error).message,
    });
  }
}
