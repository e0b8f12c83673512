import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingVertical: spacing.sm },
  message: { maxWidth: 400, color: colors.muted },
  action: { minWidth: 180, marginTop: spacing.md },
});
