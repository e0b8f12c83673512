import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  month: { width: '28%' },
  track: {
    flex: 1,
    height: 18,
    overflow: 'hidden',
    borderRadius: spacing.xs,
    backgroundColor: colors.tint,
  },
  bar: {
    height: '100%',
    borderRadius: spacing.xs,
    backgroundColor: colors.action,
  },
  count: { minWidth: '12%', textAlign: 'right' },
});
