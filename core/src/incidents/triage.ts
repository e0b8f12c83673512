import * as z from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
} from '../api';
import {
  incidentCategorySchema,
  incidentSchema,
  incidentStatusSchema,
  timelineEntrySchema,
} from './report';

export const DUPLICATE_WITHIN = { metres: 300, days: 14 } as const;

/** The error code of a review made on a report that has changed since it was read. */
export const INCIDENT_CHANGED_CODE = 'incident_changed';

export const triageFilterSchema = z
  .object({
    status: incidentStatusSchema,
    category: incidentCategorySchema,
    ground_id: idSchema,
    /** The days on which reports arrived, both included. */
    from: daySchema,
    to: daySchema,
    /** What a reporter quotes by phone, however it is spaced. */
    reference: optionalText('reference', 20),
  })
  .partial();
export type TriageFilter = z.infer<typeof triageFilterSchema>;

export const triageQuerySchema = triageFilterSchema.extend(
  pageQuerySchema.shape,
);

export const triageItemSchema = incidentSchema
  .omit({ timeline: true, receipt: true })
  .extend({
    /** Rises with every change; send it back with a review. */
    version: z.number().int(),
  });
export type TriageItem = z.infer<typeof triageItemSchema>;

export const triageCountsSchema = z.record(
  incidentStatusSchema,
  z.number().int(),
);

const triagePinSchema = incidentSchema.pick({
  id: true,
  reference: true,
  category: true,
  status: true,
  lat: true,
  lon: true,
});

export const MOST_TRIAGE_PINS = 2_000;

export const triageMapSchema = z.object({
  pins: z.array(triagePinSchema),
  /** Older reports match the filters too, and are left out. */
  partial: z.boolean(),
});

export const reportedGroundsSchema = z.object({
  grounds: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      registry_code: z.string().nullable(),
    }),
  ),
});

const historyEntrySchema = timelineEntrySchema.extend({
  internal_note: z.string().nullable(),
  /** The staff member; null once their account is deleted. */
  by: z.string().nullable(),
});

const possibleDuplicateSchema = triagePinSchema.extend({
  seen_at: instantSchema,
  distance_m: z.number(),
});

export const incidentCaseSchema = triageItemSchema.extend({
  reporter: z
    .object({
      full_name: z.string().nullable(),
      licence_number: z.string().nullable(),
      email: z.string(),
    })
    .nullable(),
  history: z.array(historyEntrySchema),
  duplicates: z.array(possibleDuplicateSchema),
});
export type IncidentCase = z.infer<typeof incidentCaseSchema>;

export const NOTE_MAX_LENGTH = 1000;

export const reviewSchema = z
  .object({
    status: incidentStatusSchema,
    staff_note: optionalText('theNote', NOTE_MAX_LENGTH).nullable(),
    internal_note: optionalText('theNote', NOTE_MAX_LENGTH).nullable(),
    /** The version that was read. If the report has moved on, nothing is saved. */
    version: z.number().int().min(0).max(2_000_000_000),
  })
  .partial();
export type Review = z.infer<typeof reviewSchema>;

export const dossierQuerySchema = z.object({
  /** Print the reporter's name, licence and e-mail address. */
  reporter: z.stringbool().default(false),
});
