import type { Basemap, Tile } from '@hunting/core/basemap';
import type { Services } from '../../services';

/** Where the federation's map comes from: its MBTiles file, or the demo's drawing. */
export interface TileSource {
  basemap: Basemap;
  /** Null where the map has no tile. */
  read: (tile: Tile) => Promise<Uint8Array | null>;
  /** In bytes, or zero where the map has no tile. */
  sizeOf: (tile: Tile) => Promise<number>;
  close: () => void;
}

/** Of each running server that has a map. */
export const tileSources = new WeakMap<Services, TileSource>();
