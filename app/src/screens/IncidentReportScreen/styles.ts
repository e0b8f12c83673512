import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../theme';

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
  tileContent: { alignItems: 'center' },
  tick: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
