import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  summary: { padding: spacing.lg, paddingBottom: spacing.xs },
  saving: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  inset: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
