import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  band: { backgroundColor: colors.indigo },
  row: {
    minHeight: 60,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  logo: { width: sizes.target, marginLeft: spacing.xs, alignItems: 'center' },
  titleControl: { flex: 1 },
  title: {
    flex: 1,
    marginHorizontal: spacing.xs,
    fontSize: 20,
    color: colors.onDark,
  },
});
