import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  ticked: { borderColor: colors.primary, backgroundColor: colors.tint },
  action: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  disabled: { opacity: 0.4 },
});
