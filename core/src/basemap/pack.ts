import type { Tile } from './tiles';

export interface TileImage {
  tile: Tile;
  image: Uint8Array;
}

/** Before each image: zoom, x, y and length, as big-endian 32-bit numbers. */
const HEADER_BYTES = 16;

export function packTiles(images: readonly TileImage[]): Uint8Array {
  const pack = new Uint8Array(
    images.reduce((sum, { image }) => sum + HEADER_BYTES + image.length, 0),
  );
  const view = new DataView(pack.buffer);
  let at = 0;
  for (const { tile, image } of images) {
    [...tile, image.length].forEach((number, index) =>
      view.setUint32(at + 4 * index, number),
    );
    pack.set(image, at + HEADER_BYTES);
    at += HEADER_BYTES + image.length;
  }
  return pack;
}

export function unpackTiles(pack: Uint8Array): TileImage[] {
  const view = new DataView(pack.buffer, pack.byteOffset, pack.byteLength);
  const images: TileImage[] = [];
  for (let at = 0; at < pack.length;) {
    const tile: Tile = [
      view.getUint32(at),
      view.getUint32(at + 4),
      view.getUint32(at + 8),
    ];
    const end = at + HEADER_BYTES + view.getUint32(at + 12);
    // A copy, so that the image owns its whole buffer when it is handed to native code.
    images.push({ tile, image: pack.slice(at + HEADER_BYTES, end) });
    at = end;
  }
  return images;
}
