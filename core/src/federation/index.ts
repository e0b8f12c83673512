import * as z from 'zod';
import { daySchema } from '../api';

export const demoAccountSchema = z.object({
  email: z.string(),
  description: z.string(),
});

export const federationSchema = z.object({
  name: z.string(),
  time_zone: z.string(),
  country: z.string().length(2),
  public_url: z.string(),
  /** Only on a demo or stand-in server. */
  demo: z.object({ accounts: z.array(demoAccountSchema) }).optional(),
});
export type Federation = z.infer<typeof federationSchema>;

export const healthSchema = z.object({
  status: z.literal('ok'),
  today: daySchema,
});
