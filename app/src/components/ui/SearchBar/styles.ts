import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing, typography } from '../../../theme';

export const styles = StyleSheet.create({
  bar: {
    minHeight: 50,
    paddingLeft: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: spacing.sm,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
