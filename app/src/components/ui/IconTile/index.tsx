import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { tones, type Tone } from '../../../theme';
import { Icon } from '../Icon';
import { styles } from './styles';

interface Props {
  name: IconName;
  tone?: Tone;
}

export function IconTile({ name, tone = 'brand' }: Props): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].soft }]}>
      <Icon name={name} color={tones[tone].text} />
    </View>
  );
}
