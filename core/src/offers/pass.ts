import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';
import { idSchema } from '../api';

export const PASS_STEP_MS = 30_000;
const PASS_LIFETIME_MS = 5 * 60_000;
/** A corrected phone clock may still run a little ahead of the server's. */
const PASS_LEAD_MS = 60_000;
const SIGNATURE_BYTES = 12;

/** Upper-case hex and dots, which a QR code packs into its coarser alphanumeric mode. */
const TOKEN = /^([0-9A-F]{32})([0-9A-F]{32})\.([0-9A-F]{1,10})\.[0-9A-F]{24}$/;

export const passKeySchema = z.object({
  profile_id: idSchema,
  key: z.string().regex(/^[0-9a-f]{64}$/),
});
export type PassKey = z.infer<typeof passKeySchema>;

export interface PassClaim {
  profileId: string;
  offerId: string;
  /** The start of the 30 seconds in which the pass was made. */
  madeAt: number;
}

const withoutDashes = (id: string): string => id.replaceAll('-', '');
const withDashes = (hex: string): string =>
  hex.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** The pass of one member for one offer at one time, signed with HMAC-SHA-256. */
export function makePass(
  { profile_id, key }: PassKey,
  offerId: string,
  at: number,
): string {
  const step = Math.floor(at / PASS_STEP_MS).toString(16);
  const claim = `${withoutDashes(profile_id + offerId)}.${step}`.toUpperCase();
  const signature = hmac(sha256, hexToBytes(key), utf8ToBytes(claim));
  return `${claim}.${bytesToHex(signature.slice(0, SIGNATURE_BYTES)).toUpperCase()}`;
}

/** What a pass says of itself. Only making it again with the member's key proves it. */
export function readPassClaim(token: string): PassClaim | null {
  const [, profile, offer, step] = TOKEN.exec(token) ?? [];
  if (!profile || !offer || !step) return null;
  return {
    profileId: withDashes(profile),
    offerId: withDashes(offer),
    madeAt: parseInt(step, 16) * PASS_STEP_MS,
  };
}

export function passAge(
  { madeAt }: PassClaim,
  now: number,
): 'fresh' | 'too_old' | 'too_early' {
  if (now - madeAt > PASS_LIFETIME_MS) return 'too_old';
  return madeAt - now > PASS_LEAD_MS ? 'too_early' : 'fresh';
}

/** The address of the shop's page, to which the pass is appended. */
export function passPageAddress(publicUrl: string): string {
  return `${publicUrl.replace(/\/+$/, '')}/pass/`;
}
