import { StyleSheet } from 'react-native';
import { colors, radius, readableColumn } from '../../theme';

export const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  spacer: { backgroundColor: colors.surface },
  tabs: { ...readableColumn, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  iconPill: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedPill: { backgroundColor: colors.tint },
  lock: {
    position: 'absolute',
    top: -1,
    right: 3,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.indigo,
  },
  label: { lineHeight: 17 },
});
