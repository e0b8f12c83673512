import { StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.welcome },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    gap: spacing.xl,
  },
  centred: { alignItems: 'center' },
  white: { color: colors.onDark },
  pale: { color: colors.onDarkMuted },
  email: {
    minHeight: 60,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 1.5,
    borderColor: colors.onDarkMuted,
    backgroundColor: colors.indigo,
    color: colors.onDark,
    fontSize: 18,
  },
  pill: {
    minHeight: 60,
    padding: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  outlined: { backgroundColor: colors.pressedOnDark },
  link: {
    minHeight: sizes.target,
    justifyContent: 'center',
    borderRadius: radius.sheet,
  },
  digits: { flexDirection: 'row', gap: 6 },
  digit: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  nextDigit: { borderColor: colors.action, backgroundColor: colors.tint },
  wrongDigit: { borderColor: colors.danger },
  // Not fully clear: iOS gives no touches to a view that is.
  codeInput: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: colors.transparent,
  },
  demoIntro: { padding: spacing.lg, paddingBottom: spacing.sm },
});
