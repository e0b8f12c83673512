import { formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import {
  Button,
  Card,
  confirm,
  IconTile,
  Row,
  Stack,
  Text,
  type IconName,
} from '../../../components/ui';
import { cameTooLate } from '../../../components/incidents/UnsentAction';
import { UnsentStatus } from '../../../components/queue/UnsentStatus';
import { useGiveUp } from '../../../components/queue/useGiveUp';
import { useKeepAsNew } from '../../../components/queue/useKeepAsNew';
import { useFederation, useSession } from '../../../context';
import { unsentName } from '../../../helpers/queue/unsentLabel';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useQueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import type { RecordKind, WayOut } from '../../../reducers/uploads/types';
import {
  canBeSentAgain,
  isLostState,
  type UnsentRecord,
} from '../../../reducers/uploads/unsentState';
import { editors } from './editors';

const { queue, common } = strings;

const icons: Record<RecordKind, IconName> = {
  markers: 'map-marker-outline',
  grounds: 'vector-polygon',
  zones: 'map-marker-radius-outline',
  incidents: 'alert-outline',
};

const keepsRecord = (way: WayOut): boolean =>
  way === 'undo_delete' || way === 'drop_refused_delete';

export function UnsentCard({ record }: { record: UnsentRecord }): ReactElement {
  const { id, kind, label, description, queuedAt, unsent } = record;
  const name = unsentName(record);
  const { retry } = useQueue();
  const giveUp = useGiveUp();
  const keepAsNew = useKeepAsNew();
  const { timeZone } = useFederation();
  const { can } = useSession();
  const navigation = useAppNavigation();
  const { action, wayOut } = unsent;
  const edit =
    can('member') &&
    !cameTooLate(unsent) &&
    unsent.state !== 'gone' &&
    !isLostState(unsent) &&
    (action === 'create' || action === 'edit')
      ? editors[kind]
      : undefined;

  async function askToGiveUp(way: WayOut): Promise<void> {
    const words = queue.waysOut[way];
    const agreed = await confirm({
      title: words.title(name),
      message: words.message,
      confirmLabel: words.button,
      cancelLabel: words.cancel,
      destructive: !keepsRecord(way),
    });
    if (agreed) await giveUp(id, way);
  }

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name={icons[kind]} />
        <Stack grow gap="xs">
          <Text variant="title" numberOfLines={3}>
            {label}
          </Text>
          {description !== undefined && (
            <Text numberOfLines={2}>{description}</Text>
          )}
          <Text variant="caption">
            {queue.describe(
              isLostState(unsent) ? queue.lost.what : queue.what[kind][action],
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
        {unsent.state === 'gone' && unsent.keepable && (
          <Button
            label={queue.gone.keep}
            accessibilityLabel={queue.gone.keepOne(name)}
            onPress={() => void keepAsNew(id)}
          />
        )}
        {canBeSentAgain(unsent) && (
          <Button
            label={queue.lost.sendAgain}
            accessibilityLabel={queue.lost.sendOneAgain(name)}
            onPress={() => void retry(id)}
          />
        )}
        {unsent.state === 'not_sent' &&
          !cameTooLate(unsent) &&
          !isLostState(unsent) && (
            <Button
              label={common.retry}
              accessibilityLabel={queue.retryOne(name)}
              onPress={() => void retry(id)}
            />
          )}
        {edit && (
          <Button
            variant="secondary"
            label={common.edit}
            accessibilityLabel={queue.editOne(name)}
            onPress={() => edit(navigation, id)}
          />
        )}
        {wayOut && (
          <Button
            variant={keepsRecord(wayOut) ? 'secondary' : 'dangerText'}
            label={queue.waysOut[wayOut].button}
            accessibilityLabel={queue.waysOut[wayOut].buttonFor(name)}
            onPress={() => void askToGiveUp(wayOut)}
          />
        )}
      </Row>
    </Card>
  );
}
