import type { MembershipStatus } from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import { strings } from '../../../i18n';
import type { Tone } from '../../../theme';
import { Badge, type IconName } from '../../ui';

const looks: Record<MembershipStatus, { tone: Tone; icon: IconName }> = {
  none: { tone: 'neutral', icon: 'account-question-outline' },
  pending: { tone: 'warning', icon: 'clock-outline' },
  active: { tone: 'success', icon: 'check-decagram' },
  expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
};

export function MembershipBadge({
  status,
}: {
  status: MembershipStatus;
}): ReactElement {
  return <Badge label={strings.accounts.statuses[status]} {...looks[status]} />;
}
