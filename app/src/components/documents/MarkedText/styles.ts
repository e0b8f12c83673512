import { StyleSheet } from 'react-native';
import { colors, tones } from '../../../theme';

export const styles = StyleSheet.create({
  mark: {
    backgroundColor: tones.warning.soft,
    color: colors.black,
    fontWeight: '700',
  },
});
