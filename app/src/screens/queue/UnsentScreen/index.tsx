import { useMemo, type ReactElement } from 'react';
import { cameTooLate } from '../../../components/incidents/UnsentAction';
import { Button, List, Notice, Stack, toast } from '../../../components/ui';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import {
  useQueue,
  useQueueLoaded,
  useUnsentRecords,
  type UnsentState,
} from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import {
  canBeSentAgain,
  isLostState,
  needsOwner,
} from '../../../reducers/uploads/unsentState';
import { UnsentCard } from './UnsentCard';

const { queue } = strings;

const isOnItsWay = ({ state }: UnsentState): boolean =>
  state === 'queued' || state === 'sending';

export function UnsentScreen(): ReactElement {
  const records = useUnsentRecords();
  const loaded = useQueueLoaded();
  const { connected } = useConnectivity();
  const { retry } = useQueue();
  const sections = useMemo(
    () => [
      {
        title: queue.needsYou,
        items: records.filter(({ unsent }) => !isOnItsWay(unsent)),
      },
      {
        title: queue.waiting,
        items: records.filter(({ unsent }) => isOnItsWay(unsent)),
      },
    ],
    [records],
  );
  const canBeSent = records.some(
    ({ unsent }) =>
      unsent.state !== 'gone' && !cameTooLate(unsent) && !isLostState(unsent),
  );
  const lost = records.filter(({ unsent }) => canBeSentAgain(unsent));
  const goesByItself = records.some(({ unsent }) => !needsOwner(unsent));

  function sendNow(): void {
    if (!connected) toast.info(queue.stillOffline, queue.stillOfflineDetail);
    void retry();
  }

  return (
    <List
      source={{ loading: !loaded, refresh: () => retry() }}
      sections={sections}
      renderItem={(record) => <UnsentCard record={record} />}
      header={
        goesByItself && (
          <Notice
            icon={connected ? undefined : 'cloud-off-outline'}
            message={connected ? queue.keepOpen : queue.offline}
          />
        )
      }
      footer={
        (canBeSent || lost.length > 1) && (
          <Stack>
            {lost.length > 1 && (
              <Button
                variant="secondary"
                label={queue.lost.sendAllAgain}
                onPress={() => lost.forEach(({ id }) => void retry(id))}
              />
            )}
            {canBeSent && (
              <Button
                label={queue.retryAll}
                icon="cloud-upload-outline"
                onPress={sendNow}
              />
            )}
          </Stack>
        )
      }
      empty={{
        illustration: 'done',
        title: queue.emptyTitle,
        message: queue.emptyMessage,
      }}
    />
  );
}
