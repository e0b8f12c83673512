import type { ReactElement } from 'react';
import { Notice } from '../../../components/ui';
import { dial } from '../../../helpers/contacts/dialler';
import { useCanDial, useContacts } from '../../../hooks/contacts/useContacts';
import { strings } from '../../../i18n';

const { report } = strings.incidents;

/** Offers the directory's first emergency number. */
export function EmergencyCall(): ReactElement {
  const contact = useContacts().items.find(
    ({ group }) => group === 'emergency',
  );
  const canDial = useCanDial();
  return (
    <Notice
      tone="danger"
      icon="phone-alert-outline"
      title={report.emergencyTitle}
      message={report.emergencyMessage(
        canDial ? undefined : contact?.phone_display,
      )}
      action={
        contact && canDial
          ? {
              variant: 'danger',
              icon: 'phone',
              label: report.call(contact.phone_display),
              onPress: () => void dial(contact.phone_e164),
            }
          : undefined
      }
    />
  );
}
