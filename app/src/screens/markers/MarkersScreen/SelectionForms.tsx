import { markerFieldsSchema } from '@hunting/core/markers';
import type { ReactElement } from 'react';
import { fieldsEdit, newCheck } from '../../../api/resources/markers/writes';
import { NumberField, useZodForm } from '../../../components/form';
import {
  CheckNoteField,
  noteSchema,
} from '../../../components/markers/CheckNoteField';
import { Button, MenuRow, useUnsavedInSheet } from '../../../components/ui';
import { useFederation } from '../../../context';
import { markerTypeChoices } from '../../../helpers/markers/markerText';
import { strings } from '../../../i18n';
import type { WriteOf } from './useChangeSeveral';

// What each of the selection's sheets asks.

interface Props {
  onChosen: (writeOf: WriteOf) => void;
}

const { editor, several, upkeep } = strings.markers;
const intervalSchema = markerFieldsSchema.pick({ check_interval_days: true });

export function TypeChoices({ onChosen }: Props): ReactElement[] {
  return markerTypeChoices.map(({ value: type, label, icon }) => (
    <MenuRow
      key={type}
      icon={icon}
      label={label}
      trailing={null}
      onPress={() => onChosen((marker) => fieldsEdit(marker, { type }))}
    />
  ));
}

export function IntervalForm({ onChosen }: Props): ReactElement {
  const form = useZodForm(intervalSchema, { check_interval_days: null });
  const isEmpty = form.watch('check_interval_days') === null;
  const submit = form.handleSubmit((fields) =>
    onChosen((marker) => fieldsEdit(marker, fields)),
  );
  return (
    <>
      <NumberField
        control={form.control}
        name="check_interval_days"
        label={editor.interval}
        hint={several.intervalHint}
      />
      <Button
        variant={isEmpty ? 'secondary' : 'primary'}
        label={isEmpty ? several.removeInterval : several.setInterval}
        onPress={() => void submit()}
      />
    </>
  );
}

export function NoteForm({ onChosen }: Props): ReactElement {
  const { today } = useFederation();
  const form = useZodForm(noteSchema, { note: '' });
  useUnsavedInSheet(form.formState.isDirty);
  const submit = form.handleSubmit(({ note }) =>
    onChosen((marker) => newCheck(marker, today, note)),
  );
  return (
    <>
      <CheckNoteField control={form.control} onSubmit={() => void submit()} />
      <Button
        icon="check"
        label={upkeep.saveCheck}
        onPress={() => void submit()}
      />
    </>
  );
}
