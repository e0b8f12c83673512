import type { MembershipStatus } from '@hunting/core/accounts';
import { useSession } from '../../context';

export type MembershipStep = Exclude<MembershipStatus, 'active'>;

/** What stands between the user and membership. A lapsed member who has asked to renew is waiting. */
export function useMembershipStep(): MembershipStep | null {
  const { profile, membership } = useSession();
  if (membership === 'active') return null;
  return profile?.verification_requested_at ? 'pending' : membership;
}
