import * as z from 'zod';
import { en } from '../words/en';
import { english } from '../words';

export type TextEncoding = keyof typeof en.encoding;

/** What a user can say that a file's text is in. Each has its label in the catalogue. */
export const textEncodings = Object.keys(en.encoding) as TextEncoding[];

/** The form fields that say how to read any map file, in place of what the file itself says. */
export const readingChoicesSchema = z.object({
  epsg: z
    .string()
    .trim()
    .regex(/^((EPSG[\s:]*)?[1-9]\d{3,5})?$/i, english('rule.epsg'))
    .optional(),
  encoding: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['', ...textEncodings], english('rule.encoding')))
    .optional(),
});
export type ReadingChoices = z.infer<typeof readingChoicesSchema>;

export interface ReadingOptions {
  epsg?: number | undefined;
  encoding?: TextEncoding | undefined;
}

export function readingOptions({
  epsg,
  encoding,
}: ReadingChoices): ReadingOptions {
  return {
    epsg: Number(epsg?.replace(/\D/g, '')) || undefined,
    encoding: encoding || undefined,
  };
}
