import { StyleSheet } from 'react-native';
import type { Insets } from '../../../components/map/MapView/viewport';
import { colors, radius, shadows, sizes, spacing } from '../../../theme';
import { pinColors } from '../../../theme/mapColors';

/** Text over the map starts large and grows only this far, or no map would be left. */
export const LARGEST_TEXT = 1.3;
const DIAL_SIZE = 56;
const EDGE = spacing.sm;
/** Left free under the controls, for the scale, the attribution and the platform's own mark. */
const FOOT = 28;
const TALLEST_VERDICT = 84;
/** With the margin of a fit, this clears a prompt. */
const PROMPT_ROOM = 16;

/** What the controls cover. It is the same for every verdict, so that the view does not jump. */
export function insetsUnder(bannerHeight: number): Insets {
  return {
    top: Math.max(bannerHeight, TALLEST_VERDICT) + PROMPT_ROOM,
    right: sizes.target + EDGE,
    bottom: DIAL_SIZE + FOOT,
    left: 0,
  };
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const floatingPill = {
  ...shadows.floating,
  borderRadius: radius.pill,
  backgroundColor: colors.surface,
} as const;
const overMap = {
  position: 'absolute',
  inset: 0,
  pointerEvents: 'box-none',
} as const;

export const styles = StyleSheet.create({
  grow: { flex: 1 },
  overlay: overMap,
  top: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },

  prompt: {
    flexDirection: 'row',
    alignSelf: 'center',
    maxWidth: '96%',
  },
  // Slimmer than the buttons over it, which are a glove's size.
  promptPill: {
    ...floatingPill,
    position: 'absolute',
    insetBlock: spacing.sm,
    insetInline: 0,
  },
  promptAction: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.pill,
  },
  promptText: { color: colors.primary },

  controls: {
    position: 'absolute',
    insetInline: EDGE,
    bottom: FOOT,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  aboveRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingRight: (DIAL_SIZE - sizes.target) / 2,
    pointerEvents: 'box-none',
  },
  besideZoom: { flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: DIAL_SIZE,
    paddingRight: DIAL_SIZE + spacing.sm,
    pointerEvents: 'box-none',
  },
  rowEnd: { flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  badge: {
    ...centred,
    position: 'absolute',
    top: -2,
    right: -2,
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: pinColors.incident,
    pointerEvents: 'none',
  },
  calmBadge: { backgroundColor: colors.primary },
  badgeText: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    color: colors.onDark,
  },
  follow: {
    ...floatingPill,
    ...centred,
    width: sizes.target,
    height: sizes.target,
  },
  following: { backgroundColor: colors.primary },

  ground: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: sizes.target,
    paddingLeft: spacing.xs,
    borderRadius: radius.card,
  },
  groundName: { flexShrink: 1, color: colors.onDark },
  shrink: { flexShrink: 1 },

  dial: {
    ...overMap,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: EDGE,
    paddingBottom: FOOT,
  },
  dialBackdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  dialButton: {
    ...floatingPill,
    ...centred,
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    backgroundColor: colors.action,
  },
  dialAction: {
    ...floatingPill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: DIAL_SIZE,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
  },
  dialIcon: {
    ...centred,
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.pill,
  },

  coordinates: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  digits: { fontVariant: ['tabular-nums'] },
  choices: { marginHorizontal: -spacing.lg },
});
