import { formatDistance } from '@hunting/core/geometry';
import type { Fix } from '@hunting/core/position';
import type { IconName } from '../../../constants/icons';
import type { ChosenGround } from '../../../hooks/grounds/useChosenGround';
import type { LocationState } from '../../../hooks/position/useLocation';
import { strings } from '../../../i18n';
import type { bannerColors } from '../../../theme/mapColors';

export interface BannerLine {
  text: string;
  /** For a text that needs both rows: what it says when it has only one. */
  brief?: string;
  warns?: boolean;
}

export interface BannerContent {
  tone: keyof typeof bannerColors;
  icon: IconName;
  title: string;
  /** The title ends in a name, which may be cut short. */
  hasName?: boolean;
  lines: BannerLine[];
}

const words = strings.map.banner;

const withoutFix: Record<
  Exclude<LocationState, 'live'>,
  Pick<BannerContent, 'tone' | 'icon'>
> = {
  checking: { tone: 'plain', icon: 'satellite-uplink' },
  waiting: { tone: 'plain', icon: 'satellite-uplink' },
  stale: { tone: 'caution', icon: 'clock-alert-outline' },
  not_asked: { tone: 'plain', icon: 'map-marker-question-outline' },
  denied: { tone: 'caution', icon: 'map-marker-off-outline' },
  off: { tone: 'caution', icon: 'crosshairs-off' },
  approximate: { tone: 'caution', icon: 'map-marker-radius-outline' },
};

export function accuracyText({ accuracy }: Fix): string | null {
  return accuracy === null
    ? null
    : strings.map.accuracy(formatDistance(accuracy));
}

/** With no fresh, precise fix there is never a verdict. */
export function describeMissingFix(
  state: Exclude<LocationState, 'live'>,
  fixAgeMs: number,
): BannerContent {
  const { title, detail } = strings.map.location[state];
  const content = { ...withoutFix[state], title, lines: [{ text: detail }] };
  if (state !== 'stale') return content;
  const seconds = Math.round(fixAgeMs / 1000);
  const age =
    seconds < 120
      ? words.seconds(seconds)
      : words.minutes(Math.floor(seconds / 60));
  return { ...content, lines: [{ text: words.lastFix(age) }] };
}

export function describeMissingGround({
  loading,
  isMissing,
}: ChosenGround): BannerContent {
  if (isMissing) {
    return {
      tone: 'caution',
      icon: 'alert',
      title: words.missingGround,
      lines: [{ text: words.missingGroundDetail }],
    };
  }
  return loading
    ? {
        tone: 'plain',
        icon: 'vector-polygon',
        title: words.loadingGround,
        lines: [{ text: words.loadingGroundDetail }],
      }
    : {
        tone: 'plain',
        icon: 'vector-polygon',
        title: words.noGround,
        lines: [{ text: words.noGroundDetail }],
      };
}

/** What goes in the two rows under the title. */
export function fittingLines([first, second]: BannerLine[]): BannerLine[] {
  if (!first) return [];
  if (!second || (first.brief && !second.warns)) return [first];
  return [first, second].map((line) => ({
    ...line,
    text: line.brief ?? line.text,
  }));
}
