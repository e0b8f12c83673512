import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { tones, type Tone } from '../../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { styles } from './styles';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
      {icon && <Icon name={icon} size={16} color={tones[tone].text} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
