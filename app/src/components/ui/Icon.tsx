// The package's index would put every icon font into the bundle.
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { colors, sizes } from '../../theme';

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: what holds it carries the label. */
export function Icon({
  name,
  size = sizes.icon,
  color = colors.indigo,
}: Props): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={color} />
    </View>
  );
}
