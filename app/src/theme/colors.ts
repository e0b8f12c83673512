export const colors = {
  indigo: '#1D1283',
  welcome: '#2819B3',
  primary: '#0034A5',
  action: '#492ED1',
  onDark: '#FFFFFF',
  onDarkMuted: '#D5D1F7',

  background: '#F5F5FA',
  surface: '#FFFFFF',
  tint: '#ECEAFB',
  border: '#DDDDDD',
  outline: '#767684',
  skeleton: '#E4E4EC',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  pressed: 'rgba(29, 18, 131, 0.12)',
  pressedOnDark: 'rgba(255, 255, 255, 0.2)',
  transparent: 'transparent',
  chip: 'rgba(255, 255, 255, 0.85)',
  chipEdge: '#C4C1DE',
  hillFar: '#D9D5F6',
  hillNear: '#A9A1E6',

  black: '#000000',
  text: '#333333',
  muted: '#5C5C6B',

  // Accents are for shapes. Text takes the darker colours below.
  pink: '#E20062',
  green: '#16A334',
  amber: '#E49504',
  sky: '#3498DB',

  danger: '#B8004F',
  success: '#0B6B20',
  warning: '#7A4B00',
  info: '#14608F',
} as const;

/** What a state means. `text` reads on `soft` and on white, and white reads on it. */
export const tones = {
  neutral: { text: colors.muted, soft: '#ECECF1' },
  brand: { text: colors.indigo, soft: colors.tint },
  info: { text: colors.info, soft: '#E2F1FB' },
  success: { text: colors.success, soft: '#E2F5E6' },
  warning: { text: colors.warning, soft: '#FDF1D8' },
  danger: { text: colors.danger, soft: '#FDE6F0' },
} as const;
export type Tone = keyof typeof tones;
