import { type Incident } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { deletion } from '../../../api/resources/incidents/writes';
import { Button, confirm, failureMessage, toast } from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useAnnounce } from '../../../hooks/queue/useAnnounce';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';

const { detail, report } = strings.incidents;

export function OwnerActions({
  incident: { id, category },
}: {
  incident: Incident;
}): ReactElement {
  const navigation = useAppNavigation();
  const enqueue = useEnqueue();
  const announce = useAnnounce();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: detail.deleteTitle,
      message: detail.deleteMessage,
      confirmLabel: strings.common.delete,
      destructive: true,
    });
    if (!agreed) return;
    try {
      await enqueue(deletion({ id, category }));
      announce(id, 'delete', detail.deleted);
      navigation.goBack();
    } catch (failure) {
      toast.error(strings.common.notDeleted, failureMessage(failure));
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={report.editTitle}
        onPress={() => navigation.navigate('IncidentEdit', { id })}
      />
      <Button
        variant="dangerText"
        icon="trash-can-outline"
        label={detail.delete}
        onPress={() => void remove()}
      />
    </>
  );
}
