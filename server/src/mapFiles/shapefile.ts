import type { Geometry, Position } from 'geojson';
import { refusal } from '../errors/ApiError';
import { fromDegrees, fromEpsg, fromWkt } from './coordinateSystems';
import { readTable } from './dbf';
import { nestRings } from './nestRings';
import type { MapFeature, Reading, ToWgs84 } from './types';

export const SHAPEFILE_SIGNATURE = Buffer.from([0, 0, 0x27, 0x0a]);

const FILE_HEADER_BYTES = 100;
const POINT_BYTES = 16;
const SHAPE = { point: 1, line: 3, polygon: 5, points: 8 };

interface ShapefileParts {
  shp: Buffer;
  dbf: Buffer | undefined;
  prj: Buffer | undefined;
  cpg: Buffer | undefined;
}

function damaged(): Error {
  return refusal('unreadable_map_file.shp');
}

export function readShapefile(
  { shp, dbf, prj, cpg }: ShapefileParts,
  { epsg, text }: Reading,
): MapFeature[] {
  const wkt = prj?.toString().trim();
  const toWgs84 = epsg ? fromEpsg(epsg) : wkt ? fromWkt(wkt) : fromDegrees;
  const records = splitRecords(shp);
  const table = dbf && readTable(dbf, cpg?.toString().trim(), text);
  if (table && table.length !== records.length) {
    throw refusal('unreadable_map_file.rows', {
      shapes: records.length,
      rows: table.length,
    });
  }
  return records.flatMap((record, index) => {
    const properties = table ? table[index] : {};
    if (!properties) return [];
    return {
      properties,
      hasPolygons: shapeOf(record) === SHAPE.polygon,
      geometry: () => {
        try {
          return readShape(record, toWgs84);
        } catch (error) {
          throw error instanceof RangeError ? damaged() : error;
        }
      },
    };
  });
}

function splitRecords(shp: Buffer): DataView[] {
  if (
    shp.length < FILE_HEADER_BYTES ||
    !shp.subarray(0, 4).equals(SHAPEFILE_SIGNATURE)
  ) {
    throw damaged();
  }
  // Lengths are counted in 16-bit words.
  const end = shp.readUInt32BE(24) * 2;
  if (end > shp.length) throw damaged();
  const records = [];
  for (let at = FILE_HEADER_BYTES; at + 8 <= end;) {
    const length = shp.readUInt32BE(at + 4) * 2;
    if (length < 4 || at + 8 + length > end) throw damaged();
    records.push(new DataView(shp.buffer, shp.byteOffset + at + 8, length));
    at += 8 + length;
  }
  return records;
}

/** Types 11 to 28 add heights or measures after the points, which are not needed. */
function shapeOf(record: DataView): number {
  const type = record.getInt32(0, true);
  return type < 30 ? type % 10 : 0;
}

function readShape(record: DataView, toWgs84: ToWgs84): Geometry | null {
  const integer = (at: number) => record.getUint32(at, true);
  const point = (at: number) =>
    toWgs84(record.getFloat64(at, true), record.getFloat64(at + 8, true));
  const points = (at: number, from: number, to: number) => {
    const list: Position[] = [];
    for (let index = from; index < to; index++) {
      list.push(point(at + index * POINT_BYTES));
    }
    return list;
  };
  const parts = () => {
    const count = integer(36);
    const list = [];
    for (let part = 0; part < count; part++) {
      const end = part + 1 < count ? integer(48 + part * 4) : integer(40);
      list.push(points(44 + count * 4, integer(44 + part * 4), end));
    }
    return list;
  };

  switch (shapeOf(record)) {
    case SHAPE.point:
      return { type: 'Point', coordinates: point(4) };
    case SHAPE.points:
      return { type: 'MultiPoint', coordinates: points(40, 0, integer(36)) };
    case SHAPE.line:
      return { type: 'MultiLineString', coordinates: parts() };
    case SHAPE.polygon:
      return { type: 'MultiPolygon', coordinates: nestRings(parts()) };
    default:
      return null;
  }
}
