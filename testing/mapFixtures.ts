import { strToU8, zipSync } from 'fflate';

export const ETRS89_UTM_30 =
  'PROJCS["ETRS_1989_UTM_Zone_30N",GEOGCS["GCS_ETRS_1989",DATUM["D_ETRS_1989",SPHEROID["GRS_1980",6378137.0,298.257222101]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",0.0],PARAMETER["Central_Meridian",-3.0],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]';

type Ring = [number, number][];

/** Clockwise, as a shapefile's outlines are. */
export function square(x: number, y: number, side: number): Ring {
  return [
    [x, y],
    [x, y + side],
    [x + side, y + side],
    [x + side, y],
    [x, y],
  ];
}

export function polygon(...rings: Ring[]): {
  type: 'Polygon';
  coordinates: Ring[];
} {
  return { type: 'Polygon', coordinates: rings };
}

export function geoJsonFile(
  features: [properties: object, geometry: unknown][],
  members: object = {},
): Buffer {
  return Buffer.from(
    JSON.stringify({
      type: 'FeatureCollection',
      features: features.map(([properties, geometry]) => ({
        type: 'Feature',
        properties,
        geometry,
      })),
      ...members,
    }),
  );
}

export function gpxFile(tracks: Record<string, Ring[]>): Buffer {
  const segment = (points: Ring) =>
    `<trkseg>${points.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('')}</trkseg>`;
  const body = Object.entries(tracks).map(
    ([name, segments]) =>
      `<trk><name>${name}</name>${segments.map(segment).join('')}</trk>`,
  );
  return Buffer.from(`<gpx>${body.join('')}</gpx>`);
}

export function zipFile(files: Record<string, Uint8Array | string>): Buffer {
  const entries = Object.entries(files).map(([name, content]) => [
    name,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

export interface ShapefileRow {
  rings: Ring[];
  cells: Record<string, string>;
  deleted?: boolean;
}

interface ShapefileOptions {
  prj?: string;
  cpg?: string;
  /** UTF-8 by default. */
  encode?: (text: string) => Uint8Array;
  languageByte?: number;
}

function shpOf(rows: ShapefileRow[]): Buffer {
  const records = rows.map(({ rings }, index) => {
    const points = rings.flat();
    const record = Buffer.alloc(52 + rings.length * 4 + points.length * 16);
    record.writeInt32BE(index + 1, 0);
    record.writeInt32BE((record.length - 8) / 2, 4);
    record.writeInt32LE(5, 8);
    record.writeInt32LE(rings.length, 44);
    let at = record.writeInt32LE(points.length, 48);
    let start = 0;
    for (const ring of rings) {
      at = record.writeInt32LE(start, at);
      start += ring.length;
    }
    for (const [x, y] of points) {
      at = record.writeDoubleLE(y, record.writeDoubleLE(x, at));
    }
    return record;
  });
  const file = Buffer.concat([Buffer.alloc(100), ...records]);
  file.writeInt32BE(9994, 0);
  file.writeInt32BE(file.length / 2, 24);
  file.writeInt32LE(1000, 28);
  file.writeInt32LE(5, 32);
  return file;
}

/** The index, which our reader does without and GDAL needs. */
function shxOf(shp: Buffer, count: number): Buffer {
  const file = Buffer.alloc(100 + count * 8);
  shp.copy(file, 0, 0, 100);
  file.writeInt32BE(file.length / 2, 24);
  for (let index = 0, at = 100; index < count; index++) {
    const words = shp.readInt32BE(at + 4);
    file.writeInt32BE(words, file.writeInt32BE(at / 2, 100 + index * 8));
    at += 8 + words * 2;
  }
  return file;
}

function dbfOf(
  rows: ShapefileRow[],
  { encode = (text) => Buffer.from(text), languageByte = 0 }: ShapefileOptions,
): Buffer {
  const width = 60;
  const columns = Object.keys(rows[0]?.cells ?? {});
  const headerBytes = 33 + columns.length * 32;
  const rowBytes = 1 + columns.length * width;
  const file = Buffer.alloc(headerBytes + rows.length * rowBytes, ' ').fill(
    0,
    0,
    headerBytes,
  );
  file[0] = 3;
  file.writeUInt32LE(rows.length, 4);
  file.writeUInt16LE(headerBytes, 8);
  file.writeUInt16LE(rowBytes, 10);
  file[29] = languageByte;
  file[headerBytes - 1] = 0x0d;
  columns.forEach((column, index) => {
    file.write(column, 32 + index * 32);
    file.write('C', 43 + index * 32);
    file[48 + index * 32] = width;
  });
  rows.forEach(({ cells, deleted }, row) => {
    const start = headerBytes + row * rowBytes;
    if (deleted) file.write('*', start);
    columns.forEach((column, index) =>
      file.set(encode(cells[column] ?? ''), start + 1 + index * width),
    );
  });
  return file;
}

/** The files of a polygon shapefile called "grounds", to pass to `zipFile`. */
export function shapefileParts(
  rows: ShapefileRow[],
  options: ShapefileOptions = {},
): Record<string, Buffer> {
  const shp = shpOf(rows);
  return {
    'grounds.shp': shp,
    'grounds.shx': shxOf(shp, rows.length),
    'grounds.dbf': dbfOf(rows, options),
    ...(options.prj && { 'grounds.prj': Buffer.from(options.prj) }),
    ...(options.cpg && { 'grounds.cpg': Buffer.from(options.cpg) }),
  };
}
