import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  map: { flex: 1 },
  sheetHint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
