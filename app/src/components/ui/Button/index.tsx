import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../../../constants/icons';
import { colors, tones } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

const { primary, danger, onDark, surface, transparent } = colors;

const looks = {
  primary: { fill: primary, edge: primary, ink: onDark },
  secondary: { fill: surface, edge: primary, ink: primary },
  text: { fill: transparent, edge: transparent, ink: primary },
  danger: { fill: danger, edge: danger, ink: onDark },
  dangerText: { fill: transparent, edge: transparent, ink: danger },
  disabled: {
    fill: tones.neutral.soft,
    edge: tones.neutral.soft,
    ink: tones.neutral.text,
  },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof looks, 'disabled'>;
  icon?: IconName;
  /** Shows a spinner and takes no second press. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps when the text is large. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { fill, edge, ink } = looks[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      onDark={ink === onDark}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Text variant="strong" centered style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </Touchable>
  );
}
