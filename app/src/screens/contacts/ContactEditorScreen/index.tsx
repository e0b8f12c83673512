import {
  contactGroups,
  contactInputSchema,
  type Contact,
} from '@hunting/core/contacts';
import type { ReactElement } from 'react';
import { contactsList } from '../../../api/resources/contacts';
import {
  Form,
  ListEditor,
  NumberField,
  SelectField,
  TextField,
  useZodForm,
  type Editing,
} from '../../../components/form';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

const text = strings.contacts.staff;

const groups = contactGroups.map((value) => ({
  value,
  label: strings.contacts.groups[value],
}));

function ContactForm({ record, ...actions }: Editing<Contact>): ReactElement {
  const form = useZodForm(
    contactInputSchema,
    record ?? {
      name: '',
      group: 'federation_offices',
      phone_e164: '',
      notes: '',
      sort: null,
    },
  );
  const { control } = form;
  return (
    <Form form={form} {...actions}>
      <TextField control={control} name="name" label={text.name} />
      <SelectField
        control={control}
        name="group"
        label={text.group}
        options={groups}
      />
      <TextField
        control={control}
        name="phone_e164"
        label={text.phone}
        hint={text.phoneHint}
        inputMode="tel"
      />
      <TextField control={control} name="notes" label={text.notes} />
      <NumberField
        control={control}
        name="sort"
        label={text.sort}
        hint={text.sortHint}
      />
    </Form>
  );
}

export function ContactEditorScreen({
  route,
}: ScreenProps<'ContactEditor'>): ReactElement {
  return (
    <ListEditor
      list={contactsList}
      id={route.params?.id}
      text={text}
      form={ContactForm}
    />
  );
}
