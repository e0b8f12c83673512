import * as z from 'zod';
import {
  daySchema,
  editVersionSchema,
  idSchema,
  instantSchema,
  optionalText,
  orNull,
  requiredText,
} from '../api';
import { limits } from '../limits';
import { replayedEditShape } from '../replay';
import { english } from '../words';
import { isArea, verticesOf, zoneGeometrySchema } from './geometry';

export const ZONE_NAME_LENGTH = 120;
export const ZONE_NOTE_LENGTH = 1000;

export const zoneKinds = [
  'no_hunting',
  'safety',
  'disease',
  'hazard',
  'season',
] as const;
export type ZoneKind = (typeof zoneKinds)[number];

/** What a zone and a layer both say. */
export const zoneTermsSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: z.enum(zoneKinds),
  /** The zone is its shape, and everything within this many metres of it. */
  buffer_m: z.number().nullable(),
  /** Its first and last days, in the federation's time zone. */
  valid_from: daySchema.nullable(),
  valid_to: daySchema.nullable(),
  note: z.string().nullable(),
});

export const zoneSchema = zoneTermsSchema.extend({
  geometry: zoneGeometrySchema,
  /** Null for a zone that staff have published. */
  owner_profile_id: idSchema.nullable(),
});
export type Zone = z.infer<typeof zoneSchema>;

export const ownZoneSchema = zoneSchema.extend({ updated_at: instantSchema });
export type OwnZone = z.infer<typeof ownZoneSchema>;

export const staffZoneSchema = zoneSchema.extend({
  edit_version: editVersionSchema,
});
export type StaffZone = z.infer<typeof staffZoneSchema>;

const DISTANCE = english('rule.zoneDistance', {
  most: limits.zoneDistanceMetres,
});

export const zoneTermsInputSchema = z.object({
  name: requiredText('name', ZONE_NAME_LENGTH),
  kind: z.enum(zoneKinds, english('rule.zoneKind')),
  buffer_m: z
    .number(DISTANCE)
    .min(0, DISTANCE)
    .max(limits.zoneDistanceMetres, DISTANCE)
    .nullish(),
  valid_from: daySchema.nullish(),
  valid_to: daySchema.nullish(),
  note: orNull(optionalText('note', ZONE_NOTE_LENGTH)),
});

export const daysInOrder = z.refine<{
  valid_from?: string | null;
  valid_to?: string | null;
}>(
  ({ valid_from, valid_to }) =>
    !valid_from || !valid_to || valid_from <= valid_to,
  {
    path: ['valid_to'],
    error: english('rule.offerDays'),
  },
);

const zoneFieldsSchema = zoneTermsInputSchema.extend({
  geometry: zoneGeometrySchema.refine(
    (geometry) => verticesOf(geometry) <= limits.verticesPerGround,
    english('rule.zoneVertices', { most: limits.verticesPerGround }),
  ),
});

export const zoneInputSchema = zoneFieldsSchema
  .check(daysInOrder)
  .refine(({ geometry, buffer_m }) => isArea(geometry) || Boolean(buffer_m), {
    path: ['buffer_m'],
    error: english('rule.zoneNeedsDistance'),
  });
export type ZoneInput = z.infer<typeof zoneInputSchema>;

export const newZoneSchema = zoneInputSchema.safeExtend({
  id: idSchema.optional(),
});

export const zoneChangesSchema = zoneFieldsSchema
  .extend({
    ...replayedEditShape,
    note: optionalText('note', ZONE_NOTE_LENGTH)
      .transform((text) => text || null)
      .nullable(),
  })
  .partial()
  .check(daysInOrder);
