import { hash } from 'node:crypto';
import {
  basemapStatusSchema,
  MAX_TILE_ZOOM,
  tileListSchema,
  tilePacksSchema,
  tileRequestSchema,
  tileSizesSchema,
} from '@hunting/core/basemap';
import * as z from 'zod';
import { refusal } from '../../errors/ApiError';
import { rangedContent, route, type RouteContext } from '../../http';
import { imageTypeOf } from './imageType';
import { buildPack, measureTiles, planPacks, TILES_PER_PACK } from './packs';
import { type TileSource, tileSources } from './tileSource';

const version = z.string().max(64);
const tileNumber = z.coerce.number().int().min(0);

async function admittedSource(
  { services, admit }: RouteContext,
  wanted?: string,
): Promise<TileSource> {
  await admit();
  const source = tileSources.get(services);
  if (!source) throw refusal('no_basemap');
  if (wanted !== undefined && wanted !== source.basemap.version) {
    throw refusal('basemap_changed');
  }
  return source;
}

export const basemapRoutes = [
  route({
    method: 'GET',
    url: '/basemap',
    access: 'member_or_staff',
    summary:
      "The federation's map: its version, attribution, bounds and zoom range",
    response: basemapStatusSchema,
    handler: ({ services }) => ({
      basemap: tileSources.get(services)?.basemap ?? null,
    }),
  }),
  route({
    method: 'GET',
    url: '/basemap/:z/:x/:y',
    access: 'member_or_staff',
    summary: 'One tile, with rows counted from the north',
    params: z.object({
      z: tileNumber.max(MAX_TILE_ZOOM),
      x: tileNumber,
      y: tileNumber,
    }),
    query: z.object({ version: version.optional() }),
    response: 'image/*',
    async handler(context) {
      const { params, query, reply } = context;
      const source = await admittedSource(context, query.version);
      const image = await source.read([params.z, params.x, params.y]);
      if (!image?.length) throw refusal('not_found');
      if (query.version)
        reply.header('cache-control', 'private, max-age=604800, immutable');
      reply.type(imageTypeOf(image) ?? 'application/octet-stream');
      return image;
    },
  }),
  route({
    method: 'POST',
    url: '/basemap/sizes',
    access: 'member_or_staff',
    summary:
      'The size of each of these tiles, given as runs of zoom.x.y.count joined by _',
    body: tileRequestSchema,
    response: tileSizesSchema,
    handler: async (context) => ({
      sizes: await measureTiles(
        await admittedSource(context, context.body.version),
        context.body.tiles,
      ),
    }),
  }),
  route({
    method: 'POST',
    url: '/basemap/packs',
    access: 'member_or_staff',
    summary:
      'The few downloads that hold these tiles, each with its size and hash',
    body: tileRequestSchema,
    response: tilePacksSchema,
    handler: async (context) => ({
      packs: await planPacks(
        await admittedSource(context, context.body.version),
        context.body.tiles,
      ),
    }),
  }),
  route({
    method: 'GET',
    url: '/basemap/pack',
    access: 'member_or_staff',
    summary:
      'Tiles one after another, each behind its zoom, x, y and length as big-endian 32-bit numbers',
    query: z.object({ version, tiles: tileListSchema(TILES_PER_PACK) }),
    response: 'application/octet-stream',
    async handler(context) {
      const pack = await buildPack(
        await admittedSource(context, context.query.version),
        context.query.tiles,
      );
      return rangedContent(context, {
        size: pack.length,
        tag: hash('sha256', pack),
        read: async (range) =>
          Buffer.from(pack.buffer).subarray(
            range?.start,
            range && range.end + 1,
          ),
      });
    },
  }),
];
