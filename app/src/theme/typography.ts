import { Platform, type TextStyle } from 'react-native';
import { colors } from './colors';

/** The platform's own typeface. Paper asks for Roboto in a browser otherwise. */
export const fontFamily = Platform.select({
  android: 'sans-serif',
  default: 'System',
});

export const typography = {
  display: {
    fontSize: 35,
    lineHeight: 41,
    fontWeight: '700',
    color: colors.indigo,
  },
  heading: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    color: colors.indigo,
  },
  title: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    color: colors.indigo,
  },
  body: { fontSize: 16, lineHeight: 23, color: colors.text },
  strong: {
    fontSize: 16,
    lineHeight: 23,
    fontWeight: '600',
    color: colors.text,
  },
  label: {
    fontSize: 14,
    lineHeight: 20,
    fontWeight: '600',
    color: colors.text,
  },
  caption: { fontSize: 14, lineHeight: 20, color: colors.muted },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
