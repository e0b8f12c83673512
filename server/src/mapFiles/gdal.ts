import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, relative } from 'node:path';
import type initGdalJs from 'gdal3.js';

/** The parts of the compiled library that gdal3.js exposes without types. */
interface Compiled {
  HEAPF64: Float64Array;
  FS: {
    writeFile(path: string, content: Uint8Array | string): void;
    unlink(path: string): void;
  };
  ccall(
    name: string,
    returns: 'number',
    types: ('number' | 'string')[],
    values: (number | string)[],
  ): number;
  getValue(pointer: number, type: '*'): number;
  UTF8ToString(pointer: number): string;
}

export type Gdal = Awaited<ReturnType<typeof initGdalJs>> & {
  Module: Compiled;
  /** Whether any national grid is installed. */
  hasGrids?: boolean;
};

/** Where PROJ keeps its data, both on Linux and in the library's own memory. */
const PROJ_FOLDER = '/usr/share/proj';
const OPEN_AS_TABLES = 4;

const load = createRequire(import.meta.url);
let started: Promise<Gdal> | undefined;

/**
 * GDAL and PROJ with the EPSG database, as WebAssembly that has no sockets and sees only files in
 * its own memory. It takes most of a second to start, so ask for it only when a file needs it.
 */
export function loadGdal(): Promise<Gdal> {
  started ??= start();
  return started;
}

async function start(): Promise<Gdal> {
  const gdal = (await (load('gdal3.js/node') as typeof initGdalJs)({
    // The library joins this to the working folder.
    path: relative('.', dirname(load.resolve('gdal3.js'))),
    errorHandler: () => undefined,
    env: {
      OSR_WKT_FORMAT: 'WKT2_2019',
      // A shift that a .prj spells out is used, as cs2cs uses it.
      OSR_CT_USE_DEFAULT_EPSG_TOWGS84: 'YES',
      // Or else the code 00123 becomes 123.
      GML_FIELDTYPES: 'ALWAYS_STRING',
      // In degrees. An arc with a radius of 10 km is followed to 0.4 m.
      OGR_ARC_STEPSIZE: '1',
    },
  })) as Gdal;
  // The library comes without the national grids that refine a shift, so it gets those installed.
  for (const name of await readdir(PROJ_FOLDER).catch(() => [])) {
    if (!name.endsWith('.gsb')) continue;
    const path = join(PROJ_FOLDER, name);
    gdal.Module.FS.writeFile(path, await readFile(path));
    gdal.hasGrids = true;
  }
  return gdal;
}

/** Calls a function of GDAL's C interface. */
export function call(
  { Module }: Gdal,
  name: string,
  ...values: (number | string)[]
): number {
  const types = values.map((value) => typeof value as 'number' | 'string');
  return Module.ccall(name, 'number', types, values);
}

/** What `ogr2ogr` makes of a dataset with these options. */
export async function asGeoJson(
  gdal: Gdal,
  dataset: Dataset,
  options: string[],
): Promise<Buffer> {
  const output = await gdal.ogr2ogr(
    dataset,
    ['-f', 'GeoJSON', ...options],
    randomUUID(),
  );
  const { buffer, byteOffset, length } = await gdal.getFileBytes(output);
  gdal.Module.FS.unlink(output.local);
  return Buffer.from(buffer, byteOffset, length);
}

/** The rows of a query on the library's own copy of the EPSG database. */
export async function queryEpsg<Row>(
  gdal: Gdal,
  query: string,
): Promise<Row[]> {
  const path = `${PROJ_FOLDER}/proj.db`;
  const pointer = call(gdal, 'GDALOpenEx', path, OPEN_AS_TABLES, 0, 0, 0);
  // Only a statement that opens with `select` may give no rows.
  const select = `select * from (${query})`;
  try {
    const rows = await asGeoJson(gdal, { pointer } as Dataset, [
      '-sql',
      select,
    ]);
    const { features } = JSON.parse(rows.toString()) as {
      features: { properties: Row }[];
    };
    return features.map(({ properties }) => properties);
  } finally {
    call(gdal, 'GDALClose', pointer);
  }
}
