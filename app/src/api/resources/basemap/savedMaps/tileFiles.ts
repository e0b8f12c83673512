import { type Tile, tileName, unpackTiles } from '@hunting/core/basemap';
import {
  listFiles,
  readBytes,
  removeFile,
  writeFile,
} from '../../../../helpers/storage/files';
import { accountFolder } from '../../../../helpers/storage/storagePaths';

/** A phone's writes hold up the screen, so they are made a few at a time. */
const WRITES_AT_ONCE = 16;

export function basemapFolder(accountId: string): string {
  return `${accountFolder(accountId)}/basemap`;
}

/** Holds `{z}/{x}/{y}` with no extension, as react-native-maps reads it. Grounds share it. */
export function tileFolder(accountId: string, version: string): string {
  return `${basemapFolder(accountId)}/tiles/${version}`;
}

export function readTile(
  folder: string,
  tile: Tile,
): Promise<Uint8Array | null> {
  return readBytes(`${folder}/${tileName(tile)}`);
}

async function inBatches<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  for (let at = 0; at < items.length; at += WRITES_AT_ONCE) {
    await Promise.all(items.slice(at, at + WRITES_AT_ONCE).map(work));
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

export async function unpackInto(
  folder: string,
  packFile: string,
): Promise<void> {
  const pack = await readBytes(packFile);
  if (!pack) return;
  await inBatches(unpackTiles(pack), ({ tile, image }) =>
    writeFile(`${folder}/${tileName(tile)}`, image),
  );
  await removeFile(packFile);
}

export function removeTiles(folder: string, tiles: Tile[]): Promise<void> {
  return inBatches(tiles, (tile) => removeFile(`${folder}/${tileName(tile)}`));
}

/** The size of each file that is there in these tiles' columns, by tile name. */
export async function sizesOnDevice(
  folder: string,
  tiles: Tile[],
): Promise<Map<string, number>> {
  const sizes = new Map<string, number>();
  await inBatches(
    [...new Set(tiles.map(([zoom, x]) => `${zoom}/${x}`))],
    async (column) => {
      for (const { name, size } of await listFiles(`${folder}/${column}`))
        sizes.set(`${column}/${name}`, size);
    },
  );
  return sizes;
}
