import type { ReactElement } from 'react';
import { useSession } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useAction } from '../../../hooks/data/useAction';
import type { MembershipStep } from '../../../hooks/accounts/useMembershipStep';
import { strings } from '../../../i18n';
import { EmptyState, toast } from '../../ui';
import { OwnCopyExport } from './OwnCopyExport';

const { gate } = strings.accounts;

export function MembershipMessage({
  step,
}: {
  step: MembershipStep;
}): ReactElement {
  const { profile, refreshProfile } = useSession();
  const navigation = useAppNavigation();
  const { title, message, action } = gate[step];
  const reason = step === 'pending' ? null : profile?.rejection_reason;

  const check = useAction(strings.common.loadFailed, async () => {
    const fresh = await refreshProfile();
    if (fresh?.verification_requested_at) toast.info(gate.checked);
  });

  return (
    <EmptyState
      illustration={step === 'pending' ? 'waiting' : 'locked'}
      title={title}
      message={reason ? `${gate.reason(reason)}\n${message}` : message}
      action={
        step === 'pending'
          ? {
              label: action,
              variant: 'secondary',
              loading: check.running,
              onPress: check.run,
            }
          : {
              label: action,
              onPress: () => navigation.navigate('Verification'),
            }
      }
    >
      <OwnCopyExport />
    </EmptyState>
  );
}
