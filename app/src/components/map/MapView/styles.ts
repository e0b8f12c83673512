import { NAME_SIZE } from '@hunting/core/land';
import { Platform, StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme';
import { mapColors, zoneStyles } from '../../../theme/mapColors';

export const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: mapColors.blank },
  canvas: { position: 'absolute', inset: 0, zIndex: 0 },
  foot: {
    position: 'absolute',
    bottom: 0,
    // Google's and Apple's marks lie in the corners, and may not be covered.
    left: Platform.OS === 'web' ? spacing.sm : 76,
    right: Platform.OS === 'ios' ? 48 : 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  plate: {
    backgroundColor: mapColors.plate,
    borderRadius: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  namePlate: {
    maxWidth: NAME_SIZE.width,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: mapColors.plate,
  },
  name: {
    fontSize: 12,
    lineHeight: 15,
    fontWeight: '600',
    textAlign: 'center',
    color: zoneStyles.neighbour.stroke,
  },
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginBottom: 3,
  },
  scaleBar: {
    height: 7,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: colors.black,
  },
  scaleText: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    color: colors.black,
  },
  notes: { flexShrink: 1 },
  note: {
    textAlign: 'right',
    fontSize: 11,
    lineHeight: 13,
    color: colors.text,
  },
  gap: { fontWeight: '700' },
});
