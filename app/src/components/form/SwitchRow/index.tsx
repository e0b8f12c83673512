import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '../../../theme';
import { Icon, Stack, Text, Touchable } from '../../ui';
import { styles } from './styles';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: the platform's own is too small for a glove. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow style={styles.texts}>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>
          {value && <Icon name="check" size={16} color={colors.primary} />}
        </View>
      </View>
    </Touchable>
  );
}
