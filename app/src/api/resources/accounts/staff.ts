import {
  memberSummarySchema,
  nationalIdVerdictSchema,
  pendingVerificationSchema,
  type PendingVerification,
  type approvalSchema,
  type MemberSummary,
  type nationalIdCheckSchema,
  type rejectionSchema,
} from '@hunting/core/accounts';
import type * as z from 'zod';
import { newId } from '../../../helpers/ids';
import { request } from '../../transport/client';
import { staffWrite, type StaffKind } from '../staffRecords';

export const VERIFICATIONS = '/staff/verifications';
export const MEMBERS = '/staff/members';

export const staffMembers: StaffKind<MemberSummary> = {
  path: MEMBERS,
  readPath: MEMBERS,
  record: memberSummarySchema,
};

async function decide(path: string, body?: object): Promise<void> {
  const headers = { 'Idempotency-Key': newId() };
  await staffWrite(() =>
    request({
      method: 'POST',
      path,
      body,
      headers,
      schema: memberSummarySchema,
    }),
  );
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
  return decide(`${VERIFICATIONS}/${id}/approve`, body);
}

export function rejectVerification(
  id: string,
  body: z.infer<typeof rejectionSchema>,
): Promise<void> {
  return decide(`${VERIFICATIONS}/${id}/reject`, body);
}

export function endMembership(id: string): Promise<void> {
  return decide(`${MEMBERS}/${id}/end`);
}
