import { type Basemap, type Tile, tileName } from '@hunting/core/basemap';
import type { Box } from '@hunting/core/geometry';
import {
  listFiles,
  readText,
  removeFile,
  removeFolder,
  writeFile,
} from '../../../../helpers/storage/files';
import {
  basemapFolder,
  removeTiles,
  sizesOnDevice,
  tileFolder,
} from './tileFiles';

/** One ground's share of one version of the federation's map. */
export interface SavedMap {
  groundId: string;
  groundName: string;
  box: Box;
  basemap: Basemap;
  bytes: number;
  /** Null until its download has ended. It picks what to draw; only the files prove a map whole. */
  savedAt: number | null;
}

export interface Manifest extends SavedMap {
  tiles: Tile[];
  /** Of each tile. Zero where the federation's map has none. */
  sizes: number[];
}

function manifestFolder(accountId: string): string {
  return `${basemapFolder(accountId)}/grounds`;
}

function manifestPath(
  accountId: string,
  { groundId, basemap }: SavedMap,
): string {
  return `${manifestFolder(accountId)}/${groundId}.${basemap.version}.json`;
}

export async function readManifests(accountId: string): Promise<Manifest[]> {
  const folder = manifestFolder(accountId);
  const texts = await Promise.all(
    (await listFiles(folder)).map(({ name }) => readText(`${folder}/${name}`)),
  );
  return texts.flatMap((text) => (text ? (JSON.parse(text) as Manifest) : []));
}

/** Removes the tiles of a manifest that has gone, but for those that another still lists. */
async function releaseTiles(accountId: string, gone: Manifest): Promise<void> {
  const { version } = gone.basemap;
  const folder = tileFolder(accountId, version);
  const others = (await readManifests(accountId)).filter(
    ({ basemap }) => basemap.version === version,
  );
  if (others.length === 0) return removeFolder(folder);
  const kept = new Set(others.flatMap(({ tiles }) => tiles.map(tileName)));
  return removeTiles(
    folder,
    gone.tiles.filter((tile) => !kept.has(tileName(tile))),
  );
}

export async function writeManifest(
  accountId: string,
  manifest: Manifest,
): Promise<void> {
  const path = manifestPath(accountId, manifest);
  const before = await readText(path);
  await writeFile(path, JSON.stringify(manifest));
  if (before) await releaseTiles(accountId, JSON.parse(before) as Manifest);
}

export async function removeManifest(
  accountId: string,
  manifest: Manifest,
): Promise<void> {
  await removeFile(manifestPath(accountId, manifest));
  await releaseTiles(accountId, manifest);
}

/** The old version of a ground's map stays in use until the new one is whole. */
export async function finishManifest(
  accountId: string,
  groundId: string,
  version: string,
): Promise<void> {
  const own = (await readManifests(accountId)).filter(
    (manifest) => manifest.groundId === groundId,
  );
  const finished = own.find(({ basemap }) => basemap.version === version);
  if (!finished) return;
  await writeFile(
    manifestPath(accountId, finished),
    JSON.stringify({ ...finished, savedAt: Date.now() }),
  );
  for (const old of own)
    if (old !== finished) await removeManifest(accountId, old);
}

/** Measured from the files, so a tile that two grounds share counts once. */
export async function bytesOnDevice(accountId: string): Promise<number> {
  const manifests = await readManifests(accountId);
  let bytes = 0;
  for (const version of new Set(
    manifests.map(({ basemap }) => basemap.version),
  )) {
    const tiles = manifests.flatMap((manifest) =>
      manifest.basemap.version === version ? manifest.tiles : [],
    );
    for (const size of (
      await sizesOnDevice(tileFolder(accountId, version), tiles)
    ).values())
      bytes += size;
  }
  return bytes;
}
