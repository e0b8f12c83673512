import type { ReactElement } from 'react';
import type { IconName } from '../../../constants/icons';
import { colors } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

export interface MainAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function FloatingAction({
  label,
  onPress,
  icon = 'plus',
}: MainAction): ReactElement {
  return (
    <Touchable
      onDark
      aria-label={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} color={colors.onDark} />
      <Text variant="strong" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
