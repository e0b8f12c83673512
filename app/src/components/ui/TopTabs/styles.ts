import { StyleSheet } from 'react-native';
import { colors, readableColumn, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  band: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  strip: { ...readableColumn, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 50,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.action },
});
