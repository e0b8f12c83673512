import { StyleSheet } from 'react-native';
import { radius, shadows, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: shadows.floating,
  disabled: { opacity: 0.4 },
});
