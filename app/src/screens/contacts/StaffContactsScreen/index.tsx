import type { ReactElement } from 'react';
import {
  ContactList,
  ContactSummary,
} from '../../../components/contacts/ContactList';
import { Card, Icon, Row } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

export function StaffContactsScreen({
  navigation,
}: ScreenProps<'StaffContacts'>): ReactElement {
  return (
    <ContactList
      action={{
        label: strings.contacts.staff.add,
        onPress: () => navigation.navigate('ContactEditor'),
      }}
      renderItem={(contact) => (
        <Card
          onPress={() =>
            navigation.navigate('ContactEditor', { id: contact.id })
          }
        >
          <Row>
            <ContactSummary contact={contact} />
            <Icon name="pencil-outline" />
          </Row>
        </Card>
      )}
    />
  );
}
