import {
  registrationInputSchema,
  type Competition,
} from '@hunting/core/competitions';
import type { ReactElement } from 'react';
import { register } from '../../api/competitions';
import { ChipsField, useSubmit, useZodForm } from '../../components/form';
import {
  Button,
  Notice,
  Sheet,
  Text,
  type SheetControl,
} from '../../components/ui';
import { strings } from '../../i18n';

export function RegisterSheet({
  sheet,
  competition,
}: {
  sheet: SheetControl;
  competition: Competition;
}): ReactElement {
  const text = strings.competitions;
  const { id, title, categories, places_left } = competition;
  const form = useZodForm(registrationInputSchema, {
    category: categories.length === 1 ? categories[0] : '',
  });
  const { submit, submitting, problem } = useSubmit(
    form,
    async ({ category }) => {
      await register(id, category);
      sheet.close();
    },
  );
  return (
    <Sheet
      {...sheet.props}
      title={text.register}
      footer={
        <>
          {problem !== undefined && <Notice tone="danger" message={problem} />}
          <Button label={text.confirm} loading={submitting} onPress={submit} />
        </>
      }
    >
      <Text variant="strong">{title}</Text>
      {places_left === 0 && <Notice tone="warning" message={text.willWait} />}
      <ChipsField
        control={form.control}
        name="category"
        label={text.category}
        options={categories.map((value) => ({ value, label: value }))}
      />
    </Sheet>
  );
}
