import * as z from 'zod';
import { idSchema, instantSchema, optionalText, requiredText } from '../api';
import { boundarySchema, boxSchema } from '../geometry';
import { replayedEditShape } from '../replay';

export const GROUND_NAME_LENGTH = 120;
export const REGISTRY_CODE_LENGTH = 60;

export const groundSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  registry_code: z.string().nullable(),
  /** Null for a ground of the official register. */
  owner_profile_id: idSchema.nullable(),
  area_ha: z.number(),
  bbox: boxSchema,
  updated_at: instantSchema,
});
export type GroundSummary = z.infer<typeof groundSummarySchema>;

export const groundSchema = groundSummarySchema.extend({
  boundary: boundarySchema,
  /** Taken out of the register: no longer listed, but still there for what refers to it. */
  archived: z.boolean(),
});
export type Ground = z.infer<typeof groundSchema>;

export const groundNameSchema = z.object({
  name: requiredText('name', GROUND_NAME_LENGTH),
});

export const newGroundSchema = groundNameSchema.extend({
  id: idSchema.optional(),
  registry_code: optionalText('registryCode', REGISTRY_CODE_LENGTH).nullish(),
  boundary: boundarySchema,
});

export const groundChangesSchema = newGroundSchema
  .omit({ id: true })
  .extend(replayedEditShape)
  .partial();
