import * as z from 'zod';
import { boxSchema } from '../geometry';
import { MAX_TILES_PER_GROUND, tileListSchema } from './tiles';

export const basemapSchema = z.object({
  /** Changes whenever the federation's file does. */
  version: z.string().regex(/^\w+$/),
  name: z.string(),
  /** Plain text. */
  attribution: z.string(),
  bounds: boxSchema,
  min_zoom: z.int(),
  max_zoom: z.int(),
  /** In pixels. */
  tile_size: z.int(),
});
export type Basemap = z.infer<typeof basemapSchema>;

/** Null when the federation has installed no map. */
export const basemapStatusSchema = z.object({
  basemap: basemapSchema.nullable(),
});

export const tileRequestSchema = z.object({
  tiles: tileListSchema(MAX_TILES_PER_GROUND),
  version: z.string().max(64),
});

/** In bytes, in the order asked for. Zero where the map has no tile. */
export const tileSizesSchema = z.object({ sizes: z.array(z.int()) });

export const tilePacksSchema = z.object({
  packs: z.array(
    z.object({ path: z.string(), bytes: z.int(), sha256: z.string() }),
  ),
});
export type TilePack = z.infer<typeof tilePacksSchema>['packs'][number];
