import { gpx, kml } from '@tmcw/togeojson';
import { type Document, DOMParser, type Element } from '@xmldom/xmldom';
import type { Feature, Geometry } from 'geojson';
import { refusal } from '../errors/ApiError';
import { fromStrictDegrees } from './coordinateSystems';
import { type RawFeature, toMapFeature } from './feature';
import type { MapFeature, Reading } from './types';

export function readXml(
  bytes: Buffer,
  opening: string,
  { text }: Reading,
): MapFeature[] {
  const encoding = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(opening)?.[1];
  const document = parse(text.decode(bytes, encoding).trimStart());
  const root = document.documentElement;
  let features: RawFeature[];
  if (root?.localName === 'gpx') features = gpxFeatures(document, root);
  else if (/^(kml|Document|Folder|Placemark)$/.test(root?.localName ?? '')) {
    features = kmlFeatures(document);
  } else throw refusal('unreadable_map_file.otherXml');
  return features.map((feature, index) =>
    toMapFeature(feature, index, fromStrictDegrees),
  );
}

function parse(text: string): Document {
  try {
    return new DOMParser({
      // Only fatal errors throw: a bare "&" in a name does not cost the file.
      onError: () => undefined,
      // Google Earth uses these prefixes without always declaring them.
      xmlns: {
        xsi: 'http://www.w3.org/2001/XMLSchema-instance',
        gx: 'http://www.google.com/kml/ext/2.2',
      },
    }).parseFromString(text, 'text/xml');
  } catch (error) {
    throw refusal('unreadable_map_file.xml', {
      detail: (error as Error).message.slice(0, 120),
    });
  }
}

/** Converts one element at a time, because togeojson leaves out the empty ones in silence. */
function gpxFeatures(document: Document, root: Element): RawFeature[] {
  const elements = ['trk', 'rte', 'wpt'].flatMap((tag) =>
    Array.from(root.getElementsByTagName(tag)),
  );
  return elements.map((element) => {
    const alone = document.createElement('alone');
    alone
      .appendChild(root.cloneNode(false))
      .appendChild(element.cloneNode(true));
    const [feature] = gpx(alone as unknown as Document).features;
    if (!feature) {
      const name = element.getElementsByTagName('name')[0]?.textContent;
      return { properties: { name }, geometry: null };
    }
    delete feature.properties?._gpxType;
    return feature;
  });
}

function kmlFeatures(document: Document): RawFeature[] {
  // togeojson would take the space in "-1.5, 42.8" for the end of a point.
  for (const list of Array.from(document.getElementsByTagName('coordinates'))) {
    const text = list.textContent ?? '';
    if (/\s,|,\s/.test(text)) {
      list.textContent = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',');
    }
  }
  return kml(document).features.map(kmlFeature);
}

const KML_STYLE =
  /^(stroke|fill|label|icon)-|^(stroke|fill|styleUrl|styleHash)$/;

function kmlFeature(feature: Feature<Geometry | null>): RawFeature {
  const { '@geometry-type': overlay, ...columns } = feature.properties ?? {};
  // A description in CDATA arrives wrapped.
  columns.description = columns.description?.value ?? columns.description ?? '';
  return {
    properties: Object.fromEntries(
      Object.entries(columns).filter(([column]) => !KML_STYLE.test(column)),
    ),
    // The frame of a picture or of a linked file is not a shape that someone drew.
    geometry: overlay ? null : feature.geometry,
  };
}
