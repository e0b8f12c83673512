import { createHash } from 'node:crypto';
import { open, stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { type Basemap, boxOfTile, type Tile } from '@hunting/core/basemap';
import { type Box, boxSchema, joinBoxes } from '@hunting/core/geometry';
import Database from 'libsql';
import sharp from 'sharp';
import { StartError } from '../../StartError';
import { imageTypeOf } from './imageType';
import type { TileSource } from './tileSource';

const ONE_TILE =
  'from tiles where zoom_level = ? and tile_column = ? and tile_row = ?';
const EXPORT_ADVICE =
  'Export a raster map (PNG, JPEG or WebP) with QGIS\'s "Generate XYZ tiles (MBTiles)" or gdal_translate; see docs/basemap.md.';

class UnusableMap extends Error {}

/** MBTiles counts rows from the south. The flip is its own inverse. */
function flipped([zoom, x, y]: Tile): Tile {
  return [zoom, x, 2 ** zoom - 1 - y];
}

function valueOf<Value>(
  statement: Database.Statement,
  ...parameters: number[]
): Value | null {
  return (
    (statement.get(...parameters) as { value: Value | null } | undefined)
      ?.value ?? null
  );
}

/** Attributions are often written as HTML links. */
function plainText(html: string): string {
  const entities: Record<string, string> = {
    copy: '©',
    amp: '&',
    nbsp: ' ',
    quot: '"',
  };
  return html
    .replace(/<[^>]*>/g, '')
    .replace(
      /&(copy|amp|nbsp|quot);/g,
      (_, name: string) => entities[name] as string,
    )
    .trim();
}

function boundsOfTiles(db: Database.Database, zoom: number): Box {
  const { left, right, low, high } = db
    .prepare(
      `select min(tile_column) as "left", max(tile_column) as "right", min(tile_row) as low, max(tile_row) as high
       from tiles where zoom_level = ?`,
    )
    .get(zoom) as Record<'left' | 'right' | 'low' | 'high', number>;
  return joinBoxes([
    boxOfTile(flipped([zoom, left, low])),
    boxOfTile(flipped([zoom, right, high])),
  ]);
}

async function describe(db: Database.Database, file: string): Promise<Basemap> {
  const rows = db
    .prepare('select name, cast(value as text) as value from metadata')
    .all() as {
    name: string;
    value: string | null;
  }[];
  const metadata = Object.fromEntries(
    rows.map(({ name, value }) => [name, value ?? undefined]),
  );
  if (metadata.format === 'pbf' || metadata.format === 'mvt') {
    throw new UnusableMap(
      `holds vector tiles, which the app cannot draw. ${EXPORT_ADVICE}`,
    );
  }

  // From the tiles, since exporters often state levels that they did not write.
  const zoomAt = (end: 'asc' | 'desc'): number | null =>
    valueOf(
      db.prepare(
        `select zoom_level as value from tiles order by zoom_level ${end} limit 1`,
      ),
    );
  const [minZoom, maxZoom] = [zoomAt('asc'), zoomAt('desc')];
  if (minZoom === null || maxZoom === null)
    throw new UnusableMap(`holds no tiles. ${EXPORT_ADVICE}`);

  const sample = valueOf<Buffer>(
    db.prepare(
      'select tile_data as value from tiles where zoom_level = ? limit 1',
    ),
    maxZoom,
  );
  const image =
    sample &&
    (await sharp(sample)
      .metadata()
      .catch(() => null));
  if (!sample || !image || !imageTypeOf(sample)) {
    throw new UnusableMap(
      `holds tiles that are not pictures, such as vector tiles. ${EXPORT_ADVICE}`,
    );
  }

  const stated = boxSchema.safeParse(metadata.bounds?.split(',').map(Number));
  // Of the content and not the date, so that every server with a copy names the same version.
  const version = createHash('sha256')
    .update(JSON.stringify(rows))
    .update(String((await stat(file)).size));
  for (const part of await sampleOfFile(file)) version.update(part);
  return {
    version: version.digest('hex').slice(0, 16),
    name: metadata.name ?? '',
    attribution: plainText(metadata.attribution ?? ''),
    bounds: stated.success ? stated.data : boundsOfTiles(db, maxZoom),
    min_zoom: minZoom,
    max_zoom: maxZoom,
    tile_size: image.width,
  };
}

const SAMPLES = 256;
const SAMPLE_BYTES = 16_384;

/** Pieces from all through the file. The first holds SQLite's count of changes. */
async function sampleOfFile(file: string): Promise<Buffer[]> {
  const handle = await open(file);
  try {
    const step = Math.max(
      Math.ceil((await handle.stat()).size / SAMPLES),
      SAMPLE_BYTES,
    );
    const reads = Array.from({ length: SAMPLES }, (_, index) =>
      handle.read(Buffer.alloc(SAMPLE_BYTES), 0, SAMPLE_BYTES, index * step),
    );
    return (await Promise.all(reads)).map(({ buffer }) => buffer);
  } finally {
    await handle.close();
  }
}

/** Reads tiles as they are asked for. An unusable file is refused with what to do about it. */
export async function openMbtiles(file: string): Promise<TileSource> {
  const refuse = (reason: string, cause?: unknown): Error =>
    new StartError(`BASEMAP_FILE: ${file} ${reason}`, { cause });
  if (!(await stat(file).catch(() => null))?.isFile()) {
    throw refuse(
      'is not a file. Give the path of an .mbtiles file, or leave the setting out.',
    );
  }
  let db: Database.Database | undefined;
  try {
    // Immutable: no locks and no side files, so a read-only folder or a network share will do.
    const opened = (db = new Database(
      `${pathToFileURL(file).href}?mode=ro&immutable=1`,
    ));
    const basemap = await describe(opened, file);
    const image = opened.prepare(`select tile_data as value ${ONE_TILE}`);
    const length = opened.prepare(
      `select length(tile_data) as value ${ONE_TILE}`,
    );
    return {
      basemap,
      read: async (tile) => valueOf<Buffer>(image, ...flipped(tile)),
      sizeOf: async (tile) => valueOf<number>(length, ...flipped(tile)) ?? 0,
      close: () => void opened.close(),
    };
  } catch (error) {
    db?.close();
    if (error instanceof UnusableMap) throw refuse(error.message);
    throw refuse(
      `is damaged, cut short or not an MBTiles file (${(error as Error).message}). Copy or export it again; see docs/basemap.md.`,
      error,
    );
  }
}
