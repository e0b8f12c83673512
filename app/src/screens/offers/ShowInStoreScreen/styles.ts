import { StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  ticket: {
    ...shadows.card,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  member: {
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.welcome,
  },
  onDark: { color: colors.onDark },
  expiry: { alignSelf: 'center', maxWidth: '100%', marginTop: spacing.xs },
  part: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  stub: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  words: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
  code: { color: colors.black, letterSpacing: 1 },
  countdown: { width: 200 },
});
