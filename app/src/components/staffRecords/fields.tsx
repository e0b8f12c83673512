import { formatDay, formatInstant } from '@hunting/core/dates';
import type { ComponentType, ReactElement } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import * as z from 'zod';
import { isPicked, type RecordFile } from '../../api/resources/staffRecords';
import { strings } from '../../i18n';
import {
  ChipsField,
  DateField,
  DateTimeField,
  LinesField,
  NumberField,
  SelectField,
  SwitchField,
  TextField,
  type FieldProps,
} from '../form';
import type { Choice } from '../ui';
import { PictureField } from './PictureField';

/** One field of a staff form. It is text, unless its `type` says otherwise. */
export type EditorField<Input extends FieldValues> = {
  name: FieldPath<Input>;
  label: string;
  hint?: string;
  /** Draws it in place of the usual control. */
  Control?: ComponentType<FieldProps<Input, unknown>>;
  /** Describes a value of its own `Control` in a conflict. */
  inWords?: (value: unknown) => string;
} & (
  | ({ type?: undefined; limit?: number } & Omit<TextInputProps, 'value'>)
  | { type: 'number' | 'lines' | 'dateTime' | 'switch' | 'file' }
  | { type: 'date'; optional?: boolean }
  | { type: 'select' | 'chips'; options: readonly Choice[]; noneLabel?: string }
);

/** Extends an input schema with the record's picture or PDF. */
export const withFile = { file: z.custom<RecordFile>() };

export function choicesOf(labels: Record<string, string>): Choice[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function emptyValue<Input extends FieldValues>(
  field: EditorField<Input>,
): unknown {
  if (field.type === 'lines') return [];
  if (field.type === 'switch') return false;
  return field.type === undefined ? '' : null;
}

const controls = {
  text: TextField,
  number: NumberField,
  lines: LinesField,
  date: DateField,
  dateTime: DateTimeField,
  select: SelectField,
  chips: ChipsField,
  switch: SwitchField,
  file: PictureField,
};

export function FieldControl<Input extends FieldValues>({
  field: { type, Control, inWords: _inWords, ...props },
  control,
}: {
  field: EditorField<Input>;
  control: FieldProps<Input, unknown>['control'];
}): ReactElement {
  // `EditorField` has already matched each type with the props of its control.
  const Drawn = (Control ?? controls[type ?? 'text']) as ComponentType<
    FieldProps<Input, unknown>
  >;
  return <Drawn control={control} {...props} />;
}

/** A value as its field shows it. */
export function valueInWords<Input extends FieldValues>(
  field: EditorField<Input>,
  value: unknown,
  timeZone: string,
): string {
  const words = strings.staffRecords.values;
  if (field.type === 'switch') return value ? words.on : words.off;
  if ((value ?? '') === '') return words.empty;
  if (field.inWords) return field.inWords(value);
  switch (field.type) {
    case 'date':
      return formatDay(String(value));
    case 'dateTime':
      return formatInstant(timeZone, String(value));
    case 'lines':
      return (value as string[]).join('\n');
    case 'file':
      return isPicked(value as RecordFile) ? words.pickedFile : words.newFile;
    case 'select':
    case 'chips':
      return (
        field.options.find((option) => option.value === value)?.label ??
        words.unlisted
      );
    default:
      return String(value);
  }
}
