import * as z from 'zod';
import { idSchema, instantSchema } from '../api';

/** However often a pass is scanned, one use is recorded in this time. */
export const MINUTES_BETWEEN_USES = 10;

/** It carries the offer's words, since a member cannot read an offer that has ended. */
export const offerUseSchema = z.object({
  id: idSchema,
  offer_id: idSchema,
  offer_title: z.string(),
  sponsor_name: z.string(),
  used_at: instantSchema,
});
export type OfferUse = z.infer<typeof offerUseSchema>;

export const monthlyUsesSchema = z.object({
  /** `YYYY-MM` in the federation's time zone. */
  month: z.string(),
  uses: z.number(),
});
export type MonthlyUses = z.infer<typeof monthlyUsesSchema>;

/** Null when the offer has no limit. */
export function usesLeft(limit: number | null, used: number): number | null {
  return limit === null ? null : Math.max(0, limit - used);
}
