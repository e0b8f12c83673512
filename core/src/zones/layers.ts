import * as z from 'zod';
import { editVersionSchema, idSchema } from '../api';
import { boxSchema } from '../geometry';
import { fileReportSchema, importProgressSchema } from '../grounds';
import { positionColumnsSchema, waypointChoicesSchema } from '../markers';
import { zoneGeometrySchema } from './geometry';
import { daysInOrder, zoneTermsInputSchema, zoneTermsSchema } from './zone';

/** The form fields beside a layer's file, which may also be a spreadsheet of points. */
export const layerChoicesSchema = waypointChoicesSchema;
export type LayerChoices = z.infer<typeof layerChoicesSchema>;

const countsSchema = z.object({
  areas: z.number(),
  lines: z.number(),
  points: z.number(),
});

export const layerReportSchema = fileReportSchema
  .omit({ code_field: true })
  .extend({
    /** `skipped` lists only the first thousand. */
    skipped_count: z.number(),
    /** For a spreadsheet: the columns that give its positions. */
    position: positionColumnsSchema.nullable(),
    counts: countsSchema,
    /** How many areas had a ring that crossed itself or another. */
    repaired: z.number(),
    /** Null when the file gave no zone. */
    bbox: boxSchema.nullable(),
  });
export type LayerReport = z.infer<typeof layerReportSchema>;

export const zoneImportSchema = importProgressSchema.extend({
  report: layerReportSchema.nullable(),
});
export type ZoneImport = z.infer<typeof zoneImportSchema>;

export const importedZoneSchema = z.object({
  id: idSchema,
  /** Empty for a zone that takes its layer's name. */
  name: z.string(),
  shape: z.enum(['area', 'line', 'point']),
  bbox: boxSchema,
});
export type ImportedZone = z.infer<typeof importedZoneSchema>;

export const zoneLayerSchema = zoneTermsSchema.extend({
  /** The import that holds its zones. */
  import_id: idSchema,
  counts: countsSchema,
  bbox: boxSchema,
  edit_version: editVersionSchema,
});
export type ZoneLayer = z.infer<typeof zoneLayerSchema>;

/** Another `import_id` replaces all of a layer's zones at once. */
export const zoneLayerInputSchema = zoneTermsInputSchema
  .extend({ import_id: idSchema })
  .check(daysInOrder);
export type ZoneLayerInput = z.infer<typeof zoneLayerInputSchema>;

/** The official grounds, or a layer's zones, that staff see on a map. */
export const shapeViewSchema = z.object({
  items: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      bbox: boxSchema,
      /** Simplified, and cut well outside the view. For drawing only. */
      geometry: zoneGeometrySchema,
    }),
  ),
  /** How many shapes in the view were left out, because it holds too many. */
  left_out: z.number(),
  /** Around all the shapes in the view. */
  bbox: boxSchema.nullable(),
});
export type ShapeView = z.infer<typeof shapeViewSchema>;
