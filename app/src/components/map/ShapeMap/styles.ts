import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  note: {
    ...shadows.floating,
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: sizes.target + 2 * spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
});
