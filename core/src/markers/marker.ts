import * as z from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  optionalText,
  requiredText,
} from '../api';
import { photoIdOf, photoIdsSchema, photoPathsOf } from '../photos';
import { replayedEditShape } from '../replay';
import { english } from '../words';

export const markerTypes = [
  'feeder',
  'water_point',
  'blind',
  'trail_camera',
  'track',
  'other',
] as const;
export const markerTypeSchema = z.enum(markerTypes, english('rule.markerType'));
export type MarkerType = z.infer<typeof markerTypeSchema>;

export const markerLimits = {
  name: 60,
  notes: 500,
  checkNote: 200,
  checkIntervalDays: 365,
  checks: 1000,
  batch: 250,
} as const;

export const markerCheckSchema = z.object({
  id: idSchema,
  checked_on: daySchema,
  note: optionalText('note', markerLimits.checkNote).default(''),
});

export const markerSchema = z.object({
  id: idSchema,
  profile_id: idSchema,
  ground_id: idSchema.nullable(),
  type: markerTypeSchema,
  name: z.string(),
  notes: z.string(),
  lat: z.number(),
  lon: z.number(),
  photo_paths: z.array(z.string()),
  check_interval_days: z.int().nullable(),
  /** Newest first. */
  checks: z.array(
    z.object({ id: idSchema, checked_on: daySchema, note: z.string() }),
  ),
  /** Names the waypoint it came from, whatever is edited afterwards. */
  import_key: z.string().nullable(),
  created_at: instantSchema,
  updated_at: instantSchema,
});
export type Marker = z.infer<typeof markerSchema>;

const INTERVAL_RULE = english('rule.checkInterval', {
  most: markerLimits.checkIntervalDays,
});

/** What a member can set, in the editor and through the API alike. */
export const markerFieldsSchema = z.object({
  type: markerTypeSchema,
  name: requiredText('name', markerLimits.name),
  notes: optionalText('notes', markerLimits.notes),
  lat: latitudeSchema,
  lon: longitudeSchema,
  ground_id: idSchema.nullable(),
  check_interval_days: z
    .int(INTERVAL_RULE)
    .min(1, INTERVAL_RULE)
    .max(markerLimits.checkIntervalDays, INTERVAL_RULE)
    .nullable(),
});

export const newMarkerSchema = markerFieldsSchema
  .partial({ notes: true, ground_id: true, check_interval_days: true })
  .extend({
    id: idSchema.optional(),
    import_key: optionalText('importKey', 64).optional(),
    /** When it was made, which may be long before it is sent. */
    created_at: instantSchema.optional(),
  });
export type NewMarker = z.infer<typeof newMarkerSchema>;

export const markerBatchSchema = z.object({
  items: z
    .array(newMarkerSchema.required({ id: true }))
    .max(
      markerLimits.batch,
      english('rule.manyMarkers', { most: markerLimits.batch }),
    ),
});

/** Checks come and go one by one, so that two phones never overwrite each other's. */
export const markerChangesSchema = markerFieldsSchema
  .extend({
    added_checks: z.array(markerCheckSchema).max(markerLimits.checks),
    removed_check_ids: z.array(idSchema).max(markerLimits.checks),
    ...replayedEditShape,
  })
  .partial()
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    error: english('rule.latAndLon'),
    path: ['lat'],
  });
export type MarkerChanges = z.infer<typeof markerChangesSchema>;

const typedFieldsSchema = markerFieldsSchema.omit({
  lat: true,
  lon: true,
  ground_id: true,
});

export const markerFormSchema = typedFieldsSchema.extend({
  position: z.object(
    { lat: latitudeSchema, lon: longitudeSchema },
    english('rule.markerPlace'),
  ),
  photo_ids: photoIdsSchema,
});
export type MarkerForm = z.infer<typeof markerFormSchema>;

export function markerFormOf(
  marker: Marker & { unsent?: { photoIds: string[] } },
): MarkerForm {
  const names = typedFieldsSchema.keyof().options;
  return {
    ...(Object.fromEntries(names.map((name) => [name, marker[name]])) as Pick<
      Marker,
      (typeof names)[number]
    >),
    position: { lat: marker.lat, lon: marker.lon },
    photo_ids: photoPathsOf('markers', marker).map(photoIdOf),
  };
}
