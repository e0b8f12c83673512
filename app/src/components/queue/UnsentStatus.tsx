import { limits } from '@hunting/core/limits';
import type { ReactElement } from 'react';
import { goneReason, unsentLabel } from '../../helpers/queue/unsentLabel';
import {
  useSendingProgress,
  type UnsentState,
} from '../../hooks/queue/useUnsent';
import { strings } from '../../i18n';
import { Badge, ProgressBar, Stack, Text } from '../ui';

interface Props {
  unsent: UnsentState;
}

const looks = {
  queued: { tone: 'warning', icon: 'clock-outline' },
  sending: { tone: 'info', icon: 'cloud-upload-outline' },
  not_sent: { tone: 'danger', icon: 'cloud-alert-outline' },
  gone: { tone: 'danger', icon: 'trash-can-outline' },
} as const;

export function UnsentBadge({ unsent }: Props): ReactElement {
  return <Badge label={unsentLabel(unsent)} {...looks[unsent.state]} />;
}

function SendingBar({ unsent }: Props): ReactElement {
  return (
    <ProgressBar label={unsentLabel(unsent)} progress={useSendingProgress()} />
  );
}

/** The badge, with the progress while it is sent and the reason when it is not. */
export function UnsentStatus({ unsent }: Props): ReactElement {
  return (
    <Stack gap="sm">
      <UnsentBadge unsent={unsent} />
      {unsent.state === 'sending' && <SendingBar unsent={unsent} />}
      {unsent.state === 'queued' && unsent.overLimit && (
        <Text>{strings.queue.overLimit(limits.incidentsPerDay)}</Text>
      )}
      {unsent.state === 'not_sent' && <Text>{unsent.reason}</Text>}
      {unsent.state === 'gone' && <Text>{goneReason(unsent)}</Text>}
    </Stack>
  );
}
