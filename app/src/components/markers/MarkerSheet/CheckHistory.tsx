import { formatDay } from '@hunting/core/dates';
import type { Marker } from '@hunting/core/markers';
import { useState, type ReactElement } from 'react';
import { useFederation } from '../../../context';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { checkRemoval } from '../../../api/resources/markers/writes';
import { colors } from '../../../theme';
import {
  Button,
  confirm,
  failureMessage,
  Icon,
  IconButton,
  Row,
  Stack,
  Text,
  toast,
} from '../../ui';
import { UpkeepBadge } from '../UpkeepBadge';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 30;

export function CheckHistory({ marker }: { marker: Marker }): ReactElement {
  const { upkeep: text } = strings.markers;
  const { today } = useFederation();
  const enqueue = useEnqueue();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const { checks, check_interval_days: interval } = marker;

  async function remove(id: string, day: string): Promise<void> {
    const sure = await confirm({
      title: text.removeTitle,
      message: text.removeMessage(day),
      confirmLabel: text.removeLabel,
      destructive: true,
    });
    if (!sure) return;
    await enqueue(checkRemoval(marker, id)).catch((failure: unknown) =>
      toast.error(strings.common.notSaved, failureMessage(failure)),
    );
  }

  return (
    <Stack gap="sm">
      <Row wrap justify="space-between">
        <Text role="heading" variant="strong">
          {interval === null
            ? text.title
            : `${text.title} · ${text.every(interval)}`}
        </Text>
        <UpkeepBadge marker={marker} />
      </Row>
      {checks.length === 0 && <Text variant="caption">{text.never}</Text>}
      {checks.slice(0, shown).map(({ id, checked_on, note }) => (
        <Row key={id} gap="md">
          <Icon name="check-circle" size={20} color={colors.success} />
          <Stack grow gap="xs">
            <Text variant="label">
              {checked_on === today ? text.today : formatDay(checked_on)}
            </Text>
            {note !== '' && <Text variant="caption">{note}</Text>}
          </Stack>
          <IconButton
            icon="trash-can-outline"
            label={text.remove(formatDay(checked_on))}
            onPress={() => void remove(id, formatDay(checked_on))}
          />
        </Row>
      ))}
      {checks.length > shown && (
        <Button
          variant="text"
          label={text.earlier(checks.length - shown)}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Stack>
  );
}
