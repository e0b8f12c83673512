import { formatDistance } from '@hunting/core/geometry';
import type { Fix, Verdict } from '@hunting/core/position';
import type { IconName } from '../../../constants/icons';
import type { ChosenGround } from '../../../hooks/grounds/useChosenGround';
import type { LocationState } from '../../../hooks/position/useLocation';
import { strings } from '../../../i18n';

export type BannerTone = 'inside' | 'outside' | 'caution' | 'plain';

export interface BannerContent {
  tone: BannerTone;
  icon: IconName;
  title: string;
  detail: string;
  /** The detail casts doubt on the title. */
  isDoubtful?: boolean;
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
  const content = { ...withoutFix[state], ...strings.map.location[state] };
  if (state !== 'stale') return content;
  const seconds = Math.round(fixAgeMs / 1000);
  const age =
    seconds < 120
      ? words.seconds(seconds)
      : words.minutes(Math.floor(seconds / 60));
  return { ...content, detail: words.lastFix(age) };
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
      detail: words.missingGroundDetail,
    };
  }
  return loading
    ? {
        tone: 'plain',
        icon: 'vector-polygon',
        title: words.loadingGround,
        detail: words.loadingGroundDetail,
      }
    : {
        tone: 'plain',
        icon: 'vector-polygon',
        title: words.noGround,
        detail: words.noGroundDetail,
      };
}

export function describeVerdict(
  verdict: Verdict,
  fix: Fix,
  groundName: string,
): BannerContent {
  const distance = formatDistance(verdict.metresToEdge);
  const accuracy = accuracyText(fix);
  if (verdict.side === null || accuracy === null) {
    const detail =
      accuracy === null
        ? words.unknownAccuracy
        : words.coarse(accuracy, distance);
    return { tone: 'caution', icon: 'alert', title: words.lowAccuracy, detail };
  }
  return {
    tone: verdict.side,
    ...(verdict.side === 'inside'
      ? { icon: 'check-circle', title: words.inside(groundName) }
      : { icon: 'close-octagon', title: words.outside }),
    detail: verdict.certain
      ? words.toBoundary(
          distance,
          strings.map.directions[verdict.edgeDirection],
        )
      : words.unsure(distance, accuracy),
    isDoubtful: !verdict.certain,
  };
}
