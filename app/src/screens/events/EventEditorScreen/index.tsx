import {
  EVENT_DESCRIPTION_LIMIT,
  eventCategories,
  eventInputSchema,
  type CalendarEvent,
} from '@hunting/core/events';
import type { ReactElement } from 'react';
import { eventsList } from '../../../api/resources/events';
import {
  DateTimeField,
  Form,
  ListEditor,
  SelectField,
  TextField,
  useZodForm,
  type Editing,
} from '../../../components/form';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { useCompetitionChoices } from './useCompetitionChoices';

const text = strings.events.staff;

const categories = eventCategories.map((value) => ({
  value,
  label: strings.events.categories[value],
}));

function EventForm({
  record,
  ...actions
}: Editing<CalendarEvent>): ReactElement {
  const form = useZodForm(
    eventInputSchema,
    record ?? {
      title: '',
      category: 'meeting',
      starts_at: '',
      ends_at: '',
      place: '',
      description: '',
      competition_id: null,
    },
  );
  const { control } = form;
  const competitions = useCompetitionChoices();
  return (
    <Form form={form} {...actions}>
      <TextField control={control} name="title" label={text.name} />
      <SelectField
        control={control}
        name="category"
        label={strings.events.filter}
        options={categories}
      />
      <DateTimeField control={control} name="starts_at" label={text.starts} />
      <DateTimeField
        control={control}
        name="ends_at"
        label={text.ends}
        hint={text.allDayHint}
      />
      <TextField control={control} name="place" label={text.place} />
      <SelectField
        control={control}
        name="competition_id"
        label={text.competition}
        hint={text.competitionHint}
        options={competitions}
        noneLabel={text.noCompetition}
      />
      <TextField
        control={control}
        name="description"
        label={text.details}
        multiline
        limit={EVENT_DESCRIPTION_LIMIT}
      />
    </Form>
  );
}

export function EventEditorScreen({
  route,
}: ScreenProps<'EventEditor'>): ReactElement {
  return (
    <ListEditor
      list={eventsList}
      id={route.params?.id}
      text={text}
      form={EventForm}
    />
  );
}
