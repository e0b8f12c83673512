import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrap: { flexWrap: 'wrap' },
  target: {
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    minHeight: 40,
    minWidth: sizes.target,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.chipEdge,
    backgroundColor: colors.chip,
  },
  selected: { backgroundColor: colors.indigo, borderColor: colors.indigo },
  label: { flexShrink: 1 },
});
