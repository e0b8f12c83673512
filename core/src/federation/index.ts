import * as z from 'zod';
import { daySchema } from '../api';
import { english } from '../words';

export const demoAccountSchema = z.object({
  email: z.string(),
  description: z.string(),
});

/** The query of every CSV route. */
export const csvFormatSchema = z
  .object({
    separator: z.enum([',', ';'], english('rule.separator')),
    decimal: z.enum(['.', ','], english('rule.decimalMark')),
  })
  .partial();
export type CsvFormat = z.infer<typeof csvFormatSchema>;

export const federationSchema = z.object({
  name: z.string(),
  time_zone: z.string(),
  country: z.string().length(2),
  public_url: z.string(),
  /** What Excel expects in that country. */
  csv_format: csvFormatSchema.optional(),
  /** Only on a demo or stand-in server. */
  demo: z.object({ accounts: z.array(demoAccountSchema) }).optional(),
});
export type Federation = z.infer<typeof federationSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  today: daySchema,
});
