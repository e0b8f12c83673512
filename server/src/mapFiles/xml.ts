import { type Document, DOMParser } from '@xmldom/xmldom';
import { refusal } from '../errors/ApiError';
import { fromDegrees } from './coordinateSystems';
import { featuresLeftOut, toMapFeature } from './feature';
import { readGml } from './gdalLayers';
import { gpxFeatures } from './gpx';
import { kmlFeatures } from './kml';
import type { MapFeature, Reading } from './types';

const KML_ROOT = /^(kml|Document|Folder|Placemark)$/;
const GML_NAMESPACE = /["']http:\/\/www\.opengis\.net\/(gml|wfs)/;
const OWN_NAMESPACE =
  /opengis\.net\/kml|earth\.google\.com|topografix\.com\/GPX\/1|^undeclared:(kml|gpx)$/;
const GOOGLE_NAMESPACE = /google\.com\/kml\/ext/;

export async function readXml(
  bytes: Buffer,
  opening: string,
  reading: Reading,
): Promise<MapFeature[]> {
  const stated = /^<\?xml[^>]*encoding\s*=\s*["']([\w-]+)/.exec(opening)?.[1];
  const text = reading.text.decodeDocument(bytes, stated);
  const root = rootName(text);
  if (root === 'gpx' || KML_ROOT.test(root)) {
    const featuresOf = root === 'gpx' ? gpxFeatures : kmlFeatures;
    return featuresOf(withUsualPrefixes(parse(text))).map((feature) =>
      toMapFeature(feature, fromDegrees),
    );
  }
  if (
    GML_NAMESPACE.test(text.slice(0, 8192)) &&
    !/schema|metadata/i.test(root)
  ) {
    const features = await readGml(text, reading);
    // WFS says how many features there are in all.
    const total = /\snumberMatched=["'](\d+)/.exec(text.slice(0, 8192))?.[1];
    return Number(total) > features.length
      ? [...features, featuresLeftOut()]
      : features;
  }
  throw refusal('unreadable_map_file.otherXml');
}

function rootName(text: string): string {
  for (const [, name] of text.matchAll(
    /<!--.*?(?:-->|$)|<(?:[\w.-]+:)?(\w+)/gs,
  )) {
    if (name) return name;
  }
  return '';
}

function parse(text: string): Document {
  // Many programs use a prefix without declaring it.
  const xmlns: Record<string, string> = {};
  for (const [, prefix = ''] of text.matchAll(/[<\s](?!xml)([\w.-]+):\w/g)) {
    xmlns[prefix] = `undeclared:${prefix}`;
  }
  try {
    return new DOMParser({
      // Only fatal errors throw: a bare "&" in a name does not cost the file.
      onError: () => undefined,
      xmlns,
    }).parseFromString(text, 'text/xml');
  } catch (error) {
    throw refusal('unreadable_map_file.xml', {
      detail: (error as Error).message.slice(0, 120),
    });
  }
}

/** togeojson knows an element only as it is usually spelled, such as `Placemark` or `gx:Track`. */
function withUsualPrefixes(document: Document): Document {
  const rootPrefix = document.documentElement?.prefix;
  for (const element of Array.from(document.getElementsByTagName('*'))) {
    const { prefix, localName } = element;
    const namespace = element.namespaceURI ?? '';
    const isOwn = prefix === rootPrefix || OWN_NAMESPACE.test(namespace);
    const usual = GOOGLE_NAMESPACE.test(namespace) ? 'gx' : null;
    if (prefix !== usual && (usual || isOwn)) {
      const tagName = usual ? `${usual}:${localName}` : localName;
      Object.assign(element, { prefix: usual, tagName, nodeName: tagName });
    }
  }
  return document;
}
