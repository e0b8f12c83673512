import { markerCheckSchema, markerLimits } from '@hunting/core/markers';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { strings } from '../../i18n';
import { TextField } from '../form';

export const noteSchema = markerCheckSchema.pick({ note: true });

interface Props {
  control: Control<{ note?: string }, unknown, { note: string }>;
  onSubmit: () => void;
}

export function CheckNoteField({ control, onSubmit }: Props): ReactElement {
  const { note, notePlaceholder } = strings.markers.upkeep;
  return (
    <TextField
      control={control}
      name="note"
      label={note}
      placeholder={notePlaceholder}
      limit={markerLimits.checkNote}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
