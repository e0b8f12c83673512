import { StyleSheet } from 'react-native';
import { colors, radius } from '../../../theme';

export const LOGO_SIZE = 56;

export const styles = StyleSheet.create({
  frame: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  standIn: { backgroundColor: colors.tint },
});
