import type { Access } from '@hunting/core/api';
import type { ReactElement, ReactNode } from 'react';
import { useSession } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useMembershipStep } from '../../../hooks/accounts/useMembershipStep';
import { strings } from '../../../i18n';
import { EmptyState, Screen } from '../../ui';
import { MembershipMessage } from './MembershipMessage';

const { gate } = strings.accounts;

function Refusal({ access }: { access: Access }): ReactElement {
  const { profile, expired } = useSession();
  const step = useMembershipStep();
  const navigation = useAppNavigation();

  if (profile === null) {
    return (
      <EmptyState
        illustration="locked"
        title={gate.guest}
        message={expired ? gate.signedOutMessage : gate.guestMessage}
        action={{
          label: strings.accounts.signIn,
          onPress: () => navigation.navigate('Welcome'),
        }}
      />
    );
  }
  if (access === 'staff' || step === null) {
    return (
      <EmptyState
        illustration="locked"
        title={gate.staffOnly}
        message={gate.staffOnlyMessage}
      />
    );
  }
  return <MembershipMessage step={step} />;
}

interface Props {
  access: Access;
  children: ReactNode;
}

/** Shows a screen, or why it is locked and what to do about it. */
export function AccessGate({ access, children }: Props): ReactElement {
  const { can } = useSession();
  if (can(access)) return <>{children}</>;
  return (
    <Screen>
      <Refusal access={access} />
    </Screen>
  );
}
