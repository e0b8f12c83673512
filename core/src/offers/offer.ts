import * as z from 'zod';
import {
  daySchema,
  editVersionSchema,
  idSchema,
  instantSchema,
  optionalText,
  orNull,
  pageQuerySchema,
  requiredText,
} from '../api';
import { english } from '../words';
import { sponsorNameSchema, sponsorSchema } from './sponsor';

export const offerSchema = z.object({
  id: idSchema,
  sponsor_name: z.string(),
  sponsor: sponsorSchema,
  title: z.string(),
  description: z.string(),
  discount_text: z.string(),
  code: z.string().nullable(),
  valid_from: daySchema,
  valid_to: daySchema,
  conditions: z.string(),
  max_uses_per_member: z.number().nullable(),
  edit_version: editVersionSchema,
});
export type Offer = z.infer<typeof offerSchema>;

export const offerStages = ['live', 'scheduled', 'ended'] as const;
export type OfferStage = (typeof offerStages)[number];

export const staffOfferSchema = offerSchema.extend({
  stage: z.enum(offerStages),
  withdrawn_at: instantSchema.nullable(),
  uses: z.number(),
});
export type StaffOffer = z.infer<typeof staffOfferSchema>;

export const staffOffersQuerySchema = pageQuerySchema.extend({
  stage: z.enum(offerStages).optional(),
});

const USE_LIMIT = english('rule.useLimit');

export const offerInputSchema = z
  .object({
    /** Finds the sponsor whatever the case and accents, or makes it. */
    sponsor_name: sponsorNameSchema,
    title: requiredText('title', 120),
    description: optionalText('description', 2000).default(''),
    discount_text: optionalText('discount', 40).optional(),
    code: orNull(
      optionalText('code', 40).regex(/^[ -~]*$/, english('rule.barcode')),
    ),
    valid_from: daySchema,
    valid_to: daySchema,
    conditions: optionalText('conditions', 2000).default(''),
    max_uses_per_member: z
      .int(USE_LIMIT)
      .min(1, USE_LIMIT)
      .max(1000, USE_LIMIT)
      .nullish(),
  })
  .refine((offer) => offer.valid_from <= offer.valid_to, {
    path: ['valid_to'],
    error: english('rule.offerDays'),
  });
export type OfferInput = z.infer<typeof offerInputSchema>;
