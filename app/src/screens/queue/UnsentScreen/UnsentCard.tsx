import { formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  confirm,
  failureMessage,
  IconTile,
  Row,
  Stack,
  Text,
  toast,
  type IconName,
} from '../../../components/ui';
import { cameTooLate } from '../../../components/incidents/UnsentAction';
import { UnsentStatus } from '../../../components/queue/UnsentStatus';
import { useFederation, useSession } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useQueue, type UnsentState } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import type { RecordKind } from '../../../reducers/uploads/types';
import { editors } from './editors';
import type { UnsentRecord } from './useUnsentRecords';

const { queue, common } = strings;

const icons: Record<RecordKind, IconName> = {
  markers: 'map-marker-outline',
  grounds: 'vector-polygon',
  incidents: 'alert-outline',
};

function whatIsLost({ action, recordArrived }: UnsentState): string {
  if (action === 'delete') return queue.discardDeletion;
  return recordArrived ? queue.discardChanges : queue.discardWhole;
}

export function UnsentCard({ record }: { record: UnsentRecord }): ReactElement {
  const { id, kind, label, queuedAt, unsent } = record;
  const { retry, discard } = useQueue();
  const { timeZone } = useFederation();
  const { can } = useSession();
  const navigation = useAppNavigation();
  const { action } = unsent;
  const edit =
    can('member') &&
    !cameTooLate(unsent) &&
    (action === 'create' || action === 'edit')
      ? editors[kind]
      : undefined;

  const askToDiscard = async (): Promise<void> => {
    const agreed = await confirm({
      title: queue.discardTitle(label),
      message: whatIsLost(unsent),
      confirmLabel: common.discard,
      cancelLabel: queue.keep,
      destructive: true,
    });
    if (!agreed) return;
    await discard(id).then(
      () => toast.info(queue.discarded),
      (error: unknown) => toast.error(failureMessage(error)),
    );
  };

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name={icons[kind]} />
        <Stack grow gap="xs">
          <Text variant="title" numberOfLines={3}>
            {label}
          </Text>
          <Text variant="caption">
            {queue.describe(
              queue.what[kind][action],
              formatInstant(timeZone, queuedAt, 'D MMM, HH:mm'),
            )}
          </Text>
        </Stack>
      </Row>
      <UnsentStatus unsent={unsent} />
      {unsent.state === 'not_sent' && !unsent.refused && (
        <Text variant="caption">{queue.goesAgain}</Text>
      )}
      <Row wrap>
        {unsent.state === 'not_sent' && (
          <Button
            label={common.retry}
            accessibilityLabel={queue.retryOne(label)}
            onPress={() => void retry(id)}
          />
        )}
        {edit && (
          <Button
            variant="secondary"
            label={common.edit}
            accessibilityLabel={queue.editOne(label)}
            onPress={() => edit(navigation, id)}
          />
        )}
        <Button
          variant="dangerText"
          label={common.discard}
          accessibilityLabel={queue.discardOne(label)}
          onPress={() => void askToDiscard()}
        />
      </Row>
    </Card>
  );
}
