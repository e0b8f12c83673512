import { INCIDENT_LOCKED_CODE } from '@hunting/core/incidents';
import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { refreshSoon } from '../../api/storage/changes';
import { retryLabel } from '../../helpers/queue/unsentLabel';
import { useQueue, type UnsentState } from '../../hooks/queue/useUnsent';
import { strings } from '../../i18n';
import { isLostState } from '../../reducers/uploads/unsentState';
import { useGiveUp } from '../queue/useGiveUp';
import { Button } from '../ui';

const { detail } = strings.incidents;

export function cameTooLate(unsent?: UnsentState): boolean {
  return unsent?.state === 'not_sent' && unsent.code === INCIDENT_LOCKED_CODE;
}

interface Props {
  id: string;
  name: string;
  unsent?: UnsentState;
  style?: StyleProp<ViewStyle>;
}

/** What the owner can do about a report that was not sent. Otherwise nothing. */
export function UnsentAction({
  id,
  name,
  unsent,
  style,
}: Props): ReactElement | null {
  const { retry } = useQueue();
  const giveUp = useGiveUp();
  const tooLate = cameTooLate(unsent);
  useEffect(() => {
    if (tooLate) refreshSoon();
  }, [tooLate]);

  if (unsent?.state !== 'not_sent') return null;
  const { wayOut } = unsent;
  return tooLate && wayOut ? (
    <Button
      variant="secondary"
      label={
        wayOut === 'drop_refused_delete' ? detail.dropDelete : detail.dropChange
      }
      style={style}
      onPress={() => void giveUp(id, wayOut)}
    />
  ) : (
    <Button
      icon="refresh"
      label={retryLabel(unsent)}
      accessibilityLabel={
        isLostState(unsent)
          ? strings.queue.lost.sendOneAgain(name)
          : strings.incidents.mine.retry(name)
      }
      style={style}
      onPress={() => void retry(id)}
    />
  );
}
