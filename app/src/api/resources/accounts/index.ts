import {
  codeSentSchema,
  profileSchema,
  sessionSchema,
  type Profile,
  type ProfileChanges,
  type Session,
  type VerificationRequest,
} from '@hunting/core/accounts';
import type * as z from 'zod';
import { request, requestDone } from '../../transport/client';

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

export function fetchProfile(): Promise<Profile> {
  return request({ path: '/me', schema: profileSchema });
}

export function changeProfile(body: ProfileChanges): Promise<Profile> {
  return request({ method: 'PUT', path: '/me', body, schema: profileSchema });
}

export function requestVerification(
  body: VerificationRequest,
): Promise<Profile> {
  return request({
    method: 'POST',
    path: '/verification',
    body,
    schema: profileSchema,
  });
}

export function deleteOwnAccount(): Promise<void> {
  return requestDone({ method: 'DELETE', path: '/account' });
}
