import * as z from 'zod';
import { type Box, latAt, lonAt, worldX, worldY } from '../geometry';
import { english } from '../words';

/** Rows count from the north, as map views count them. */
export type Tile = readonly [zoom: number, x: number, y: number];

export const MAX_TILE_ZOOM = 24;
/** The most that one ground's map may hold: about 70,000 hectares at zoom 17. */
export const MAX_TILES_PER_GROUND = 20_000;

export function tileName(tile: Tile): string {
  return tile.join('/');
}

export function boxOfTile([zoom, x, y]: Tile): Box {
  const across = 2 ** zoom;
  return [
    lonAt(x / across),
    latAt((y + 1) / across),
    lonAt((x + 1) / across),
    latAt(y / across),
  ];
}

/** The first and last column, then the first and last row. */
export function tileRange(
  [west, south, east, north]: Box,
  zoom: number,
): [number, number, number, number] {
  const across = 2 ** zoom;
  const at = (world: number): number =>
    Math.min(Math.max(Math.floor(world * across), 0), across - 1);
  return [
    at(worldX(west)),
    at(worldX(east)),
    at(worldY(north)),
    at(worldY(south)),
  ];
}

export function tilesInBox(box: Box, zoom: number): Tile[] {
  const [left, right, top, bottom] = tileRange(box, zoom);
  const tiles: Tile[] = [];
  for (let x = left; x <= right; x += 1) {
    for (let y = top; y <= bottom; y += 1) tiles.push([zoom, x, y]);
  }
  return tiles;
}

/** Runs down a column, as `zoom.x.y.count` joined by `_`: short enough for an address. */
export function encodeTiles(tiles: readonly Tile[]): string {
  const runs: [zoom: number, x: number, y: number, count: number][] = [];
  for (const [zoom, x, y] of tiles) {
    const last = runs[runs.length - 1];
    if (last?.[0] === zoom && last[1] === x && last[2] + last[3] === y)
      last[3] += 1;
    else runs.push([zoom, x, y, 1]);
  }
  return runs.map((run) => run.join('.')).join('_');
}

const RUN = /^(\d{1,2})\.(\d{1,8})\.(\d{1,8})\.(\d{1,8})$/;

export function tileListSchema(most: number): z.ZodType<Tile[], string> {
  return z.string().transform((text, context) => {
    const refuse = (message: string): never => {
      context.addIssue(message);
      return z.NEVER;
    };
    const tiles: Tile[] = [];
    for (const run of text === '' ? [] : text.split('_', most + 1)) {
      const [, zoom = NaN, x = NaN, y = NaN, count = NaN] =
        RUN.exec(run)?.map(Number) ?? [];
      const isOnEarth =
        zoom <= MAX_TILE_ZOOM &&
        count > 0 &&
        x < 2 ** zoom &&
        y + count <= 2 ** zoom;
      if (!isOnEarth) return refuse(english('rule.tiles'));
      if (tiles.length + count > most)
        return refuse(english('rule.manyTiles', { most }));
      for (let row = y; row < y + count; row += 1) tiles.push([zoom, x, row]);
    }
    return tiles;
  });
}
