import { StyleSheet } from 'react-native';
import { radius, shadows, sizes, spacing } from '../../../theme';

// A title and two lines, with their padding, are as tall as `insetsUnder` allows.
export const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 66,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
  title: { fontSize: 21, lineHeight: 26, fontWeight: '700' },
  narrowTitle: { fontSize: 19, lineHeight: 24 },
  remedyTitle: { fontSize: 17, lineHeight: 22 },
  line: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  warning: { fontWeight: '700' },
  button: {
    justifyContent: 'center',
    minHeight: sizes.target,
    marginRight: spacing.sm,
    paddingHorizontal: 10,
    borderWidth: 2,
    borderRadius: radius.card,
  },
});
