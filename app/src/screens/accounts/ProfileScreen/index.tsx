import type { ReactElement } from 'react';
import { AccountSummary } from '../../../components/accounts/AccountSummary';
import { Card, Row, Screen } from '../../../components/ui';
import { useSession } from '../../../context';
import { useRefresh } from '../../../hooks/data/useRefresh';
import { LeaveCard } from './LeaveCard';
import { MembershipCard } from './MembershipCard';
import { NotificationsCard } from './NotificationsCard';

export function ProfileScreen(): ReactElement | null {
  const { profile } = useSession();
  const { refresh, refreshing } = useRefresh();
  if (!profile) return null;
  return (
    <Screen source={{ refresh, refreshing, loading: false }}>
      <Card>
        <Row>
          <AccountSummary profile={profile} />
        </Row>
      </Card>
      <MembershipCard profile={profile} />
      <NotificationsCard profile={profile} />
      <LeaveCard />
    </Screen>
  );
}
