import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    gap: spacing.sm,
  },
  sight: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  zoom: {
    ...shadows.floating,
    width: sizes.target,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  zoomButton: { backgroundColor: colors.surface },
  divider: {
    height: 1,
    marginHorizontal: spacing.sm,
    backgroundColor: colors.border,
  },
});
