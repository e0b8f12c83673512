import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Text, Touchable } from '../../../components/ui';
import { colors } from '../../../theme';
import { styles } from './styles';

interface Props {
  label: string;
  onPress: () => void;
  outlined?: boolean;
  loading?: boolean;
}

export function Pill({
  label,
  onPress,
  outlined,
  loading,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onDark={outlined}
      disabled={loading}
      onPress={onPress}
      style={[styles.pill, outlined && styles.outlined]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.indigo} />
      ) : (
        <Text variant="title" centered style={outlined && styles.white}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
