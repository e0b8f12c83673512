import { Platform, StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';
import { mapColors } from '../../../theme/mapColors';
import { PIN_HEIGHT, PIN_WIDTH } from '../PinSymbol/drawing';

export const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: mapColors.blank },
  canvas: { position: 'absolute', inset: 0, zIndex: 0 },
  pin: { width: PIN_WIDTH, height: PIN_HEIGHT },
  legend: {
    position: 'absolute',
    alignItems: 'flex-start',
    gap: 2,
    margin: spacing.sm,
    // Google's and Apple's marks lie in this corner, and may not be covered.
    marginBottom: Platform.OS === 'web' ? spacing.sm : 32,
    pointerEvents: 'none',
  },
  plate: {
    backgroundColor: mapColors.plate,
    borderRadius: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  scaleBar: {
    height: 7,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.black,
  },
  scaleText: {
    fontSize: 13,
    lineHeight: 18,
    fontWeight: '700',
    color: colors.black,
  },
  attribution: { fontSize: 11, lineHeight: 15, color: colors.text },
});
