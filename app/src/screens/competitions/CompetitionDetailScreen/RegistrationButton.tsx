import {
  canCancel,
  registrationWindow,
  type Competition,
  type Registration,
} from '@hunting/core/competitions';
import { formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { cancelRegistration } from '../../../api/resources/competitions';
import { Button, confirm, toast } from '../../../components/ui';
import { useFederation } from '../../../context';
import { useClock } from '../../../hooks/competitions/useClock';
import { useAction } from '../../../hooks/data/useAction';
import { strings } from '../../../i18n';

interface Props {
  competition: Competition;
  registration: Registration | undefined;
  onRegister: () => void;
}

export function RegistrationButton({
  competition,
  registration,
  onRegister,
}: Props): ReactElement {
  const text = strings.competitions;
  const { timeZone } = useFederation();
  const clock = useClock();
  const window = registrationWindow(competition, clock);

  const cancel = useAction(text.notCancelled, async (id: string) => {
    const sure = await confirm({
      title: text.cancelQuestion,
      message: window === 'open' ? text.cancelMessage : text.cancelForGood,
      confirmLabel: text.cancel,
      cancelLabel: text.keep,
      destructive: true,
    });
    if (!sure) return;
    await cancelRegistration(id);
    toast.success(text.cancelled);
  });

  if (registration && canCancel(competition, clock)) {
    return (
      <Button
        variant="dangerText"
        label={text.cancel}
        loading={cancel.running}
        onPress={() => cancel.run(registration.id)}
      />
    );
  }
  const labels = {
    open: text.register,
    closed: text.closed,
    not_yet_open: text.opensOn(
      formatInstant(timeZone, competition.registration_opens_at),
    ),
  };
  return (
    <Button
      label={labels[window]}
      disabled={window !== 'open'}
      onPress={onRegister}
    />
  );
}
