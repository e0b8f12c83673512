import { createHash } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { type Tile, tileName, tilesInBox } from '@hunting/core/basemap';
import type { Box } from '@hunting/core/geometry';
import Database from 'libsql';

function chunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  const framed = Buffer.alloc(body.length + 8);
  framed.writeUInt32BE(data.length);
  body.copy(framed, 4);
  framed.writeUInt32BE(crc32(body), body.length + 4);
  return framed;
}

const BLACK_SQUARE = Buffer.concat([
  Buffer.from('89504e470d0a1a0a', 'hex'),
  chunk('IHDR', Buffer.from('00000100000001000100000000', 'hex')),
  chunk('IDAT', deflateSync(Buffer.alloc(256 * 33))),
]);

/** A valid PNG that differs for each tile and edition, with `padding` bytes that do not compress. */
export function testTile(tile: Tile, edition = '', padding = 200): Buffer {
  const noise = createHash('shake128', { outputLength: padding })
    .update(tileName(tile) + edition)
    .digest();
  return Buffer.concat([
    BLACK_SQUARE,
    chunk('teSt', noise),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}

interface Contents {
  bounds: Box;
  zooms: [number, number];
  metadata?: Record<string, string | undefined>;
  /** Null leaves the tile out. */
  imageOf?: (tile: Tile) => Buffer | null;
}

export function writeMbtiles(
  file: string,
  { bounds, zooms, metadata, imageOf = testTile }: Contents,
): string {
  const db = new Database(file);
  db.exec(`pragma synchronous = off;
    create table metadata (name text, value text);
    create table tiles (zoom_level integer, tile_column integer, tile_row integer, tile_data blob,
      unique (zoom_level, tile_column, tile_row));
    begin`);
  const stated = {
    name: 'Test map',
    format: 'png',
    bounds: bounds.join(),
    attribution: 'Test mapping agency',
    ...metadata,
  };
  for (const [name, value] of Object.entries(stated)) {
    if (value !== undefined)
      db.prepare('insert into metadata values (?, ?)').run(name, value);
  }
  const insert = db.prepare('insert into tiles values (?, ?, ?, ?)');
  for (let zoom = zooms[0]; zoom <= zooms[1]; zoom += 1) {
    for (const tile of tilesInBox(bounds, zoom)) {
      const image = imageOf(tile);
      if (image) insert.run(zoom, tile[1], 2 ** zoom - 1 - tile[2], image);
    }
  }
  db.exec('commit');
  db.close();
  return file;
}
