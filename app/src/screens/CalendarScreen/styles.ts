import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../theme';

export const styles = StyleSheet.create({
card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.xs, gap: 0 },
monthName: { flex: 1, paddingLeft: spacing.md },
top: { flexDirection: 'row', alignItems: 'center' },
week: { flexDirection: 'row' },
weekday: { flex: 1, paddingBottom: spacing.xs },
cell: { flex: 1, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
number: { minWidth: 34, minHeight: 34, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 2, borderColor: colors.transparent },
todayRing: { borderColor: colors.action },
chosen: { backgroundColor: colors.indigo, borderColor: colors.indigo },
chosenText: { color: colors.onDark },
dots: { height: 9, flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
dot: { width: 7, height: 7, borderRadius: radius.pill },
});
