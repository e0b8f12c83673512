import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  fileName: { flex: 1 },
  fileRow: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  pickers: { padding: spacing.lg, paddingTop: spacing.xs },
  card: { padding: spacing.md, gap: spacing.sm },
  outline: { borderRadius: radius.card, backgroundColor: colors.background },
});
