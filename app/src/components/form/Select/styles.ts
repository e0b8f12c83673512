import { StatusBar, StyleSheet } from 'react-native';
import { radius, shadows } from '../../../theme';

export const styles = StyleSheet.create({
  hidden: { display: 'none' },
  list: {
    ...shadows.floating,
    borderRadius: radius.card,
    overflow: 'hidden',
    // The library adds the status bar's height, which edge-to-edge Android has already counted.
    top: -(StatusBar.currentHeight ?? 0),
  },
});
