import { StyleSheet } from 'react-native';
import { radius } from '../../../theme';

export const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
