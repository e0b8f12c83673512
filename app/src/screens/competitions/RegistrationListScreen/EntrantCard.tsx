import type { Entrant } from '@hunting/core/competitions';
import type { ReactElement } from 'react';
import { withdrawRegistration } from '../../../api/resources/competitions';
import { RegistrationBadge } from '../../../components/competitions/CompetitionCard/badges';
import {
  Button,
  Card,
  confirm,
  Row,
  Text,
  toast,
} from '../../../components/ui';
import { useAction } from '../../../hooks/data/useAction';
import { strings } from '../../../i18n';

export function EntrantCard({ entrant }: { entrant: Entrant }): ReactElement {
  const text = strings.competitions.staff;
  const name = entrant.full_name ?? text.deletedAccount;
  const withdrawal = useAction(text.notWithdrawn, async () => {
    const sure = await confirm({
      title: text.withdrawQuestion(name),
      message: text.withdrawMessage,
      confirmLabel: text.withdraw,
      destructive: true,
    });
    if (!sure) return;
    await withdrawRegistration(entrant.id);
    toast.success(text.withdrawn, name);
  });
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="strong">{name}</Text>
        <RegistrationBadge status={entrant.status} />
      </Row>
      <Row wrap justify="space-between">
        <Text variant="caption">
          {[entrant.licence_number, entrant.category]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {entrant.status !== 'cancelled' && (
          <Button
            variant="dangerText"
            label={text.withdraw}
            accessibilityLabel={text.withdrawName(name)}
            loading={withdrawal.running}
            onPress={withdrawal.run}
          />
        )}
      </Row>
    </Card>
  );
}
