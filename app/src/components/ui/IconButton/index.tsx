import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { colors } from '../../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { styles } from './styles';

const looks = {
  plain: { fill: colors.transparent, ink: colors.primary },
  tonal: { fill: colors.tint, ink: colors.indigo },
  filled: { fill: colors.primary, ink: colors.onDark },
  urgent: { fill: colors.danger, ink: colors.onDark },
  danger: { fill: colors.transparent, ink: colors.danger },
  header: { fill: colors.transparent, ink: colors.onDark },
  floating: { fill: colors.surface, ink: colors.indigo },
};

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof looks;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  style,
}: Props): ReactElement {
  const { fill, ink } = looks[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onDark={ink === colors.onDark}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: fill },
        variant === 'floating' && styles.floating,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={ink} />
    </Touchable>
  );
}
