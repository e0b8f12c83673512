import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Choice } from '../ui';
import { FieldFrame } from './FieldFrame';
import { Select } from './Select';
import { SwitchRow } from './SwitchRow';
import type { FieldProps } from './useZodForm';

interface Props<Input extends FieldValues, Output> extends FieldProps<
  Input,
  Output
> {
  options: readonly Choice[];
}

export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...select
}: Props<Input, Output> & { noneLabel?: string }): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select
      {...select}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** Every option in view: one tap, for use in the field. */
export function ChipsField<Input extends FieldValues, Output>({
  control,
  name,
  options,
  ...frame
}: Props<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <Chips
        wrap
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  ...row
}: FieldProps<Input, Output>): ReactElement {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      {...row}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
