export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { card: 10, sheet: 20, pill: 999 } as const;

export const sizes = {
  /** The least width and height of anything that can be pressed. */
  target: 48,
  icon: 24,
  tabIcon: 26,
  readableWidth: 720,
  wideWidth: 1200,
} as const;

/** Centred, and no wider than is easy to read. */
export const readableColumn = {
  width: '100%',
  maxWidth: sizes.readableWidth,
  alignSelf: 'center',
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(20, 14, 80, 0.08)' },
  floating: { boxShadow: '0 4px 14px rgba(20, 14, 80, 0.28)' },
} as const;
