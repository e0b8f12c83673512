import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  optionalText,
} from '../api';
import { limits } from '../limits';
import { replayedEditShape } from '../replay';
import { english } from '../words';

export const incidentCategories = [
  'poaching_suspicion',
  'damaged_infrastructure',
  'injured_or_dead_animal',
  'fire_risk',
  'other',
] as const;
export const incidentCategorySchema = z.enum(
  incidentCategories,
  english('rule.incidentCategory'),
);
export type IncidentCategory = z.infer<typeof incidentCategorySchema>;

export const incidentStatuses = [
  'submitted',
  'in_review',
  'resolved',
  'dismissed',
] as const;
export const incidentStatusSchema = z.enum(incidentStatuses);
export type IncidentStatus = z.infer<typeof incidentStatusSchema>;

export const DESCRIPTION_LENGTH = { min: 10, max: 1000 } as const;

/** The error code of a change that came after staff had taken the report up. */
export const INCIDENT_LOCKED_CODE = 'incident_locked';

/** The error code of a report past the member's limit for the day. */
export const TOO_MANY_REPORTS_CODE = 'too_many_reports';

/** What may be under way right now, so that a call comes before a report. */
export function mayBeEmergency(category: IncidentCategory): boolean {
  return category === 'fire_risk' || category === 'poaching_suspicion';
}

export function reporterMayChange(status: IncidentStatus): boolean {
  return status === 'submitted';
}

export const newIncidentSchema = z.object({
  id: idSchema.optional(),
  category: incidentCategorySchema,
  description: optionalText('description', DESCRIPTION_LENGTH.max).min(
    DESCRIPTION_LENGTH.min,
    english('rule.describe', { least: DESCRIPTION_LENGTH.min }),
  ),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The radius of the fix in metres; null when placed by hand. */
  accuracy_m: z.number().min(0).max(20_000_000).nullish(),
  seen_at: instantSchema
    .refine((at) => Date.parse(at) >= 0, english('rule.year'))
    .optional(),
  /** The photos that will follow, in order. */
  photo_ids: z
    .array(idSchema)
    .max(
      limits.photosPerRecord,
      english('rule.reportPhotos', { most: limits.photosPerRecord }),
    )
    .optional(),
  /** For a report that a restore has lost: the `receipt` that it was answered with. */
  receipt: z
    .string()
    .max(100)
    .regex(/^[\w.]*$/)
    .nullish(),
});

export const incidentChangesSchema = newIncidentSchema
  .omit({ id: true, receipt: true })
  .extend(replayedEditShape)
  .partial();
export type IncidentChanges = z.infer<typeof incidentChangesSchema>;

export const timelineEntrySchema = z.object({
  at: instantSchema,
  /** The status that staff set here; null when they only wrote a note. */
  status: incidentStatusSchema.nullable(),
  staff_note: z.string().nullable(),
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const incidentSchema = z.object({
  id: idSchema,
  /** Null once the reporter has deleted their account. */
  profile_id: idSchema.nullable(),
  /** Short enough to quote by phone. */
  reference: z.string(),
  /** Proves the reference and `created_at`, should the report have to be sent again. */
  receipt: z.string().nullish(),
  category: incidentCategorySchema,
  description: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  accuracy_m: z.number().nullable(),
  /** The official ground that the position lies in; never a private one. */
  ground_id: idSchema.nullable(),
  ground_name: z.string().nullable(),
  photo_paths: z.array(z.string()),
  /** Announced, and not yet arrived. */
  photos_pending: z.number().int(),
  status: incidentStatusSchema,
  /** The latest note from staff to the reporter. */
  staff_note: z.string().nullable(),
  timeline: z.array(timelineEntrySchema),
  seen_at: instantSchema,
  created_at: instantSchema,
  updated_at: instantSchema,
});
export type Incident = z.infer<typeof incidentSchema>;
