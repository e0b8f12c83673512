import { StyleSheet } from 'react-native';
import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  blank: { backgroundColor: colors.skeleton },
  image: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
});
