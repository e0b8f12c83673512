import {
  type Basemap,
  basemapStatusSchema,
  encodeTiles,
  overviewTiles,
  type Tile,
  tileName,
  type TilePack,
  tilePacksSchema,
  tileSizesSchema,
  unpackTiles,
} from '@hunting/core/basemap';
import { defineRecord } from '../../storage/cache';
import { ApiFailure, request, requestBytes } from '../../transport/client';

export const basemapStatus = defineRecord({
  name: 'basemap',
  path: '/basemap',
  access: 'member_or_staff',
  schema: basemapStatusSchema,
});

export async function fetchTileSizes(
  { version }: Basemap,
  tiles: Tile[],
): Promise<number[]> {
  const body = { version, tiles: encodeTiles(tiles) };
  return (
    await request({
      method: 'POST',
      path: '/basemap/sizes',
      body,
      schema: tileSizesSchema,
    })
  ).sizes;
}

export async function fetchTilePacks(
  { version }: Basemap,
  tiles: Tile[],
): Promise<TilePack[]> {
  if (tiles.length === 0) return [];
  const body = { version, tiles: encodeTiles(tiles) };
  return (
    await request({
      method: 'POST',
      path: '/basemap/packs',
      body,
      schema: tilePacksSchema,
    })
  ).packs;
}

export interface Overview {
  basemap: Basemap;
  /** By tile name. */
  images: Map<string, Uint8Array>;
}

/** Everyone asks for the same tiles, so the request says nothing of where they are. */
export async function fetchOverview(basemap: Basemap): Promise<Overview> {
  const tiles = overviewTiles(basemap);
  if (tiles.length === 0) return { basemap, images: new Map() };
  const { bytes } = await requestBytes({
    path: '/basemap/pack',
    query: { version: basemap.version, tiles: encodeTiles(tiles) },
  });
  const images = unpackTiles(bytes).map(
    ({ tile, image }) => [tileName(tile), image] as const,
  );
  return { basemap, images: new Map(images) };
}

/** For staff maps only: a member's requests must not follow the view. */
export async function fetchTile(
  { version }: Basemap,
  tile: Tile,
): Promise<Uint8Array | null> {
  try {
    return (
      await requestBytes({
        path: `/basemap/${tileName(tile)}`,
        query: { version },
      })
    ).bytes;
  } catch (failure) {
    if (failure instanceof ApiFailure && failure.status === 404) return null;
    throw failure;
  }
}
