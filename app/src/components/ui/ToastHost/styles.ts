import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    left: sizes.target + spacing.sm,
    right: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.floating,
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radius.card,
    borderLeftWidth: 5,
    backgroundColor: colors.surface,
  },
  passive: { pointerEvents: 'none' },
  texts: { flex: 1 },
});
