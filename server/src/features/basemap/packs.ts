import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  encodeTiles,
  packTiles,
  type Tile,
  type TileImage,
  type TilePack,
} from '@hunting/core/basemap';
import { MEGABYTE } from '@hunting/core/limits';
import type { TileSource } from './tileSource';

/** Keeps a pack's address under 2,500 characters even when no two of its tiles adjoin. */
export const TILES_PER_PACK = 128;
/** A phone holds a whole pack in memory while it unpacks it. */
const PACK_BYTES = 3 * MEGABYTE;

/** SQLite answers at once, so a long list must let other requests in between. */
const letOthersRun = setImmediate;

export async function measureTiles(
  source: TileSource,
  tiles: Tile[],
): Promise<number[]> {
  const sizes: number[] = [];
  for (const tile of tiles) {
    if (sizes.push(await source.sizeOf(tile)) % TILES_PER_PACK === 0)
      await letOthersRun();
  }
  return sizes;
}

async function* batchesOf(
  source: TileSource,
  tiles: Tile[],
  mostBytes: number,
): AsyncGenerator<TileImage[]> {
  let batch: TileImage[] = [];
  let bytes = 0;
  for (const tile of tiles) {
    const image = await source.read(tile);
    if (!image?.length) continue;
    batch.push({ tile, image });
    bytes += image.length;
    if (batch.length < TILES_PER_PACK && bytes < mostBytes) continue;
    yield batch;
    [batch, bytes] = [[], 0];
    await letOthersRun();
  }
  if (batch.length > 0) yield batch;
}

/** Nothing is stored: a pack's address names its tiles, so any server builds the same bytes. */
export async function planPacks(
  source: TileSource,
  tiles: Tile[],
): Promise<TilePack[]> {
  const packs: TilePack[] = [];
  for await (const batch of batchesOf(source, tiles, PACK_BYTES)) {
    const pack = packTiles(batch);
    packs.push({
      path: `/basemap/pack?version=${source.basemap.version}&tiles=${encodeTiles(batch.map(({ tile }) => tile))}`,
      bytes: pack.length,
      sha256: hash('sha256', pack),
    });
  }
  return packs;
}

export async function buildPack(
  source: TileSource,
  tiles: Tile[],
): Promise<Uint8Array> {
  for await (const batch of batchesOf(source, tiles, Infinity))
    return packTiles(batch);
  return new Uint8Array();
}
