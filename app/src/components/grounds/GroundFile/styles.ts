import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  outline: { borderRadius: radius.card, backgroundColor: colors.background },
});
