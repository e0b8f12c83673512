import {
  memberSummarySchema,
  nationalIdVerdictSchema,
  pendingVerificationSchema,
  type PendingVerification,
  type approvalSchema,
  type memberChangesSchema,
  type nationalIdCheckSchema,
  type rejectionSchema,
} from '@hunting/core/accounts';
import type * as z from 'zod';
import { newId } from '../../../helpers/ids';
import { repeatIfUnanswered, request, type Call } from '../../transport/client';
import { refreshPaths } from '../../storage/queryClient';

export const VERIFICATIONS = '/staff/verifications';
export const MEMBERS = '/staff/members';

async function decide(call: Call): Promise<void> {
  const headers = { 'Idempotency-Key': newId() };
  try {
    await repeatIfUnanswered(() =>
      request({
        method: 'POST',
        ...call,
        headers,
        schema: memberSummarySchema,
      }),
    );
  } finally {
    // After a refusal too: a colleague may have decided first.
    void refreshPaths(VERIFICATIONS, MEMBERS);
  }
}

export function readVerification(id: string): Promise<PendingVerification> {
  return request({
    path: `${VERIFICATIONS}/${id}`,
    schema: pendingVerificationSchema,
  });
}

export async function nationalIdMatches(
  id: string,
  body: z.infer<typeof nationalIdCheckSchema>,
): Promise<boolean> {
  const { matches } = await request({
    method: 'POST',
    path: `${VERIFICATIONS}/${id}/national-id`,
    body,
    schema: nationalIdVerdictSchema,
  });
  return matches;
}

export function approveVerification(
  id: string,
  body: z.infer<typeof approvalSchema>,
): Promise<void> {
  return decide({ path: `${VERIFICATIONS}/${id}/approve`, body });
}

export function rejectVerification(
  id: string,
  body: z.infer<typeof rejectionSchema>,
): Promise<void> {
  return decide({ path: `${VERIFICATIONS}/${id}/reject`, body });
}

export function changeMember(
  id: string,
  body: z.infer<typeof memberChangesSchema>,
): Promise<void> {
  return decide({ method: 'PUT', path: `${MEMBERS}/${id}`, body });
}

export function endMembership(id: string): Promise<void> {
  return decide({ path: `${MEMBERS}/${id}/end` });
}
