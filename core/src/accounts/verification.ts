import * as z from 'zod';
import {
  daySchema,
  editVersionSchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
  requiredText,
  seenVersionSchema,
} from '../api';
import { english } from '../words';
import { profileSchema } from './profile';

/** Case, spaces, hyphens and dots differ between a card and a register. */
export function normaliseNationalId(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s.\u2010-\u2015-]/g, '')
    .toUpperCase();
}

const nationalIdSchema = requiredText('nationalId', 40).refine(
  (typed) => normaliseNationalId(typed).length >= 4,
  english('rule.nationalId'),
);

export const verificationRequestSchema = z.object({
  full_name: requiredText('fullName', 120),
  licence_number: requiredText('licenceNumber', 40),
  national_id: nationalIdSchema,
});
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;

export const pendingVerificationSchema = z.object({
  /** The applicant's profile id. */
  id: idSchema,
  email: z.string(),
  full_name: z.string(),
  licence_number: z.string(),
  requested_at: instantSchema,
  /** The applicant has been a member before, or still is. */
  renewal: z.boolean(),
  /** The last day of the present or last membership. */
  membership_expires: daySchema.nullable(),
  /** Another verified profile holds the same licence number. */
  licence_in_use: z.boolean(),
});
export type PendingVerification = z.infer<typeof pendingVerificationSchema>;

const decisionSchema = z.object({
  /** Of the request that staff checked. A newer one is then not decided unseen. */
  requested_at: instantSchema.optional(),
});
export const approvalSchema = decisionSchema.extend({
  membership_expires: daySchema,
});
export const rejectionSchema = decisionSchema.extend({
  reason: optionalText('reason', 500).optional(),
});

export const nationalIdCheckSchema = z.object({
  national_id: nationalIdSchema,
});
export const nationalIdVerdictSchema = z.object({ matches: z.boolean() });

export const licenceCheckSchema = verificationRequestSchema.pick({
  licence_number: true,
});
export const licenceVerdictSchema = pendingVerificationSchema.pick({
  licence_in_use: true,
});

export const memberSearchSchema = pageQuerySchema.extend({
  q: optionalText('search', 120).default(''),
});

export const memberSummarySchema = profileSchema
  .pick({
    id: true,
    email: true,
    full_name: true,
    licence_number: true,
    membership_status: true,
    membership_expires: true,
  })
  .extend({ edit_version: editVersionSchema, ...licenceVerdictSchema.shape });
export type MemberSummary = z.infer<typeof memberSummarySchema>;

/** Staff renew a membership, and may correct the verified name or licence. */
export const memberChangesSchema = z
  .object({
    membership_expires: daySchema,
    full_name: verificationRequestSchema.shape.full_name,
    licence_number: verificationRequestSchema.shape.licence_number,
    edit_version: seenVersionSchema,
  })
  .partial();
