import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  bar: {
    minHeight: sizes.target + spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  text: { color: colors.onDark, flexShrink: 1 },
  stage: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  photo: { flex: 1, gap: spacing.sm, backgroundColor: colors.black },
});
