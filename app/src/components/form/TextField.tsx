import { use, useState, type ReactElement, type Ref } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { strings } from '../../i18n';
import { colors } from '../../theme';
import { FieldFocusContext } from '../ui/FieldScroller';
import { FieldFrame } from './FieldFrame';
import { styles } from './FieldFrame/styles';
import type { FieldProps } from './useZodForm';

/** For licence numbers and the like, which no keyboard should correct or remember. */
export const codeKeyboard = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

interface InputProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is refused by the schema, never cut off. */
  limit?: number;
  ref?: Ref<TextInput>;
}

/** A text field outside a form. */
export function LabelledInput({
  label,
  hint,
  error,
  limit,
  onBlur,
  style,
  ...input
}: InputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const tellScroller = use(FieldFocusContext);
  const counter =
    limit === undefined
      ? undefined
      : strings.common.counter(input.value?.length ?? 0, limit);
  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.muted}
        {...input}
        onFocus={() => {
          setFocused(true);
          tellScroller(true);
        }}
        onBlur={(event) => {
          setFocused(false);
          tellScroller(false);
          onBlur?.(event);
        }}
        style={[
          styles.box,
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

type Props<Input extends FieldValues, Output> = FieldProps<Input, Output> &
  Omit<InputProps, 'value' | 'error' | 'ref'>;

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabelledInput
      {...input}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Holds a whole number, or null while empty. Other text is kept for the schema to refuse. */
export function NumberField<Input extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <LabelledInput
      inputMode="numeric"
      {...input}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(typed) =>
        onChange(/^\d{1,15}$/.test(typed) ? Number(typed) : typed || null)
      }
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

const linesIn = (typed: string): string[] =>
  typed
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** Holds a list, typed with one item on each line. A comma is part of its item. */
export function LinesField<Input extends FieldValues, Output>({
  control,
  name,
  ...input
}: Props<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const stored = (field.value as string[]).join('\n');
  const [typed, setTyped] = useState(stored);
  // The fault of one item comes in a list, at its index.
  const errors = [fieldState.error].flat();
  return (
    <LabelledInput
      {...input}
      multiline
      value={linesIn(typed).join('\n') === stored ? typed : stored}
      onChangeText={(text) => {
        setTyped(text);
        field.onChange(linesIn(text));
      }}
      onBlur={field.onBlur}
      error={errors.find(Boolean)?.message}
    />
  );
}
