import { limits } from '@hunting/core/limits';
import {
  markerLimits,
  type MarkerPreview,
  type MarkerType,
  markerTypes,
  type PreviewedWaypoint,
} from '@hunting/core/markers';
import { cutTo, foldText } from '@hunting/core/text';
import { english } from '@hunting/core/words';
import type { Geometry, Position } from 'geojson';
import { convert as htmlToText } from 'html-to-text';
import { refusal } from '../../errors/ApiError';
import { type MapFeature, nameColumnOf, readMapFile } from '../../mapFiles';
import { serverWords } from '../../words';

type Columns = Record<string, string | undefined>;

/** Matched against the symbols and types of Garmin, onX and our own export, in this order. */
const TYPE_WORDS: [MarkerType, RegExp][] = [
  ['trail_camera', /\bcam(era)?s?\b/],
  ['feeder', /\b(feeders?|feeding|food|bait|salt|mineral)\b/],
  ['water_point', /\b(water|waterhole|spring|pond|wallow)\b/],
  ['blind', /\b(blinds?|stands?|treestand|hide|high seat)\b/],
  ['track', /\b(tracks?|footprints?|scat|droppings|blood trail)\b/],
];

function typeOf(columns: Columns): MarkerType {
  const own = markerTypes.find((type) => type === columns.type);
  if (own) return own;
  // In a KML, `icon` can be the address of a picture.
  const hints = [columns.type, columns.sym, columns.icon, columns.onx_icon]
    .filter((hint) => hint && !hint.includes('://'))
    .join(' ');
  const words = foldText(hints);
  return TYPE_WORDS.find(([, rule]) => rule.test(words))?.[0] ?? 'other';
}

/** onX's GPX wraps the notes in a list of its own fields. */
const ONX_DESCRIPTION = /^name=.*\nnotes=([^]*?)\nid=[\da-f-]{36}(?:\n|$)/;
const HTML_TAG = /<\/?(a|b|br|div|font|i|img|p|span|table|td)\b[^<>]*>/i;

function notesOf({ notes, note, desc, cmt, description }: Columns): string {
  const plain = notes ?? note;
  if (plain !== undefined) return plain;
  if (description !== undefined) {
    return HTML_TAG.test(description)
      ? htmlToText(description, {
          wordwrap: false,
          selectors: [
            { selector: 'img', format: 'skip' },
            { selector: 'tr', format: 'block' },
            {
              selector: 'td',
              format: 'inlineSurround',
              options: { suffix: ' ' },
            },
          ],
        })
      : description;
  }
  const text = ONX_DESCRIPTION.exec(desc ?? '')?.[1] ?? desc;
  return [...new Set([text?.trim(), cmt?.trim()])].filter(Boolean).join('\n');
}

function pointsOf(geometry: Geometry | null): Position[] {
  if (geometry?.type === 'Point') return [geometry.coordinates];
  if (geometry?.type === 'MultiPoint') return geometry.coordinates;
  if (geometry?.type === 'GeometryCollection') {
    return geometry.geometries.flatMap(pointsOf);
  }
  return [];
}

function whyNoPoint(feature: MapFeature, geometry: Geometry | null): string {
  if (feature.hasPolygons) return english('skipped.area');
  return geometry ? english('skipped.line') : english('skipped.noPosition');
}

function lowerCased(properties: MapFeature['properties']): Columns {
  return Object.fromEntries(
    Object.entries(properties).map(([column, value]) => [
      column.trim().toLowerCase(),
      value.replaceAll('\0', ''),
    ]),
  );
}

/** The file's points as markers, and a line for everything else in it. Call it in a worker. */
export async function readWaypoints(file: Uint8Array): Promise<MarkerPreview> {
  const preview: MarkerPreview = { items: [], skipped: [] };
  const { features } = await readMapFile(file);
  const headings = new Set(
    features.flatMap(({ properties }) => Object.keys(properties)),
  );
  const nameColumn =
    nameColumnOf([...headings])
      ?.trim()
      .toLowerCase() ?? 'name';

  features.forEach((feature, index) => {
    const columns = lowerCased(feature.properties);
    const title = (
      columns[nameColumn] ??
      columns.name ??
      columns.title ??
      columns.label
    )?.trim();
    const geometry = feature.geometry();
    const points = pointsOf(geometry);
    if (points.length === 0) {
      preview.skipped.push({
        name: cutTo(
          title || serverWords.unnamed.item(index + 1),
          markerLimits.name,
        ),
        reason: whyNoPoint(feature, geometry),
      });
    }

    const notes = notesOf(columns).trim();
    for (const [lon = 0, lat = 0] of points) {
      const name =
        title || serverWords.unnamed.waypoint(preview.items.length + 1);
      const cut: PreviewedWaypoint['cut'] = [];
      if (name.length > markerLimits.name) cut.push('name');
      if (notes.length > markerLimits.notes) cut.push('notes');
      preview.items.push({
        type: typeOf(columns),
        name: cutTo(name, markerLimits.name),
        notes: cutTo(notes, markerLimits.notes),
        lat,
        lon,
        cut,
      });
    }
    if (preview.items.length > limits.markersPerMember) {
      throw refusal('map_file_too_large.waypoints', {
        most: limits.markersPerMember,
      });
    }
  });
  return preview;
}
