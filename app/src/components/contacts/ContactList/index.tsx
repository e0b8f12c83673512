import { contactGroups, type Contact } from '@hunting/core/contacts';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useContacts } from '../../../hooks/contacts/useContacts';
import { useMatches } from '../../../hooks/data/useMatches';
import { strings } from '../../../i18n';
import { List, SearchBar, Stack, Text, useSearch } from '../../ui';
import { styles } from './styles';

const text = strings.contacts;

export function ContactSummary({
  contact,
}: {
  contact: Contact;
}): ReactElement {
  return (
    <Stack gap="xs" style={styles.summary}>
      <Text variant="title">{contact.name}</Text>
      <Text variant="strong">{contact.phone_display}</Text>
      {contact.notes !== null && <Text variant="caption">{contact.notes}</Text>}
    </Stack>
  );
}

type Props = Pick<
  ComponentProps<typeof List<Contact>>,
  'renderItem' | 'action'
>;

/** The four groups, with search by name. */
export function ContactList(props: Props): ReactElement {
  const contacts = useContacts();
  const { query, bar } = useSearch();
  const found = useMatches(contacts.items, query, 'name');
  const sections = useMemo(
    () =>
      contactGroups.map((group) => ({
        title: text.groups[group],
        items: found.filter((contact) => contact.group === group),
      })),
    [found],
  );

  return (
    <List
      {...props}
      source={contacts}
      toolbar={<SearchBar label={text.search} {...bar} />}
      sections={sections}
      empty={
        query === ''
          ? { title: text.empty, message: text.emptyMessage }
          : {
              illustration: 'search',
              title: text.noMatch,
              message: text.noMatchMessage,
            }
      }
    />
  );
}
