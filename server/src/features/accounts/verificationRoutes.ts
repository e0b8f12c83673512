import {
  approvalSchema,
  memberSummarySchema,
  nationalIdCheckSchema,
  nationalIdVerdictSchema,
  pendingVerificationSchema,
  profileSchema,
  rejectionSchema,
  verificationRequestSchema,
} from '@hunting/core/accounts';
import { idSchema } from '@hunting/core/api';
import * as z from 'zod';
import { sql } from '../../database';
import { listRoute, route } from '../../http';
import {
  memberById,
  nationalIdHash,
  ownProfile,
  searchTextOf,
} from './queries';

const applicantParams = z.object({ profileId: idSchema });

const waitingRequests = sql`
  select r.profile_id as id, p.email, r.full_name, r.licence_number, r.requested_at,
    p.membership_expires, p.membership_expires is not null as renewal,
    app.licence_in_use(r.licence_number, r.profile_id) as licence_in_use
  from verification_requests r join profiles p on p.id = r.profile_id`;

export const verificationRoutes = [
  route({
    method: 'POST',
    url: '/verification',
    access: 'signed_in',
    summary: 'Ask staff to verify or renew a membership',
    body: verificationRequestSchema,
    response: profileSchema,
    handler: ({ db, body, services, writeKey }) =>
      db.json(
        sql`select app.request_verification(${body.full_name}, ${body.licence_number},
          ${nationalIdHash(services, body.national_id)}, ${searchTextOf(body)})
          where app.first_use(${writeKey})`,
        ownProfile,
      ),
  }),
  listRoute({
    url: '/staff/verifications',
    access: 'staff',
    summary: 'Requests that wait for a decision, oldest first',
    item: pendingVerificationSchema,
    list: () => ({
      select: waitingRequests,
      orderBy: ['requested_at', 'id'],
      pageSize: 100,
    }),
  }),
  route({
    method: 'GET',
    url: '/staff/verifications/:profileId',
    access: 'staff',
    summary: 'One request that waits for a decision',
    params: applicantParams,
    response: pendingVerificationSchema,
    handler: ({ db, params: { profileId } }) =>
      db.json(sql`${waitingRequests} where r.profile_id = ${profileId}`),
  }),
  route({
    method: 'POST',
    url: '/staff/verifications/:profileId/national-id',
    access: 'staff',
    summary:
      "Whether a national ID from the federation's register matches the applicant's",
    params: applicantParams,
    body: nationalIdCheckSchema,
    response: nationalIdVerdictSchema,
    handler: ({ db, params, body, services }) =>
      db.one(sql`
        select matches from app.national_id_matches(${params.profileId},
          ${nationalIdHash(services, body.national_id)}) as matches
        where matches is not null`),
  }),
  route({
    method: 'POST',
    url: '/staff/verifications/:profileId/approve',
    access: 'staff',
    summary: 'Make the applicant a member until a date',
    params: applicantParams,
    body: approvalSchema,
    response: memberSummarySchema,
    handler: ({ db, params: { profileId }, body, writeKey }) =>
      db.json(
        sql`select app.approve_verification(${profileId}, ${body.membership_expires}, ${body.requested_at ?? null})
          where app.first_use(${writeKey})`,
        memberById(profileId),
      ),
  }),
  route({
    method: 'POST',
    url: '/staff/verifications/:profileId/reject',
    access: 'staff',
    summary: 'Reject a request, with a reason that the applicant sees',
    params: applicantParams,
    body: rejectionSchema,
    response: memberSummarySchema,
    handler: ({ db, params: { profileId }, body, writeKey }) =>
      db.json(
        sql`select app.reject_verification(${profileId}, ${body.reason ?? null}, ${body.requested_at ?? null})
          where app.first_use(${writeKey})`,
        memberById(profileId),
      ),
  }),
];
