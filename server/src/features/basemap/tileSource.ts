import type { Basemap, Tile } from '@hunting/core/basemap';

/** Where the federation's map comes from: its MBTiles file, or the demo's drawing. */
export interface TileSource {
  basemap: Basemap;
  /** Null where the map has no tile. */
  read: (tile: Tile) => Promise<Uint8Array | null>;
  /** In bytes, or zero where the map has no tile. */
  sizeOf: (tile: Tile) => Promise<number>;
  close: () => void;
}
