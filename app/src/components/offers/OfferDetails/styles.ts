import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  discount: { flexShrink: 1, marginRight: 'auto' },
  coupon: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.action,
    backgroundColor: colors.tint,
  },
  code: { letterSpacing: 1.5 },
});
