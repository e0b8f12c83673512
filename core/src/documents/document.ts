import * as z from 'zod';
import {
  daySchema,
  editVersionSchema,
  idSchema,
  optionalText,
  pageQuerySchema,
  requiredText,
} from '../api';
import { english } from '../words';

export const documentCategories = [
  'national_law',
  'regional_law',
  'season_order',
  'federation_rules',
  'forms',
] as const;

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const documentSchema = z.object({
  id: idSchema,
  title: z.string(),
  category: z.enum(documentCategories),
  file_path: z.string(),
  published_on: daySchema,
  size_bytes: z.number(),
  sha256: sha256Schema,
  page_count: z.number(),
  /** False for a scan with no text. */
  searchable: z.boolean(),
  /** The pages' text, outline and search index: see `textFile.ts`. */
  text_path: z.string(),
  text_size_bytes: z.number(),
  text_sha256: sha256Schema,
  version: z.number(),
  change_note: z.string().nullable(),
  /** The day on which this version was uploaded. */
  uploaded_on: daySchema,
  in_force_from: daySchema.nullable(),
  in_force_to: daySchema.nullable(),
  replaces_id: idSchema.nullable(),
  /** A withdrawn document replaces nothing. */
  replaced_by_id: idSchema.nullable(),
  /** The day on which the replacement takes over, if it names one. */
  replaced_from: daySchema.nullable(),
  withdrawn: z.boolean(),
  edit_version: editVersionSchema,
});
export type LibraryDocument = z.infer<typeof documentSchema>;

/** A cleared field arrives as null or as empty text. */
function orNothing(
  schema: z.ZodType<string, string>,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((value) => value || null)
    .pipe(schema.nullable())
    .optional();
}

const CHANGE_NOTE_LIMIT = 300;

export const documentInputSchema = z
  .object({
    title: requiredText('title', 200),
    category: z.enum(documentCategories, english('rule.category')),
    published_on: daySchema,
    in_force_from: orNothing(daySchema),
    in_force_to: orNothing(daySchema),
    replaces_id: orNothing(idSchema),
    withdrawn: z.boolean().optional(),
    /** Required with each PDF after the first. */
    change_note: orNothing(optionalText('changeNote', CHANGE_NOTE_LIMIT)),
  })
  .refine(
    ({ in_force_from: from, in_force_to: to }) => !from || !to || from <= to,
    { path: ['in_force_to'], error: english('rule.documentDays') },
  );
export type DocumentInput = z.infer<typeof documentInputSchema>;

export const documentVersionSchema = z.object({
  change_note: requiredText('changeNote', CHANGE_NOTE_LIMIT),
});

const SEARCH_LENGTH_LIMIT = 200;

export const documentSearchSchema = pageQuerySchema.extend({
  q: optionalText('theSearch', SEARCH_LENGTH_LIMIT),
});

export const documentHitSchema = z.object({
  document_id: idSchema,
  page: z.number(),
  snippet: z.string(),
  /** Where the words stand in the snippet, in UTF-16 units; `end` is not included. */
  marks: z.array(z.object({ start: z.number(), end: z.number() })),
  /** The page has the words as typed, in that order. */
  exact: z.boolean(),
  /** The page is a scan, so its text may be misread. */
  recognised: z.boolean().default(false),
});
export type DocumentHit = z.infer<typeof documentHitSchema>;
