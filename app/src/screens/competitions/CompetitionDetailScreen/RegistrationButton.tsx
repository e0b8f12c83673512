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
import { useAction } from '../../../hooks/data/useAction';
import { strings } from '../../../i18n';

interface Props {
  competition: Competition;
  registration: Registration | undefined;
  now: number;
  onRegister: () => void;
}

export function RegistrationButton({
  competition,
  registration,
  now,
  onRegister,
}: Props): ReactElement {
  const text = strings.competitions;
  const { timeZone } = useFederation();

  const cancel = useAction(text.notCancelled, async (id: string) => {
    const sure = await confirm({
      title: text.cancelQuestion,
      message: text.cancelMessage,
      confirmLabel: text.cancel,
      cancelLabel: text.keep,
      destructive: true,
    });
    if (!sure) return;
    await cancelRegistration(id);
    toast.success(text.cancelled);
  });

  if (registration && canCancel(competition, now)) {
    return (
      <Button
        variant="dangerText"
        label={text.cancel}
        loading={cancel.running}
        onPress={() => cancel.run(registration.id)}
      />
    );
  }
  const window = registrationWindow(competition, now);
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
