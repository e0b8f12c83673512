import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 84,
    justifyContent: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  chosenTile: { backgroundColor: colors.indigo, borderColor: colors.indigo },
  invalidTile: { borderColor: colors.danger },
  fullTile: { flexBasis: '100%', minHeight: 56 },
  tileContent: { alignItems: 'center' },
  fullTileContent: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  tileLabel: { maxWidth: '100%', flexShrink: 1 },
  tick: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
