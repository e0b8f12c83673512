import {
  hasAccess,
  membershipOn,
  type MembershipStatus,
} from '@hunting/core/accounts';
import type { Access } from '@hunting/core/api';
import {
  createContext,
  use,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useFederation } from './federation';
import type { SessionStore, SessionState } from './sessionStore';

export interface SessionValue
  extends
    SessionState,
    Pick<
      SessionStore,
      'signIn' | 'signOut' | 'deleteAccount' | 'setProfile' | 'refreshProfile'
    > {
  accountId: string | null;
  /** As of today, from the stored expiry. `none` for a guest. */
  membership: MembershipStatus;
  can: (access: Access) => boolean;
}

const SessionContext = createContext<SessionValue | null>(null);

export function SessionProvider({
  session,
  children,
}: PropsWithChildren<{ session: SessionStore }>): ReactElement {
  const state = useSyncExternalStore(session.subscribe, session.snapshot);
  const { today } = useFederation();
  const value = useMemo<SessionValue>(
    () => ({
      ...state,
      accountId: state.profile?.id ?? null,
      membership: state.profile ? membershipOn(state.profile, today) : 'none',
      can: (access) => hasAccess(state.profile, access, today),
      signIn: session.signIn,
      signOut: session.signOut,
      deleteAccount: session.deleteAccount,
      setProfile: session.setProfile,
      refreshProfile: session.refreshProfile,
    }),
    [session, state, today],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionValue {
  const value = use(SessionContext);
  if (!value) throw new Error('useSession needs a DataProvider');
  return value;
}
