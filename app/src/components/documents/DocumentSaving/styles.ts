import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  actions: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: spacing.sm },
});
