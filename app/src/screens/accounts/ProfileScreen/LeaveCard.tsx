import type { ReactElement } from 'react';
import { Card, confirm, Divider, MenuRow, toast } from '../../../components/ui';
import { useSession } from '../../../context';
import { resetNavigation } from '../../../helpers/ui/navigation';
import { useAction } from '../../../hooks/data/useAction';
import { useUnsentRecords } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { needsOwner } from '../../../reducers/uploads/unsentState';

const text = strings.accounts.profile;

export function LeaveCard(): ReactElement {
  const { signOut, deleteAccount } = useSession();
  const records = useUnsentRecords();
  const refused = records.filter(({ unsent }) => needsOwner(unsent)).length;
  const waiting = records.length - refused;

  const leaving = useAction(text.notSignedOut, async () => {
    const sure = await confirm({
      title: text.signOutTitle,
      message: [
        ...(waiting > 0 ? [text.unsent(waiting)] : []),
        ...(refused > 0 ? [text.refused(refused)] : []),
        text.signOutMessage,
      ].join('\n\n'),
      confirmLabel: text.signOut,
    });
    if (!sure) return;
    await signOut();
    resetNavigation();
    toast.success(text.signedOut);
  });

  const deleting = useAction(strings.common.notDeleted, async () => {
    const sure = await confirm({
      title: text.deleteTitle,
      message: text.deleteMessage,
      confirmLabel: text.deleteConfirm,
      destructive: true,
    });
    if (!sure) return;
    await deleteAccount();
    resetNavigation();
    toast.success(text.deleted);
  });

  const busy = leaving.running || deleting.running;
  return (
    <Card flush>
      <MenuRow
        icon="logout"
        label={text.signOut}
        trailing={null}
        disabled={busy}
        onPress={leaving.run}
      />
      <Divider />
      <MenuRow
        icon="trash-can-outline"
        tone="danger"
        label={text.deleteAccount}
        trailing={null}
        disabled={busy}
        onPress={deleting.run}
      />
    </Card>
  );
}
