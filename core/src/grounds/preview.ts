import * as z from 'zod';
import { boundarySchema } from '../geometry';
import { readingChoicesSchema } from '../mapFiles';

/** A walked track whose ends lie further apart than this is the user's to confirm. */
export const TRACK_GAP_METRES = 100;

/** In place of a column's name: take none, and do not guess. */
export const NO_COLUMN = '-';

/** The form fields beside the file. A column left out is guessed. */
export const importChoicesSchema = readingChoicesSchema.extend({
  name_field: z.string().max(200).optional(),
  code_field: z.string().max(200).optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

export const skippedFeatureSchema = z.object({
  name: z.string(),
  reason: z.string(),
  /** Its registry code, when it has one. */
  code: z.string().optional(),
});
export type SkippedFeature = z.infer<typeof skippedFeatureSchema>;

/** What the reader did to a shape, for the user to see before it is saved. */
export const shapeNotesSchema = z.object({
  /** A ring crossed itself or another. */
  repaired: z.boolean(),
  /** The gap between a track's ends, when it needs confirming. */
  gap_m: z.number().nullable(),
  /** How many rows of the file share this ground's code. */
  rows: z.number(),
  /** The name was longer than a ground's may be. */
  name_cut: z.boolean(),
  /** The gap between rows that share its code, when they may be different grounds. */
  apart_m: z.number().optional(),
  /** The names of those rows, other than its own. */
  other_names: z.array(z.string()).optional(),
  /** How many more rows have its code, and could not be read. */
  rows_skipped: z.number().optional(),
});
export type ShapeNotes = z.infer<typeof shapeNotesSchema>;

/** Whether the shape may not be the ground that the file means. */
export function isInDoubt({ gap_m, apart_m }: ShapeNotes): boolean {
  return gap_m !== null || apart_m !== undefined;
}

export const previewedGroundSchema = shapeNotesSchema.extend({
  name: z.string(),
  registry_code: z.string().nullable(),
  area_ha: z.number(),
  boundary: boundarySchema,
});
export type PreviewedGround = z.infer<typeof previewedGroundSchema>;

export const fileReportSchema = z.object({
  fields: z.array(z.string()),
  /** The first value of each field. */
  examples: z.record(z.string(), z.string()),
  name_field: z.string().nullable(),
  code_field: z.string().nullable(),
  /** What the text was read as, when choosing another encoding could change it. */
  encoding: z.string().nullish(),
  skipped: z.array(skippedFeatureSchema),
});
export type FileReport = z.infer<typeof fileReportSchema>;

export const groundPreviewSchema = fileReportSchema.extend({
  items: z.array(previewedGroundSchema),
});
export type GroundPreview = z.infer<typeof groundPreviewSchema>;

/** The refusals that naming an EPSG code can fix. */
export function asksForEpsg(errorCode: string | undefined): boolean {
  return errorCode?.startsWith('coordinate_system_') ?? false;
}
