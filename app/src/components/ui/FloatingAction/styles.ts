import { StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 56,
    maxWidth: '90%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { color: colors.onDark, flexShrink: 1 },
});
