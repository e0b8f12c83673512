import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  names: { gap: 0 },
  clearOfHeart: { paddingRight: sizes.target - spacing.md },
  heart: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  discount: { flexShrink: 1, marginRight: 'auto' },
  smallPrint: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
