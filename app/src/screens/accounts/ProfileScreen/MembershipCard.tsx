import type { Profile } from '@hunting/core/accounts';
import { formatDay } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  Fact,
  Notice,
  Stack,
  Text,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useMembershipStep } from '../../../hooks/accounts/useMembershipStep';
import { strings } from '../../../i18n';

const { gate, verification, profile: text } = strings.accounts;

export function MembershipCard({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const navigation = useAppNavigation();
  const { today } = useFederation();
  const step = useMembershipStep();
  const { licence_number, membership_expires, rejection_reason } = profile;
  const waiting = profile.verification_requested_at !== null;
  const renewing = waiting && membership_expires !== null;

  return (
    <Card title={text.membership}>
      <Stack>
        {licence_number !== null && (
          <Fact
            icon="card-account-details-outline"
            label={verification.licence}
            value={licence_number}
          />
        )}
        {membership_expires !== null && (
          <Fact
            icon="calendar-check-outline"
            label={
              membership_expires < today ? text.expiredOn : text.validUntil
            }
            value={formatDay(membership_expires, 'D MMMM YYYY')}
          />
        )}
        {rejection_reason !== null && !waiting && (
          <Notice
            tone="danger"
            title={gate.rejected.title}
            message={gate.reason(rejection_reason)}
          />
        )}
        {renewing ? (
          <Notice icon="clock-outline" message={text.renewalWaiting} />
        ) : (
          <>
            {step && <Text>{gate[step].message}</Text>}
            <Button
              variant={step === null || waiting ? 'secondary' : 'primary'}
              label={waiting ? text.correct : gate[step ?? 'expired'].action}
              onPress={() => navigation.navigate('Verification')}
            />
          </>
        )}
      </Stack>
    </Card>
  );
}
