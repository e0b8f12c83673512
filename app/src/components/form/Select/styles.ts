import { StyleSheet } from 'react-native';
import { radius, shadows } from '../../../theme';

export const styles = StyleSheet.create({
  hidden: { display: 'none' },
  list: { ...shadows.floating, borderRadius: radius.card, overflow: 'hidden' },
});
