import type { Point } from '@hunting/core/geometry';
import { limits } from '@hunting/core/limits';
import { readingOptions } from '@hunting/core/mapFiles';
import {
  markerLimits,
  type MarkerPreview,
  type PreviewedWaypoint,
  type WaypointChoices,
} from '@hunting/core/markers';
import { cutTo, foldText } from '@hunting/core/text';
import { english } from '@hunting/core/words';
import type { Geometry, Position } from 'geojson';
import { refusal } from '../../errors/ApiError';
import { type MapFeature, readMapFile } from '../../mapFiles';
import { chosenOrGuessed, fieldsOf, valueIn } from '../../mapFiles/fields';
import { isNameHeading, nameColumnOf } from '../../mapFiles/nameColumn';
import {
  type PointFile,
  readPointSheet,
  type SheetFeature,
} from '../../mapFiles/pointSheet';
import { serverWords } from '../../words';
import { type Hints, type Kind, kindsOf } from './waypointTypes';

export interface WaypointOrder {
  path: string;
  choices: WaypointChoices;
  /** Any place in the federation's territory. */
  near: Point | undefined;
}

type Columns = Record<string, string | undefined>;

const MOST_SKIPPED_LISTED = 1_000;

/** The headings that people give to what the formats call `notes` and `type`. */
const SYNONYMS: [string, RegExp][] = [
  [
    'notes',
    /^(note|notas?|comments?|comentarios?|observaciones|obs|remarks?|bemerkung|descripcion)$/,
  ],
  ['type', /^(tipo( de \w+)?|kind|category|categoria|clase)$/],
  ['sym', /^(symbol|simbolo|icon|icono|onx icon)$/],
];

/** Gives a feature's columns under the headings that the formats use. */
function columnReader(fields: string[]): (feature: MapFeature) => Columns {
  const headings = fields.map((field) => {
    const folded = foldText(field);
    const [heading = folded] =
      SYNONYMS.find(([, rule]) => rule.test(folded)) ?? [];
    return [field, heading] as const;
  });
  return (feature) => {
    const columns = new Map<string, string>();
    for (const [field, heading] of headings) {
      const value = valueIn(feature, field).replaceAll('\0', '');
      // In a KML, `icon` can be the address of a picture.
      if (!value || (heading === 'sym' && value.includes('://'))) continue;
      const before = heading === 'notes' ? columns.get(heading) : undefined;
      if (before) columns.set(heading, `${before}\n${value}`);
      else if (!columns.has(heading)) columns.set(heading, value);
    }
    return Object.fromEntries(columns);
  };
}

/** onX's GPX wraps the notes in a list of its own fields. */
const ONX_DESCRIPTION = /^name=.*\nnotes=([^]*?)\nid=[\da-f-]{36}(?:\n|$)/;

function notesOf({ notes, desc, cmt, description }: Columns): string {
  if (notes !== undefined) return notes;
  if (description !== undefined) return description;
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
  if (feature.fault) return feature.fault;
  if (feature.hasPolygons) return english('skipped.area');
  return geometry ? english('skipped.line') : english('skipped.noPosition');
}

/** Gives a feature's name. Each layer or sheet may head its names differently. */
function titleReader(
  features: SheetFeature[],
  fields: string[],
  nameField: string | null,
): (feature: SheetFeature) => string {
  if (nameField === null) return () => '';
  const bySheet = new Map<SheetFeature['sheet'], string[]>();
  function nameFieldsOf(sheet: SheetFeature['sheet'], field: string): string[] {
    const rows = features.filter((feature) => feature.sheet === sheet);
    const own = rows.some((row) => valueIn(row, field))
      ? field
      : (nameColumnOf(rows, fields) ?? field);
    return [own, ...fields.filter(isNameHeading)];
  }
  return (feature) => {
    const candidates =
      bySheet.get(feature.sheet) ?? nameFieldsOf(feature.sheet, nameField);
    bySheet.set(feature.sheet, candidates);
    const values = candidates.map((field) =>
      valueIn(feature, field).replaceAll('\0', '').trim(),
    );
    return values.find(Boolean)?.normalize('NFC') ?? '';
  };
}

function skippedName(
  { where }: SheetFeature,
  title: string,
  index: number,
): string {
  const name = [where, title].filter(Boolean).join(': ');
  return cutTo(name || serverWords.unnamed.item(index + 1), markerLimits.name);
}

function waypointOf(name: string, notes: string, [lon = 0, lat = 0]: Position) {
  const cut: PreviewedWaypoint['cut'] = [];
  if (name.length > markerLimits.name) cut.push('name');
  if (notes.length > markerLimits.notes) cut.push('notes');
  return {
    name: cutTo(name, markerLimits.name),
    notes: cutTo(notes, markerLimits.notes),
    lat,
    lon,
    cut,
  };
}

/** The file's points as markers, and a line for everything else in it. Call it in a worker. */
export async function readWaypoints(
  bytes: Buffer,
  choices: WaypointChoices = {},
  near?: Point,
): Promise<MarkerPreview> {
  const options = readingOptions(choices);
  const { lat_field, lon_field } = choices;
  const { features, encoding, position }: PointFile =
    (await readPointSheet(bytes, { ...options, lat_field, lon_field, near })) ??
    (await readMapFile(bytes, options));
  const { fields, examples } = fieldsOf(features);
  const name_field =
    fields.length === 0
      ? null
      : chosenOrGuessed(choices.name_field, fields, () =>
          nameColumnOf(features, fields),
        );
  const titleOf = titleReader(features, fields, name_field);
  const columnsOf = columnReader(
    fields.filter((field) => field !== name_field),
  );

  const found: { waypoint: ReturnType<typeof waypointOf>; hints: Hints }[] = [];
  const skipped: MarkerPreview['skipped'] = [];
  features.forEach((feature, index) => {
    const title = titleOf(feature);
    const geometry = feature.geometry();
    const points = pointsOf(geometry);
    if (points.length === 0) {
      const reason = whyNoPoint(feature, geometry);
      skipped.push({ name: skippedName(feature, title, index), reason });
      return;
    }
    if (found.length + points.length > limits.markersPerMember) {
      throw refusal('map_file_too_large.waypoints', {
        most: limits.markersPerMember,
      });
    }
    const columns = columnsOf(feature);
    const notes = notesOf(columns).trim();
    const hints = {
      type: columns.type ?? '',
      symbol: columns.sym ?? '',
      name: title,
      sheet: feature.sheet ?? feature.folder ?? '',
    };
    for (const point of points) {
      const name = title || serverWords.unnamed.waypoint(found.length + 1);
      found.push({ waypoint: waypointOf(name, notes, point), hints });
    }
  });

  const kinds = kindsOf(found.map(({ hints }) => hints));
  return {
    items: found.map(({ waypoint }, index) => ({
      ...(kinds[index] as Kind),
      ...waypoint,
    })),
    skipped: skipped.slice(0, MOST_SKIPPED_LISTED),
    skipped_count: skipped.length,
    fields,
    examples,
    name_field,
    encoding,
    position: position ?? null,
  };
}
