import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
  cell: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
  sectionTitle: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    fontSize: 16,
    fontWeight: '700',
    color: colors.muted,
  },
});
