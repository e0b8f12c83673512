import {
  registrationInputSchema,
  type Competition,
} from '@hunting/core/competitions';
import { useEffect, useState, type ReactElement } from 'react';
import { register } from '../../../api/resources/competitions';
import { isUnreachable } from '../../../api/transport/failure';
import { ChipsField, useSubmit, useZodForm } from '../../../components/form';
import {
  Button,
  Notice,
  Sheet,
  Text,
  type SheetControl,
} from '../../../components/ui';
import { strings } from '../../../i18n';

export function RegisterSheet({
  sheet,
  competition,
  registered,
}: {
  sheet: SheetControl;
  competition: Competition;
  registered: boolean;
}): ReactElement {
  const text = strings.competitions;
  const { close } = sheet;
  const { id, title, categories, places_left } = competition;
  const form = useZodForm(registrationInputSchema, {
    category: categories.length === 1 ? categories[0] : '',
  });
  const [unanswered, setUnanswered] = useState(false);
  const { submit, submitting, problem } = useSubmit(
    form,
    async ({ category }) => {
      try {
        await register(id, category);
      } catch (failure) {
        setUnanswered(isUnreachable(failure));
        throw failure;
      }
      close();
    },
  );
  // Only the reply was lost: the refreshed list shows that the request got through.
  const gotThrough = unanswered && registered;
  useEffect(() => {
    if (gotThrough) close();
  }, [gotThrough, close]);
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
      {places_left === 0 && !registered && (
        <Notice tone="warning" message={text.willWait} />
      )}
      <ChipsField
        control={form.control}
        name="category"
        label={text.category}
        options={categories.map((value) => ({ value, label: value }))}
      />
    </Sheet>
  );
}
