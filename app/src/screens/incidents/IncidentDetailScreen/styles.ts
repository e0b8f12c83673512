import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  reference: {
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  digits: { letterSpacing: 1.5, fontVariant: ['tabular-nums'] },
});
