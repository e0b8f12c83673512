import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  fileName: { flex: 1 },
  fileRow: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  pickers: { padding: spacing.lg, paddingTop: spacing.xs },
});
