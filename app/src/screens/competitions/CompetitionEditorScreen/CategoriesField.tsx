import { useState, type ReactElement } from 'react';
import {
  useController,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import { LabelledInput, type FieldProps } from '../../../components/form';

const categoriesIn = (typed: string): string[] =>
  typed
    .split(/[\n,;]/)
    .map((category) => category.trim())
    .filter(Boolean);

/** Typed as text, and held as a list. */
export function CategoriesField<Input extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState((field.value as string[]).join('\n'));
  // The fault of one category comes in a list, at its index.
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();
  return (
    <LabelledInput
      {...frame}
      multiline
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        field.onChange(categoriesIn(text));
      }}
      onBlur={field.onBlur}
      error={errors.find(Boolean)?.message}
    />
  );
}
