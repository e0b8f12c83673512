import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  page: { backgroundColor: colors.surface },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
