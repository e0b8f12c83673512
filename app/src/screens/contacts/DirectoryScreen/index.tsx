import type { Contact } from '@hunting/core/contacts';
import type { ReactElement } from 'react';
import {
  ContactList,
  ContactSummary,
} from '../../../components/contacts/ContactList';
import { Card, IconButton, Row, toast } from '../../../components/ui';
import { copyText } from '../../../helpers/ui/clipboard';
import { dial } from '../../../helpers/contacts/dialler';
import { useCanDial } from '../../../hooks/contacts/useContacts';
import { strings } from '../../../i18n';

const text = strings.contacts;

async function call({ phone_e164, phone_display }: Contact): Promise<void> {
  if (!(await dial(phone_e164)))
    toast.info(text.notDialled, text.dialByHand(phone_display));
}

async function copy({ phone_e164 }: Contact): Promise<void> {
  if (await copyText(phone_e164)) toast.success(text.copied, phone_e164);
  else toast.error(text.notCopied);
}

export function DirectoryScreen(): ReactElement {
  const canDial = useCanDial();
  return (
    <ContactList
      renderItem={(contact) => (
        <Card>
          <Row>
            <ContactSummary contact={contact} />
            <IconButton
              variant="tonal"
              icon="content-copy"
              label={text.copy(contact.name)}
              onPress={() => void copy(contact)}
            />
            {canDial && (
              <IconButton
                variant={contact.group === 'emergency' ? 'urgent' : 'filled'}
                icon="phone"
                label={text.call(contact.name)}
                onPress={() => void call(contact)}
              />
            )}
          </Row>
        </Card>
      )}
    />
  );
}
