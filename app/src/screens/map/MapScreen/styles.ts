import { StyleSheet } from 'react-native';
import { colors, radius, shadows, sizes, spacing } from '../../../theme';
import { bannerColors } from '../../../theme/mapColors';

/** Text over the map starts large and grows only this far, or no map would be left. */
export const LARGEST_TEXT = 1.3;
const DIAL_SIZE = 60;
const EDGE = spacing.md;
/** What the ground button, the dial and the column of controls cover. */
export const COVERED = { bottom: DIAL_SIZE + EDGE, right: sizes.target + EDGE };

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
  overlay: {
    ...overMap,
    paddingTop: spacing.sm,
    paddingBottom: EDGE,
    gap: spacing.sm,
  },
  top: {
    gap: spacing.sm,
    pointerEvents: 'box-none',
    width: '100%',
    maxWidth: sizes.readableWidth,
    alignSelf: 'center',
  },
  chips: { marginLeft: spacing.sm, pointerEvents: 'box-none' },
  bottom: {
    height: DIAL_SIZE,
    justifyContent: 'center',
    paddingLeft: EDGE,
    paddingRight: DIAL_SIZE + 2 * EDGE,
    pointerEvents: 'box-none',
  },

  banner: {
    ...shadows.floating,
    marginHorizontal: spacing.sm,
    borderRadius: 14,
    overflow: 'hidden',
  },
  bannerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  bannerTitle: { fontSize: 21, lineHeight: 26, fontWeight: '700' },
  narrowTitle: { fontSize: 19, lineHeight: 24 },
  bannerDetail: { fontSize: 16, lineHeight: 21, fontWeight: '500' },
  doubt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingHorizontal: 19,
    backgroundColor: bannerColors.caution.fill,
  },
  doubtText: { color: bannerColors.caution.ink, lineHeight: 20 },
  remedy: { marginHorizontal: spacing.md, marginBottom: spacing.md },

  prompt: {
    ...shadows.floating,
    marginHorizontal: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  promptText: { paddingHorizontal: spacing.md, paddingTop: 10 },
  answer: {
    ...centred,
    flexShrink: 1,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
  answerText: { color: colors.primary },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
  },

  controls: {
    flex: 1,
    minHeight: 0,
    flexDirection: 'column-reverse',
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: spacing.sm,
    marginRight: EDGE + (DIAL_SIZE - sizes.target) / 2,
    pointerEvents: 'box-none',
  },
  follow: {
    ...floatingPill,
    ...centred,
    width: sizes.target,
    height: sizes.target,
  },
  following: { backgroundColor: colors.primary },

  ground: {
    ...floatingPill,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  groundWanted: { backgroundColor: colors.primary },
  shrink: { flexShrink: 1 },

  dial: {
    ...overMap,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: EDGE,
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
    paddingRight: 6,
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
