import {
  accountFateSchema,
  codeSentSchema,
  profileSchema,
  sessionSchema,
  type Profile,
  type ProfileChanges,
  type Session,
  type VerificationRequest,
} from '@hunting/core/accounts';
import { SIGNED_OUT_CODE } from '@hunting/core/api';
import type * as z from 'zod';
import { newId } from '../../../helpers/ids';
import { whileWriting } from '../../storage/cache';
import { PROFILE } from '../../storage/changes';
import {
  isRefusal,
  repeatIfUnanswered,
  request,
  requestDone,
  UnknownOutcome,
  type Call,
} from '../../transport/client';

export function requestCode(
  email: string,
): Promise<z.infer<typeof codeSentSchema>> {
  return request({
    method: 'POST',
    path: '/auth/code',
    body: { email },
    schema: codeSentSchema,
    accountId: null,
  });
}

export function verifyCode(email: string, code: string): Promise<Session> {
  return request({
    method: 'POST',
    path: '/auth/verify',
    body: { email, code },
    schema: sessionSchema,
    accountId: null,
  });
}

export function revokeToken(headers: Record<string, string>): Promise<void> {
  return requestDone({
    method: 'POST',
    path: '/auth/sign-out',
    headers,
    accountId: null,
  });
}

function writeProfile(call: Call): Promise<Profile> {
  return whileWriting(PROFILE, undefined, () =>
    repeatIfUnanswered(() => request({ ...call, schema: profileSchema })),
  );
}

export function changeProfile(body: ProfileChanges): Promise<Profile> {
  return writeProfile({ method: 'PUT', path: '/me', body });
}

export function requestVerification(
  body: VerificationRequest,
): Promise<Profile> {
  const headers = { 'Idempotency-Key': newId() };
  return writeProfile({ method: 'POST', path: '/verification', body, headers });
}

export async function accountWasDeleted(id: string): Promise<boolean> {
  const { deleted } = await request({
    path: `/auth/accounts/${id}`,
    schema: accountFateSchema,
    accountId: null,
  });
  return deleted;
}

export async function deleteOwnAccount(accountId: string): Promise<void> {
  try {
    await repeatIfUnanswered(() =>
      requestDone({ method: 'DELETE', path: '/account', accountId }),
    );
  } catch (failure) {
    // The token goes with the account, so a repeat is turned away.
    const inDoubt =
      failure instanceof UnknownOutcome || isRefusal(failure, SIGNED_OUT_CODE);
    if (!inDoubt) throw failure;
    const deleted = await accountWasDeleted(accountId).catch(() => null);
    if (!deleted) throw deleted === null ? new UnknownOutcome() : failure;
  }
}
