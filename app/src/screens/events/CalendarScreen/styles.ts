import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs, gap: 0 },
  monthName: { flex: 1, paddingLeft: spacing.md },
  top: { flexDirection: 'row', alignItems: 'center' },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs },
  cell: {
    flex: 1,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  number: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  todayRing: { borderColor: colors.action },
  chosen: { backgroundColor: colors.indigo, borderColor: colors.indigo },
  chosenText: { color: colors.onDark },
  dots: { height: 14, paddingTop: 1, flexDirection: 'row', gap: 2 },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
