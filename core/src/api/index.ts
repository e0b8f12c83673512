import * as z from 'zod';

export const idSchema = z.guid('Not a valid id');
export const idParamsSchema = z.object({ id: idSchema });

/** A calendar day in the federation's time zone. */
export const daySchema = z.iso
  .date('Enter a date as YYYY-MM-DD')
  .refine((day) => !day.startsWith('0000'), 'There is no year 0');
export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Enter a date and time with its offset, such as 2027-10-12T08:00:00Z',
});

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export function optionalText(label: string, max: number): z.ZodString {
  return z
    .string(`${label} must be text`)
    .trim()
    .max(max, `${label} can have at most ${max} characters`);
}

export function requiredText(label: string, max: number): z.ZodString {
  return optionalText(label, max).min(1, `${label} is required`);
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
  /** The input field at fault, so that a form can show the message beside it. */
  field: z.string().optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** The answer of a write with no record to return. A captive portal cannot fake it. */
export const doneSchema = z.object({ done: z.literal(true) });
export const DONE: z.infer<typeof doneSchema> = { done: true };

/** The only error code that signs a user out. */
export const SIGNED_OUT_CODE = 'unauthenticated';

export const accessLevels = [
  'anyone',
  'signed_in',
  'member',
  'member_or_staff',
  'staff',
] as const;
export type Access = (typeof accessLevels)[number];
