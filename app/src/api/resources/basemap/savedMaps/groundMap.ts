import {
  type Basemap,
  isOnBasemap,
  MARGIN_METRES,
  type Tile,
  tileName,
  tilesForGround,
} from '@hunting/core/basemap';
import { type Boundary, boxOf, growBox } from '@hunting/core/geometry';
import { fetchTileSizes } from '..';
import { type Manifest, readManifests } from './manifests';
import { sizesOnDevice, tileFolder } from './tileFiles';

export interface MappedGround {
  id: string;
  name: string;
  boundary: Boundary;
}

export type MapOnDevice =
  'off_the_map' | 'too_large' | 'missing' | 'partial' | 'outdated' | 'saved';

/** What saving a ground's map would fetch. */
export interface SavePlan {
  manifest: Manifest;
  missing: Tile[];
  missingBytes: number;
}

const covers = new WeakMap<
  Boundary,
  { version: string; tiles: Tile[] | null }
>();

function coverOf(boundary: Boundary, basemap: Basemap): Tile[] | null {
  let cover = covers.get(boundary);
  if (cover?.version !== basemap.version) {
    cover = {
      version: basemap.version,
      tiles: tilesForGround(boundary, basemap),
    };
    covers.set(boundary, cover);
  }
  return cover.tiles;
}

async function planFrom(
  accountId: string,
  manifest: Manifest,
): Promise<SavePlan> {
  const present = await sizesOnDevice(
    tileFolder(accountId, manifest.basemap.version),
    manifest.tiles,
  );
  const plan: SavePlan = { manifest, missing: [], missingBytes: 0 };
  manifest.tiles.forEach((tile, index) => {
    const size = manifest.sizes[index] ?? 0;
    if (size === 0 || present.get(tileName(tile)) === size) return;
    plan.missing.push(tile);
    plan.missingBytes += size;
  });
  return plan;
}

/** Needs no connection: compares the files with the tiles that the ground's present boundary needs. */
export async function checkGroundMap(
  accountId: string,
  ground: MappedGround,
  basemap: Basemap,
): Promise<MapOnDevice> {
  if (!isOnBasemap(ground.boundary, basemap)) return 'off_the_map';
  const needed = coverOf(ground.boundary, basemap);
  if (!needed) return 'too_large';
  const own = (await readManifests(accountId)).filter(
    ({ groundId }) => groundId === ground.id,
  );
  const manifest = own.find(
    (saved) => saved.basemap.version === basemap.version,
  );
  if (!manifest) return own.length > 0 ? 'outdated' : 'missing';
  const listed = new Set(manifest.tiles.map(tileName));
  const isWhole =
    needed.every((tile) => listed.has(tileName(tile))) &&
    (await planFrom(accountId, manifest)).missing.length === 0;
  return isWhole ? 'saved' : 'partial';
}

export async function planGroundMap(
  accountId: string,
  ground: MappedGround,
  basemap: Basemap,
): Promise<SavePlan> {
  const tiles = coverOf(ground.boundary, basemap) ?? [];
  const sizes = await fetchTileSizes(basemap, tiles);
  return planFrom(accountId, {
    groundId: ground.id,
    groundName: ground.name,
    box: growBox(boxOf(ground.boundary), MARGIN_METRES),
    basemap,
    bytes: sizes.reduce((sum, size) => sum + size, 0),
    savedAt: null,
    tiles,
    sizes,
  });
}
