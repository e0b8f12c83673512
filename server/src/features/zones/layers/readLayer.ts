import {
  ACROSS_ANTIMERIDIAN,
  crossesAntimeridian,
  joinBoxes,
  type Point,
  type Position,
} from '@hunting/core/geometry';
import { limits } from '@hunting/core/limits';
import { readingOptions } from '@hunting/core/mapFiles';
import { cutTo, foldText } from '@hunting/core/text';
import { english } from '@hunting/core/words';
import {
  type ImportedZone,
  type LayerChoices,
  type LayerReport,
  verticesOf,
  ZONE_NAME_LENGTH,
  type ZoneGeometry,
} from '@hunting/core/zones';
import { refusal } from '../../../errors/ApiError';
import { readMapFile } from '../../../mapFiles';
import { chosenOrGuessed, fieldsOf } from '../../../mapFiles/fields';
import { nameColumnOf } from '../../../mapFiles/nameColumn';
import {
  type PointFile,
  readPointSheet,
  type SheetFeature,
} from '../../../mapFiles/pointSheet';
import { serverWords } from '../../../words';
import { cellOf } from '../../grounds/import/columns';
import { outlinesOf, roundInPlace } from '../../grounds/import/outlines';
import { makeSound } from '../../grounds/import/repair';
import { type ShapeColumns, shapeColumns } from '../columns';

const MOST_SKIPPED_LISTED = 1_000;

export type LayerOrder = LayerChoices & { near?: Point };

type ZoneRow = ShapeColumns &
  Pick<ImportedZone, 'name' | 'shape'> & { search_text: string };

interface Shape {
  shape: ImportedZone['shape'];
  geometry: ZoneGeometry;
  repaired?: boolean;
}

export interface Layer {
  /** It grows as `rows` is read. */
  report: LayerReport;
  /** How many times `rows` will yield. */
  total: number;
  /** The zones of one feature at a time, so that a whole layer is never in memory. */
  rows: Iterable<ZoneRow[]>;
}

function lineShape(lines: Position[][]): Shape | string {
  if (lines.some(crossesAntimeridian)) return ACROSS_ANTIMERIDIAN;
  const geometry: ZoneGeometry =
    lines.length === 1
      ? { type: 'LineString', coordinates: lines[0] as Position[] }
      : { type: 'MultiLineString', coordinates: lines };
  return { shape: 'line', geometry };
}

function pointShape(points: Position[]): Shape {
  const geometry: ZoneGeometry =
    points.length === 1
      ? { type: 'Point', coordinates: points[0] as Position }
      : { type: 'MultiPoint', coordinates: points };
  return { shape: 'point', geometry };
}

/** A feature's areas, its lines and its points, each as one shape or the reason that they give none. */
function shapesOf(feature: SheetFeature, label: string): (Shape | string)[] {
  if (feature.fault) return [feature.fault];
  const { polygons, ...found } = outlinesOf(feature.geometry());
  const lines = found.lines.filter((line) => line.length > 1);
  const points = found.points.concat(
    found.lines.filter((line) => line.length === 1).flat(),
  );
  const count =
    verticesOf({ type: 'MultiPolygon', coordinates: polygons }) +
    verticesOf({ type: 'MultiLineString', coordinates: [...lines, points] });
  const most = limits.verticesPerImportedZone;
  if (count > most)
    throw refusal('too_many_vertices.zone', { name: label, count, most });
  roundInPlace([...polygons, lines, [points]]);

  const shapes: (Shape | string)[] = [];
  if (polygons.length > 0) {
    const sound = makeSound(polygons);
    shapes.push(
      typeof sound === 'string'
        ? sound
        : { shape: 'area', geometry: sound.boundary, repaired: sound.repaired },
    );
  }
  if (lines.length > 0) shapes.push(lineShape(lines));
  if (points.length > 0) shapes.push(pointShape(points));
  return shapes.length > 0 ? shapes : [english('skipped.empty')];
}

/** Every point, line and area in a map file or a spreadsheet, as zones. Call it in a worker. */
export async function readLayer(
  bytes: Buffer,
  order: LayerOrder,
): Promise<Layer> {
  const options = readingOptions(order);
  const { lat_field, lon_field, near } = order;
  const { features, encoding, position }: PointFile =
    (await readPointSheet(bytes, { ...options, lat_field, lon_field, near })) ??
    (await readMapFile(bytes, options));
  if (features.length > limits.zonesPerLayer)
    throw refusal('map_file_too_large.zones', { most: limits.zonesPerLayer });
  const { fields, examples } = fieldsOf(features);
  const report: LayerReport = {
    fields,
    examples,
    name_field: chosenOrGuessed(order.name_field, fields, () =>
      nameColumnOf(features, fields),
    ),
    encoding,
    position: position ?? null,
    skipped: [],
    skipped_count: 0,
    counts: { areas: 0, lines: 0, points: 0 },
    repaired: 0,
    bbox: null,
  };

  function zonesOf(feature: SheetFeature, index: number): ZoneRow[] {
    const name = cutTo(cellOf(feature, report.name_field), ZONE_NAME_LENGTH);
    const label =
      [feature.where, name].filter(Boolean).join(': ') ||
      serverWords.unnamed.feature(index + 1);
    return shapesOf(feature, label).flatMap((found) => {
      if (typeof found === 'string') {
        report.skipped_count += 1;
        if (report.skipped_count <= MOST_SKIPPED_LISTED)
          report.skipped.push({ name: label, reason: found });
        return [];
      }
      const { shape, geometry, repaired } = found;
      const columns = shapeColumns(geometry);
      report.counts[`${shape}s`] += 1;
      if (repaired) report.repaired += 1;
      report.bbox = joinBoxes([report.bbox ?? columns.bbox, columns.bbox]);
      return { name, search_text: foldText(name), shape, ...columns };
    });
  }

  function* rows(): Generator<ZoneRow[]> {
    for (const [index, feature] of features.entries())
      yield zonesOf(feature, index);
  }
  return { report, total: features.length, rows: rows() };
}
