import { StyleSheet } from 'react-native';
import { colors, radius, readableColumn, sizes, spacing } from '../../../theme';

const bar = { backgroundColor: colors.surface, borderColor: colors.border };

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: readableColumn,
  notices: { flexGrow: 0, maxHeight: '35%' },
  noticeList: { padding: spacing.sm, gap: spacing.sm },
  findBar: {
    ...bar,
    borderBottomWidth: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  findResult: { paddingVertical: spacing.xs },
  pageBar: { ...bar, borderTopWidth: 1, paddingVertical: spacing.xs },
  pageButtons: { gap: 0, maxWidth: 440 },
  position: {
    flex: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  zoom: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  textPage: { flex: 1, backgroundColor: colors.surface },
  // The last lines can be scrolled clear of the zoom buttons.
  paragraphs: {
    padding: spacing.lg,
    paddingBottom: sizes.target + 2 * spacing.md,
    gap: spacing.md,
  },
  tableRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    rowGap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  cell: { maxWidth: '100%' },
  inset: { paddingHorizontal: spacing.lg },
  entry: {
    minHeight: sizes.target,
    justifyContent: 'center',
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  currentEntry: { backgroundColor: colors.tint },
});
