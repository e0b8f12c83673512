import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  day: {
    minWidth: 56,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
});
