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
import type { SessionKeeper, SessionState } from './sessionKeeper';

export interface SessionValue
  extends
    SessionState,
    Pick<
      SessionKeeper,
      'signIn' | 'signOut' | 'deleteAccount' | 'setProfile' | 'refreshProfile'
    > {
  accountId: string | null;
  /** As of today, from the stored expiry. `none` for a guest. */
  membership: MembershipStatus;
  can: (access: Access) => boolean;
}

const SessionContext = createContext<SessionValue | null>(null);

export function SessionProvider({
  keeper,
  children,
}: PropsWithChildren<{ keeper: SessionKeeper }>): ReactElement {
  const state = useSyncExternalStore(keeper.subscribe, keeper.snapshot);
  const { today } = useFederation();
  const value = useMemo<SessionValue>(
    () => ({
      ...state,
      accountId: state.profile?.id ?? null,
      membership: state.profile ? membershipOn(state.profile, today) : 'none',
      can: (access) => hasAccess(state.profile, access, today),
      signIn: keeper.signIn,
      signOut: keeper.signOut,
      deleteAccount: keeper.deleteAccount,
      setProfile: keeper.setProfile,
      refreshProfile: keeper.refreshProfile,
    }),
    [keeper, state, today],
  );
  return <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionValue {
  const value = use(SessionContext);
  if (!value) throw new Error('useSession needs a DataProvider');
  return value;
}
