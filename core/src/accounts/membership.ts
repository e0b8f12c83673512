import type { Access } from '../api';
import { addYears } from '../dates';
import type { MembershipStatus, Profile } from './profile';

type Membership = Pick<Profile, 'membership_status' | 'membership_expires'>;

/** The status on a given day: `active` lapses at once, without the nightly job. */
export function membershipOn(
  { membership_status, membership_expires }: Membership,
  today: string,
): MembershipStatus {
  const lapsed = membership_expires === null || membership_expires < today;
  return membership_status === 'active' && lapsed
    ? 'expired'
    : membership_status;
}

/** A year from today, or from the present expiry if that is later. */
export function offeredExpiry(expires: string | null, today: string): string {
  return addYears(expires !== null && expires > today ? expires : today, 1);
}

export function hasAccess(
  profile: (Membership & Pick<Profile, 'role'>) | null,
  access: Access,
  today: string,
): boolean {
  if (profile === null) return access === 'anyone';
  const member = membershipOn(profile, today) === 'active';
  const staff = profile.role === 'staff';
  return {
    anyone: true,
    signed_in: true,
    member,
    member_or_staff: member || staff,
    staff,
  }[access];
}
