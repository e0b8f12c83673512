import type { ReactElement, ReactNode } from 'react';
import { colors } from '../../../theme';
import { Icon, Row, Stack, Text, Touchable, type IconName } from '../../ui';
import { styles } from './styles';

export interface FrameProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  counter,
  children,
}: FrameProps): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error ?? hint ?? counter) && (
        <Row align="flex-start">
          {error !== undefined && (
            <Icon name="alert-circle-outline" size={20} color={colors.danger} />
          )}
          <Text
            variant="caption"
            role={error === undefined ? undefined : 'alert'}
            tone={error === undefined ? undefined : 'danger'}
            style={styles.fill}
          >
            {error ?? hint}
          </Text>
          {counter !== undefined && <Text variant="caption">{counter}</Text>}
        </Row>
      )}
    </Stack>
  );
}

interface BoxProps {
  label: string;
  value?: string;
  placeholder: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerBox({
  label,
  value,
  placeholder,
  icon,
  invalid,
  onPress,
}: BoxProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, styles.picker, invalid && styles.invalid]}
    >
      <Text
        tone={value === undefined ? 'neutral' : undefined}
        style={styles.fill}
      >
        {value ?? placeholder}
      </Text>
      <Icon name={icon} color={colors.muted} />
    </Touchable>
  );
}
