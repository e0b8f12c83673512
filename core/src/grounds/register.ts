import * as z from 'zod';
import { errorSchema, idSchema, pageQuerySchema } from '../api';
import { boundarySchema } from '../geometry';
import { fileReportSchema, shapeNotesSchema } from './preview';

const registerChangeKinds = ['new', 'changed', 'missing', 'unchanged'] as const;
/** An `unread` ground has a row in the file that could not be read, and stays as it is. */
const kindSchema = z.enum([...registerChangeKinds, 'unread']);

/** A map file that the server reads in the background. */
export const importProgressSchema = z.object({
  id: idSchema,
  status: z.enum(['reading', 'ready', 'applied', 'failed']),
  /** Shapes read so far, of `total`. */
  done: z.number(),
  total: z.number(),
  failure: errorSchema.nullable(),
});

export const registerImportSchema = importProgressSchema.extend({
  report: fileReportSchema.nullable(),
  /** Against the register as it is now; once applied, what was done, with `missing` archived. */
  counts: z.record(z.enum(registerChangeKinds), z.number()).nullable(),
  /** How many of the file's grounds have `notes` that staff should see. */
  to_check: z.number(),
  unread: z.number(),
});
export type RegisterImport = z.infer<typeof registerImportSchema>;

export const registerChangesQuerySchema = pageQuerySchema.extend({
  kind: z.enum([...kindSchema.options, 'to_check']),
});
export type RegisterListing = z.infer<
  typeof registerChangesQuerySchema
>['kind'];

export const registerChangeSchema = z.object({
  /** The ground's id, which a new one will get. */
  id: idSchema,
  kind: kindSchema,
  name: z.string(),
  registry_code: z.string(),
  area_ha: z.number(),
  previous_name: z.string().nullable(),
  previous_area_ha: z.number().nullable(),
  /** The boundary simplified for a thumbnail. Null for a missing or unread ground. */
  sketch: boundarySchema.nullable(),
  notes: shapeNotesSchema.nullable(),
});
export type RegisterChange = z.infer<typeof registerChangeSchema>;

export const applyRegisterSchema = z.object({
  /** The missing grounds that staff ticked. The others stay. */
  archive_ids: z.array(idSchema).max(20_000).default([]),
});
