import { english } from '@hunting/core/words';
import { kml } from '@tmcw/togeojson';
import type { Document, Element } from '@xmldom/xmldom';
import type { Feature, Geometry } from 'geojson';
import type { RawFeature } from './feature';
import { columnsInTable } from './html';
import { readCoordinates, readPosition } from './kmlCoordinates';

const STYLE = /^(stroke|fill|label|icon)-|^(stroke|fill|styleUrl|styleHash)$/;

export function kmlFeatures(document: Document): RawFeature[] {
  // The list is copied first, because a live one is searched anew after each change.
  const placemarks = Array.from(document.getElementsByTagName('Placemark'));
  const readable = placemarks.map(tidyCoordinates);
  const folders = folderNames(document);
  // togeojson gives the placemarks first, in their order.
  return kml(document).features.flatMap((feature, index) => {
    const { '@geometry-type': kind, href } = feature.properties ?? {};
    const properties = columnsOf(feature);
    const folder = folders.get(placemarks[index]?.parentNode);
    if (kind === 'networklink') {
      // A link within a KMZ leads to a file that is read anyway.
      const isOnline = /^\s*\w+:\/\//.test(String(href));
      return isOnline ? { properties, fault: english('skipped.link') } : [];
    }
    if (readable[index] === false) {
      return { properties, fault: english('skipped.unreadable') };
    }
    // The frame of a picture is not a shape that someone drew.
    return { properties, folder, geometry: kind ? null : feature.geometry };
  });
}

function folderNames(document: Document): Map<unknown, string | undefined> {
  return new Map(
    Array.from(document.getElementsByTagName('name'))
      .filter(({ parentNode }) => parentNode?.nodeName === 'Folder')
      .map((name) => [name.parentNode, name.textContent ?? undefined]),
  );
}

/** Respells coordinates in the one way that togeojson reads rightly. False when some cannot be read. */
function tidyCoordinates(placemark: Element): boolean {
  return Array.from(placemark.getElementsByTagName('*')).every((element) => {
    const { localName, parentNode } = element;
    if (localName !== 'coordinates' && localName !== 'coord') return true;
    const isAlone = localName === 'coord' || parentNode?.localName === 'Point';
    const read = isAlone ? readPosition : readCoordinates;
    const positions = read(element.textContent ?? '');
    if (!positions) return false;
    if (positions.length === 0) parentNode?.removeChild(element);
    else if (localName === 'coord')
      element.textContent = positions.flat().join(' ');
    else element.textContent = positions.join(' ');
    return true;
  });
}

function columnsOf({ id, properties }: Feature<Geometry | null>): object {
  const { '@geometry-type': _kind, ...columns } = properties ?? {};
  // A description in CDATA arrives wrapped.
  columns.description = columns.description?.value ?? columns.description ?? '';
  const inTable = Object.entries(columnsInTable(String(columns.description)));
  // GeoServer names each placemark by its id.
  if (inTable.length > 0 && columns.name === id) delete columns.name;
  return Object.fromEntries([
    ...Object.entries(columns).filter(([column]) => !STYLE.test(column)),
    ...inTable.filter(([column]) => !columns[column]),
  ]);
}
