import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
