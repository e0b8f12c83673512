import { StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: {
    ...shadows.card,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: spacing.lg },
  flush: { overflow: 'hidden' },
});
