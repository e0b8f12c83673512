import { StyleSheet } from 'react-native';
import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  way: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
  choice: { flex: 1 },
});
