import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  summary: { padding: spacing.lg },
  action: { margin: spacing.lg, marginTop: 0 },
});
