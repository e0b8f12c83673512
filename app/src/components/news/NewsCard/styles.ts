import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const IMAGE_SHAPE = { width: '100%', aspectRatio: 2 } as const;

export const styles = StyleSheet.create({
  texts: { padding: spacing.lg },
  title: { flex: 1 },
  dot: {
    width: 12,
    height: 12,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.pink,
  },
});
