import * as z from 'zod';
import { english, type NameIn } from '../words';

export const idSchema = z.guid(english('rule.id'));
export const idParamsSchema = z.object({ id: idSchema });

/** A calendar day in the federation's time zone. */
export const daySchema = z.iso
  .date(english('rule.day'))
  .refine((day) => !day.startsWith('0000'), english('rule.yearZero'));
export const instantSchema = z.iso.datetime({
  offset: true,
  error: english('rule.instant'),
});

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export function optionalText(name: NameIn<'label'>, most: number): z.ZodString {
  const label = english(`label.${name}`);
  return z
    .string(english('rule.text', { label }))
    .trim()
    .max(most, english('rule.length', { label, most }));
}

export function requiredText(name: NameIn<'label'>, most: number): z.ZodString {
  const label = english(`label.${name}`);
  return optionalText(name, most).min(1, english('rule.required', { label }));
}

/** Text that is null when it is cleared or left out. */
export function orNull(
  text: z.ZodString,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return text.nullish().transform((value) => value || null);
}

/** Counts the changes to a record from 1. A copy that was stored without one reads as 0. */
export const editVersionSchema = z.int().default(0);
/** The `edit_version` that a change was made to. Left out, the change applies to any. */
export const seenVersionSchema = z.int32().optional();

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Which words of the catalogue the message is, and the values in them. */
  key: z.string().optional(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  /** The input field at fault, so that a form can show the message beside it. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** The answer of a write with no record to return. A captive portal cannot fake it. */
export const doneSchema = z.object({ done: z.literal(true) });
export const DONE: z.infer<typeof doneSchema> = { done: true };

/** The only error code that signs a user out. */
export const SIGNED_OUT_CODE = 'unauthenticated';

/** The server turned the request away before doing anything, and will take it later. */
export const BUSY_CODE = 'busy';

export const accessLevels = [
  'anyone',
  'signed_in',
  'member',
  'member_or_staff',
  'staff',
] as const;
export type Access = (typeof accessLevels)[number];
