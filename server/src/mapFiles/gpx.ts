import { GPX_CREATOR } from '@hunting/core/markers';
import { english } from '@hunting/core/words';
import { gpx } from '@tmcw/togeojson';
import type { Document, Element } from '@xmldom/xmldom';
import { inDegrees } from './coordinateSystems';
import type { RawFeature } from './feature';
import { withoutHtml } from './html';

const POINT_TAGS = { trk: 'trkpt', rte: 'rtept', wpt: undefined };

/** Converts one element at a time, because togeojson leaves out the empty ones in silence. */
export function gpxFeatures(document: Document): RawFeature[] {
  const root = document.documentElement as Element;
  // In our own export, a note is as the member typed it.
  const isOurs = root.getAttribute('creator') === GPX_CREATOR;
  const mayHoldHtml = isOurs ? [] : ['desc', 'cmt'];
  const bareRoot = document.createElement('gpx');
  for (const { name, value } of Array.from(root.attributes)) {
    if (name.startsWith('xmlns:')) bareRoot.setAttribute(name, value);
  }
  const alone = document.createElement('alone');
  alone.appendChild(bareRoot);

  return Object.entries(POINT_TAGS).flatMap(([tag, pointTag]) =>
    Array.from(root.getElementsByTagName(tag)).map((element): RawFeature => {
      const copy = bareRoot.appendChild(element.cloneNode(true)) as Element;
      const points = pointTag ? copy.getElementsByTagName(pointTag) : [copy];
      const readable = Array.from(points).every(tidyPosition);
      const [feature] = readable ? gpx(alone as never).features : [];
      bareRoot.removeChild(copy);
      if (feature) {
        const { _gpxType, ...properties } = feature.properties ?? {};
        for (const column of mayHoldHtml) {
          properties[column] &&= withoutHtml(properties[column]);
        }
        return { properties, geometry: feature.geometry };
      }
      const name = element.getElementsByTagName('name')[0]?.textContent;
      const fault = readable ? undefined : english('skipped.unreadable');
      return { properties: { name }, fault };
    }),
  );
}

/** togeojson would read "40,45" or "40°27'" as 40. False when the position cannot be read. */
function tidyPosition(point: Element): boolean {
  const [lon = '', lat = ''] = ['lon', 'lat'].map((axis) => {
    const written = point.getAttribute(axis) ?? '';
    const text = written.trim().replace(',', '.');
    if (text !== written) point.setAttribute(axis, text);
    return text;
  });
  const isBlank = /^(nan)?$/i.test(lon) || /^(nan)?$/i.test(lat);
  return isBlank || inDegrees(Number(lon), Number(lat));
}
