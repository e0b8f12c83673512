import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.card, overflow: 'hidden' },
  row: { padding: spacing.md },
});
