import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../theme';

export const styles = StyleSheet.create({
  map: {
    flex: undefined,
    height: 200,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  rail: { alignItems: 'center' },
  dot: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  step: { paddingBottom: spacing.lg },
  note: { padding: spacing.md, borderRadius: radius.card },
});
