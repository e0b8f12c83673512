import type { Profile } from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import { ExpiryFact } from '../../../components/accounts/ExpiryFact';
import {
  Button,
  Card,
  Fact,
  Notice,
  Stack,
  Text,
} from '../../../components/ui';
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
  const step = useMembershipStep();
  const { licence_number, membership_expires, rejection_reason } = profile;
  const waiting = profile.verification_requested_at !== null;
  const renewing = waiting && membership_expires !== null;

  return (
    <Card title={text.membership}>
      <Stack>
        <Fact
          icon="card-account-details-outline"
          label={verification.licence}
          value={licence_number}
        />
        <ExpiryFact expires={membership_expires} />
        {rejection_reason !== null && !waiting && (
          <Notice
            tone="danger"
            title={gate.rejected.title}
            message={
              rejection_reason ? gate.reason(rejection_reason) : gate.noReason
            }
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
