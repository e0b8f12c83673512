import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { idSchema } from '../api';
import { type Box, boxesOverlap, boxSchema } from '../geometry';
import { groundSchema, type GroundSummary } from '../grounds';
import { zoneSchema } from './zone';

export const SURROUNDINGS_METRES = 2_000;
/** From any place that surroundings cover, a cut lies at least this far beyond the zone's own distance. */
export const CUT_MARGIN_METRES = 1_000;

export const surroundingsQuerySchema = z.object({
  /** `false` leaves out the caller's own zones, which a phone has from `/changes`. */
  own: z.enum(['true', 'false']).optional(),
});

export const nearZoneSchema = zoneSchema.extend({
  /** The box that its shape was cut to, or null when it is whole. An edge along that box is no edge of the zone. */
  cut_to: boxSchema.nullable(),
});
export type NearZone = z.infer<typeof nearZoneSchema>;

export const surroundingsSchema = z.object({
  ground_id: idSchema,
  /** It tells of the ground and of every place within `within_m` of it, and of no other. `bbox` lies around those. */
  covers: z.object({ within_m: z.number(), bbox: boxSchema }),
  /** The copy is current while `surroundingsStamp` gives this. */
  stamp: z.string(),
  neighbours: z.array(groundSchema),
  zones: z.array(nearZoneSchema),
});
export type Surroundings = z.infer<typeof surroundingsSchema>;

/** How far a layer, or a zone that staff drew, reaches. Its `revision` is new after each change. */
export const zoneExtentSchema = z.object({
  id: idSchema,
  bbox: boxSchema,
  revision: z.string(),
});
export type ZoneExtent = z.infer<typeof zoneExtentSchema>;

export type StampedGround = Pick<
  GroundSummary,
  'id' | 'owner_profile_id' | 'bbox' | 'updated_at'
>;

/**
 * Names the state of all that a ground's surroundings are made from. A phone works it out from the
 * lists `grounds` and `zone_extents`, so it needs no request to learn that its copy is current.
 */
export function surroundingsStamp(
  { ground_id, covers }: { ground_id: string; covers: { bbox: Box } },
  grounds: readonly StampedGround[],
  extents: readonly ZoneExtent[],
): string {
  const sources = [
    ...grounds
      .filter(
        ({ id, owner_profile_id, bbox }) =>
          id === ground_id ||
          (owner_profile_id === null && boxesOverlap(bbox, covers.bbox)),
      )
      .map(({ id, updated_at }) => `${id} ${Date.parse(updated_at)}`),
    ...extents
      .filter(({ bbox }) => boxesOverlap(bbox, covers.bbox))
      .map(({ revision }) => revision),
  ];
  return bytesToHex(sha256(utf8ToBytes(sources.sort().join()))).slice(0, 32);
}
