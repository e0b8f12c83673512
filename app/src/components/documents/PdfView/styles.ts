import { StyleSheet } from 'react-native';
import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.skeleton },
});
