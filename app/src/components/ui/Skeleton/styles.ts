import { StyleSheet } from 'react-native';
import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  block: { borderRadius: 6, backgroundColor: colors.skeleton },
});
