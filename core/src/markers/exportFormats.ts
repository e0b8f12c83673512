import type { Waypoint } from './importing';
import type { MarkerType } from './marker';

const XML_HEAD = '<?xml version="1.0" encoding="UTF-8"?>';

/** The nearest symbols that Garmin's handhelds know by name. */
const GPS_SYMBOLS: Record<MarkerType, string> = {
  feeder: 'Food Source',
  water_point: 'Water Source',
  blind: 'Tree Stand',
  trail_camera: 'Scenic Area',
  track: 'Animal Tracks',
  other: 'Flag, Blue',
};

/** XML has no way to write control characters, so they are left out. */
function xmlText(text: string): string {
  return text
    .replace(/[^\t\n\r\u0020-\ufffd]/g, '')
    .replace(
      /[&<>\r\u0085\u2028\u2029]/g,
      (sign) => `&#${sign.charCodeAt(0)};`,
    );
}

/** GPX forbids the exponent that JavaScript writes beside the equator and Greenwich. */
function decimal(degrees: number): string {
  const text = String(degrees);
  return text.includes('e') ? degrees.toFixed(24) : text;
}

export const GPX_CREATOR = 'Hunting Federation';

function toGpx(markers: readonly Waypoint[]): string {
  const waypoints = markers.map(
    ({ type, name, notes, lat, lon }) =>
      `<wpt lat="${decimal(lat)}" lon="${decimal(lon)}"><name>${xmlText(name)}</name>` +
      (notes ? `<desc>${xmlText(notes)}</desc>` : '') +
      `<sym>${GPS_SYMBOLS[type]}</sym><type>${type}</type></wpt>`,
  );
  return [
    XML_HEAD,
    `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">`,
    ...waypoints,
    '</gpx>\n',
  ].join('\n');
}

/** Viewers show a description as HTML: it is escaped twice, and the plain notes go in the data. */
function toKml(markers: readonly Waypoint[], title: string): string {
  const data = (name: string, value: string): string =>
    `<Data name="${name}"><value>${xmlText(value)}</value></Data>`;
  const placemarks = markers.map(
    ({ type, name, notes, lat, lon }) =>
      `<Placemark><name>${xmlText(name)}</name>` +
      (notes ? `<description>${xmlText(xmlText(notes))}</description>` : '') +
      `<ExtendedData>${data('type', type)}${data('notes', notes)}</ExtendedData>` +
      `<Point><coordinates>${decimal(lon)},${decimal(lat)}</coordinates></Point></Placemark>`,
  );
  return [
    XML_HEAD,
    `<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${xmlText(title)}</name>`,
    ...placemarks,
    '</Document></kml>\n',
  ].join('\n');
}

function toGeoJson(markers: readonly Waypoint[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: markers.map(({ type, name, notes, lat, lon }) => ({
      type: 'Feature',
      properties: { type, name, notes },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  });
}

/** Keyed by file extension. */
export const markerExportFormats = {
  gpx: { mimeType: 'application/gpx+xml', write: toGpx },
  kml: { mimeType: 'application/vnd.google-earth.kml+xml', write: toKml },
  geojson: { mimeType: 'application/geo+json', write: toGeoJson },
} as const;
export type MarkerExportFormat = keyof typeof markerExportFormats;
