import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  disabled: { opacity: 0.5 },
  texts: { flex: 1 },
  count: {
    minWidth: 26,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  countText: { color: colors.onDark },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
});
