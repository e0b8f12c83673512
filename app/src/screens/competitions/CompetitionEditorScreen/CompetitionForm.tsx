import {
  competitionInputSchema,
  competitionStatuses,
  type Competition,
} from '@hunting/core/competitions';
import { useState, type ReactElement } from 'react';
import {
  deleteCompetition,
  saveCompetition,
} from '../../../api/resources/competitions';
import { documentList } from '../../../api/resources/documents';
import {
  ChipsField,
  DateField,
  DateTimeField,
  Form,
  NumberField,
  SelectField,
  TextField,
  useZodForm,
} from '../../../components/form';
import { toast } from '../../../components/ui';
import { newId } from '../../../helpers/ids';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';
import { CategoriesField } from './CategoriesField';

const statuses = competitionStatuses.map((value) => ({
  value,
  label: strings.competitions.staff.statuses[value],
}));

export function CompetitionForm({
  saved,
}: {
  saved?: Competition;
}): ReactElement {
  const labels = strings.competitions;
  const text = labels.staff;
  const navigation = useAppNavigation();
  const documents = useCachedList(documentList).items;
  const form = useZodForm(
    competitionInputSchema,
    saved ?? {
      title: '',
      modality: '',
      venue: '',
      date: '',
      capacity: undefined,
      categories: [],
      registration_opens_at: '',
      registration_closes_at: '',
      rules_document_id: null,
      status: 'draft',
    },
  );
  const { control } = form;
  const [writeKey] = useState(newId);
  return (
    <Form
      form={form}
      onSubmit={async (input) => {
        await saveCompetition(saved ?? { writeKey }, input);
        toast.success(strings.common.saved);
        navigation.goBack();
      }}
      removal={
        saved && {
          title: text.deleteQuestion,
          message: text.deleteMessage,
          run: async () => {
            await deleteCompetition(saved.id);
            navigation.popTo('StaffCompetitions');
          },
        }
      }
    >
      <TextField control={control} name="title" label={text.titleField} />
      <TextField control={control} name="modality" label={labels.modality} />
      <TextField control={control} name="venue" label={labels.venue} />
      <DateField control={control} name="date" label={labels.date} />
      <NumberField control={control} name="capacity" label={labels.capacity} />
      <CategoriesField
        control={control}
        name="categories"
        label={text.categories}
        hint={text.categoriesHint}
      />
      <DateTimeField
        control={control}
        name="registration_opens_at"
        label={labels.opensAt}
      />
      <DateTimeField
        control={control}
        name="registration_closes_at"
        label={labels.closesAt}
      />
      <SelectField
        control={control}
        name="rules_document_id"
        label={labels.rules}
        noneLabel={text.noRules}
        options={documents.map(({ id, title }) => ({
          value: id,
          label: title,
        }))}
      />
      <ChipsField
        control={control}
        name="status"
        label={text.status}
        hint={text.statusHint}
        options={statuses}
      />
    </Form>
  );
}
