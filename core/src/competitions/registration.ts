import * as z from 'zod';
import { idSchema, instantSchema } from '../api';
import { categorySchema } from './competition';

export const registrationSchema = z.object({
  id: idSchema,
  competition_id: idSchema,
  /** Null once the member has deleted their account. */
  profile_id: idSchema.nullable(),
  category: z.string(),
  status: z.enum(['confirmed', 'waitlisted', 'cancelled']),
  created_at: instantSchema,
});
export type Registration = z.infer<typeof registrationSchema>;
export type RegistrationStatus = Registration['status'];

export const registrationInputSchema = z.object({ category: categorySchema });

/** A line of the staff's registration list. */
export const entrantSchema = registrationSchema.extend({
  full_name: z.string().nullable(),
  licence_number: z.string().nullable(),
  email: z.string().nullable(),
});
export type Entrant = z.infer<typeof entrantSchema>;
