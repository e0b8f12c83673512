import { StyleSheet } from 'react-native';
import { colors, readableColumn, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  readable: readableColumn,
  wide: { ...readableColumn, maxWidth: sizes.wideWidth },
  content: { flexGrow: 1, padding: spacing.md, gap: spacing.md },
  clearOfAction: { paddingBottom: 88 },
  toolbar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
  },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footerContent: { padding: spacing.md, gap: spacing.sm },
});
