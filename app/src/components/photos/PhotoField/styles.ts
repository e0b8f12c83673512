import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import { TILE_SIDE } from '../PhotoGrid/styles';

export const styles = StyleSheet.create({
  add: {
    minWidth: TILE_SIDE,
    minHeight: TILE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  addText: { color: colors.primary },
});
