import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  block: { borderRadius: 6, backgroundColor: colors.skeleton },
  card: { gap: spacing.md },
});
