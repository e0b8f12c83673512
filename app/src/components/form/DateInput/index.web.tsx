import type { CSSProperties, ReactElement } from 'react';
import { colors, radius, typography } from '../../../theme';
import type { DateInputProps } from './types';

const look: CSSProperties = {
  boxSizing: 'border-box',
  flexGrow: 1,
  minWidth: 0,
  minHeight: 52,
  padding: '0 12px',
  border: '1px solid',
  borderRadius: radius.card,
  outlineColor: colors.primary,
  background: colors.surface,
  color: colors.text,
  font: `${typography.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};

export function DateInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: DateInputProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{ ...look, borderColor: invalid ? colors.danger : colors.outline }}
    />
  );
}
