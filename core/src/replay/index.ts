import * as z from 'zod';
import { idSchema, instantSchema } from '../api';

// What a phone and a restored server say to each other, so that the phone can send again what was lost.

export const REPLAY_DAYS = 30;
export const MOST_IDS_TO_CHECK = 2_000;

export const replayedEditShape = {
  /** For an edit that is sent again: the `updated_at` that it was answered with. A field edited since keeps its value. */
  saved_at: instantSchema,
};

export const ownIdsSchema = z.object({
  /** Of the caller's markers, grounds, zones, reports and photos. */
  ids: z.array(idSchema).max(MOST_IDS_TO_CHECK),
  /** The Idempotency-Keys of their edits. */
  keys: z.array(idSchema).max(MOST_IDS_TO_CHECK).default([]),
});

export const absentIdsSchema = z.object({
  /** The server has never heard of these, or a restore has lost them. */
  missing: z.array(idSchema),
  deleted: z.array(idSchema),
});
