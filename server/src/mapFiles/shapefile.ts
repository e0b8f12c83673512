import type { Position } from '@hunting/core/geometry';
import { english } from '@hunting/core/words';
import type { Geometry } from 'geojson';
import { refusal } from '../errors/ApiError';
import { fromDegrees, fromEpsg, fromWkt } from './coordinateSystems';
import { readTable } from './dbf';
import { nestRings } from './nestRings';
import { TextReader } from './text';
import type { MapFeature, Reading, ToWgs84 } from './types';

export const SHAPEFILE_SIGNATURE = Buffer.from([0, 0, 0x27, 0x0a]);

const FILE_HEADER_BYTES = 100;
const RECORD_HEADER_BYTES = 8;
/** The format's number for "no value" is anything below this. */
const NO_VALUE = -1e38;
const POINT_BYTES = 16;
const SHAPE = { point: 1, line: 3, polygon: 5, points: 8 };

interface ShapefileParts {
  shp: Buffer;
  shx: Buffer | undefined;
  dbf: Buffer | undefined;
  prj: Buffer | undefined;
  cpg: Buffer | undefined;
}

function damaged(): Error {
  return refusal('unreadable_map_file.shp');
}

export async function readShapefile(
  { shp, shx, dbf, prj, cpg }: ShapefileParts,
  { epsg, text }: Reading,
): Promise<MapFeature[]> {
  const wkt = prj && new TextReader().decode(prj, 'latin1').trim();
  let toWgs84 = fromDegrees;
  if (epsg) toWgs84 = await fromEpsg(epsg);
  else if (wkt) toWgs84 = await fromWkt(wkt, english('label.prj'));
  const records = splitRecords(shp, shx);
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

function splitRecords(shp: Buffer, shx: Buffer | undefined): DataView[] {
  if (
    shp.length < FILE_HEADER_BYTES ||
    !shp.subarray(0, 4).equals(SHAPEFILE_SIGNATURE)
  ) {
    throw damaged();
  }
  return (shx && indexedRecords(shp, shx)) ?? recordsInTurn(shp);
}

/** Undefined when no whole record starts there. Lengths are counted in 16-bit words. */
function recordAt(shp: Buffer, at: number): DataView | undefined {
  if (at < FILE_HEADER_BYTES || at + RECORD_HEADER_BYTES > shp.length) {
    return undefined;
  }
  const start = at + RECORD_HEADER_BYTES;
  const length = shp.readUInt32BE(at + 4) * 2;
  return length >= 4 && start + length <= shp.length
    ? new DataView(shp.buffer, shp.byteOffset + start, length)
    : undefined;
}

/** An editor leaves gaps and moves records to the end, and only the index tells where they are. */
function indexedRecords(shp: Buffer, shx: Buffer): DataView[] | undefined {
  const records = [];
  for (let at = FILE_HEADER_BYTES; at + 8 <= shx.length; at += 8) {
    const record = recordAt(shp, shx.readUInt32BE(at) * 2);
    if (!record) return undefined;
    records.push(record);
  }
  return records.length > 0 ? records : undefined;
}

function recordsInTurn(shp: Buffer): DataView[] {
  const end = shp.readUInt32BE(24) * 2;
  if (end > shp.length) throw damaged();
  const records = [];
  for (let at = FILE_HEADER_BYTES; at + RECORD_HEADER_BYTES <= end;) {
    const record = recordAt(shp, at);
    if (!record) {
      const isPadding = shp.subarray(at, end).every((byte) => byte === 0);
      if (isPadding) break;
      throw damaged();
    }
    records.push(record);
    at += RECORD_HEADER_BYTES + record.byteLength;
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
  const points = (first: number, from: number, to: number) => {
    const list: Position[] = [];
    for (let index = from; index < to; index++) {
      const at = first + index * POINT_BYTES;
      const x = record.getFloat64(at, true);
      const y = record.getFloat64(at + 8, true);
      if (x > NO_VALUE && y > NO_VALUE) list.push([x, y]);
    }
    return toWgs84(list);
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
    case SHAPE.point: {
      const [coordinates] = points(4, 0, 1);
      return coordinates ? { type: 'Point', coordinates } : null;
    }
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
