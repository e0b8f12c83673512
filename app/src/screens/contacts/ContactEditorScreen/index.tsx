import { contactInputSchema } from '@hunting/core/contacts';
import type { ReactElement } from 'react';
import { staffContacts } from '../../../api/resources/contacts';
import { choicesOf, RecordEditor } from '../../../components/staffRecords';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

export function ContactEditorScreen({
  route,
}: ScreenProps<'ContactEditor'>): ReactElement {
  const { staff: text, groups } = strings.contacts;
  return (
    <RecordEditor
      kind={staffContacts}
      id={route.params?.id}
      schema={contactInputSchema}
      text={text}
      listScreen="StaffContacts"
      initial={{ group: 'federation_offices' }}
      // A blank position is stored as 0.
      valuesOf={({ sort, phone_display }) => ({
        sort: sort || null,
        phone_e164: phone_display,
      })}
      fields={() => [
        { name: 'name', label: text.name },
        {
          name: 'group',
          label: text.group,
          type: 'select',
          options: choicesOf(groups),
        },
        {
          name: 'phone_e164',
          label: text.phone,
          hint: text.phoneHint,
          inputMode: 'tel',
        },
        { name: 'notes', label: text.notes },
        { name: 'sort', label: text.sort, hint: text.sortHint, type: 'number' },
      ]}
    />
  );
}
