import { StyleSheet } from 'react-native';
import { spacing, tones } from '../../../theme';

export const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    backgroundColor: tones.warning.soft,
  },
  text: { flexShrink: 1 },
});
