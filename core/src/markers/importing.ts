import * as z from 'zod';
import { fileReportSchema } from '../grounds/preview';
import { readingChoicesSchema } from '../mapFiles';
import { markerFieldsSchema } from './marker';

export const waypointSchema = markerFieldsSchema.pick({
  type: true,
  name: true,
  notes: true,
  lat: true,
  lon: true,
});
export type Waypoint = z.infer<typeof waypointSchema>;

const fieldSchema = z.string().max(200).optional();

/** The form fields beside the file. A column left out is guessed. */
export const waypointChoicesSchema = readingChoicesSchema.extend({
  name_field: fieldSchema,
  lat_field: fieldSchema,
  lon_field: fieldSchema,
});
export type WaypointChoices = z.infer<typeof waypointChoicesSchema>;

export const previewedWaypointSchema = waypointSchema.extend({
  /** The fields that were longer in the file than a marker allows. */
  cut: z.array(z.enum(['name', 'notes'])),
  /** What it shares with others of its type, in the file's words. Empty for the rest. */
  group: z.string(),
});
export type PreviewedWaypoint = z.infer<typeof previewedWaypointSchema>;

export const positionColumnsSchema = z.object({
  /** Those that could hold a position. One that holds both numbers is listed as two. */
  columns: z.array(z.object({ field: z.string(), example: z.string() })),
  lat_field: z.string().nullable(),
  lon_field: z.string().nullable(),
  /** Why the user must choose the two. */
  question: z.string().nullable(),
});
export type PositionColumns = z.infer<typeof positionColumnsSchema>;

export const markerPreviewSchema = fileReportSchema
  .omit({ code_field: true })
  .extend({
    items: z.array(previewedWaypointSchema),
    /** More than `skipped` lists, when that is cut short. */
    skipped_count: z.number(),
    /** Only for a spreadsheet. */
    position: positionColumnsSchema.nullable(),
  });
export type MarkerPreview = z.infer<typeof markerPreviewSchema>;
