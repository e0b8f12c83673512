import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';

export const styles = StyleSheet.create({
  frame: {
    height: 250,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  coordinates: { flexGrow: 1, fontVariant: ['tabular-nums'] },
});
