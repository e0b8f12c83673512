import * as z from 'zod';
import { daySchema, idSchema, instantSchema } from '../api';

export const membershipStatusSchema = z.enum([
  'none',
  'pending',
  'active',
  'expired',
  'rejected',
]);
export type MembershipStatus = z.infer<typeof membershipStatusSchema>;

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  full_name: z.string().nullable(),
  licence_number: z.string().nullable(),
  membership_status: membershipStatusSchema,
  membership_expires: daySchema.nullable(),
  role: z.enum(['user', 'staff']),
  notify_news: z.boolean(),
  notify_competitions: z.boolean(),
  notify_incidents: z.boolean(),
  /** Set while a request waits for staff; an active member's is a renewal. */
  verification_requested_at: instantSchema.nullable(),
  /** Set from a rejection until the next request; empty if staff gave no reason. */
  rejection_reason: z.string().nullable(),
  created_at: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** Strict, so that an attempt to set a role, status or expiry is refused aloud. */
export const profileChangesSchema = z
  .strictObject({
    notify_news: z.boolean(),
    notify_competitions: z.boolean(),
    notify_incidents: z.boolean(),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
