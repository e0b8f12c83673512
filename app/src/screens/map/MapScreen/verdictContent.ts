import { formatDay } from '@hunting/core/dates';
import { formatDistance } from '@hunting/core/geometry';
import type { Ground } from '@hunting/core/grounds';
import {
  type LandVerdict,
  restricts,
  type ZoneVerdict,
} from '@hunting/core/land';
import type { Fix } from '@hunting/core/position';
import type { KnownLand } from '../../../hooks/land/useLand';
import { strings } from '../../../i18n';
import {
  accuracyText,
  type BannerContent,
  type BannerLine,
} from './bannerContent';

type Verdict = LandVerdict<Ground>;
type Knowledge = Pick<KnownLand, 'state' | 'checkedOn' | 'hasStaffZones'>;

const words = strings.map.banner;
const { land } = strings;
const MOST_ZONES_TOLD = 6;
/** About what one row of the banner holds on a small phone. */
const LETTERS_IN_A_ROW = 34;

function zoneSentence({ zone, side, metresToEdge }: ZoneVerdict): string {
  const kind = land.kinds[zone.kind];
  if (side === null) return land.maybeNearZone(kind, zone.name);
  return side === 'inside'
    ? land.inZone(kind, zone.name)
    : land.nearZone(kind, formatDistance(metresToEdge), zone.name);
}

function lineOf(verdict: ZoneVerdict): BannerLine {
  const text = zoneSentence(verdict);
  // Well inside a zone, its whole name matters more than the way to the boundary.
  const takesBothRows =
    verdict.side === 'inside' &&
    verdict.certain &&
    text.length > LETTERS_IN_A_ROW;
  return { text, warns: true, ...(takesBothRows && { brief: text }) };
}

/** Why there may be a zone here that the banner does not name. */
function doubtAboutZones(
  { isCovered }: Verdict,
  { state, checkedOn }: Knowledge,
): string | null {
  if (state === 'loading' || state === 'missing') return land.doubts[state];
  if (!isCovered) return land.doubts.uncovered;
  if (state === 'current') return null;
  return state === 'old' && checkedOn
    ? land.old(formatDay(checkedOn))
    : land.doubts.outdated;
}

function present(
  lines: (BannerLine | false | null | undefined)[],
): BannerLine[] {
  return lines.filter((line): line is BannerLine => Boolean(line));
}

/** The lines come in the order of their weight, since the banner has room for two. */
export function describeVerdict(
  verdict: Verdict,
  fix: Fix,
  ground: Ground,
  known: Knowledge,
): BannerContent {
  const { side, certain, neighbour } = verdict;
  const distance = formatDistance(verdict.metresToEdge);
  const accuracy = accuracyText(fix);
  const zone = verdict.zones.find((each) => restricts(each.zone));
  const zoneLine = zone && lineOf(zone);

  if (side === null || accuracy === null) {
    const coarse =
      accuracy === null
        ? { text: words.unknownAccuracy, brief: words.noAccuracy }
        : { text: words.coarse(accuracy, distance), brief: accuracy };
    return {
      tone: 'caution',
      icon: 'alert',
      title: words.lowAccuracy,
      lines: present([zoneLine, coarse]),
    };
  }

  const isInZone = zone?.side === 'inside';
  const isAtZone = zone !== undefined && !zone.certain;
  const hazard = verdict.zones.find((each) => each.zone.kind === 'hazard');
  const isAtHazard = hazard && (hazard.side === 'inside' || !hazard.certain);
  const disease = verdict.zones.find(
    (each) => each.zone.kind === 'disease' && each.side === 'inside',
  );
  const doubt = doubtAboutZones(verdict, known);
  const lines = present([
    neighbour && {
      text: (neighbour.certain ? land.inNeighbour : land.maybeInNeighbour)(
        neighbour.ground.name,
      ),
      warns: true,
    },
    (isInZone || isAtZone) && zoneLine,
    !certain && {
      text: words.unsure(distance, accuracy),
      brief: words.unsureBriefly(distance),
      warns: true,
    },
    isAtZone && { text: land.tooClose(accuracy) },
    doubt !== null && { text: doubt, warns: known.state !== 'loading' },
    isAtHazard && lineOf(hazard),
    !isInZone && !isAtZone && zoneLine,
    hazard && !isAtHazard && lineOf(hazard),
    ground.archived && {
      text: words.archived,
      brief: words.archivedBriefly,
      warns: true,
    },
    certain && {
      text: words.toBoundary(
        distance,
        strings.map.directions[verdict.edgeDirection],
      ),
    },
    disease && { text: zoneSentence(disease) },
    doubt === null && !known.hasStaffZones && { text: land.nonePublished },
  ]);

  if (side === 'outside')
    return {
      tone: 'outside',
      icon: 'close-octagon',
      title: words.outside,
      lines,
    };
  const inside = { title: words.inside(ground.name), hasName: true, lines };
  if (isInZone) return { ...inside, tone: 'zone', icon: 'hand-back-left' };
  if (
    !certain ||
    isAtZone ||
    isAtHazard ||
    ground.archived ||
    (doubt !== null && known.state !== 'loading')
  )
    return { ...inside, tone: 'caution', icon: 'alert' };
  return doubt === null
    ? { ...inside, tone: 'inside', icon: 'check-circle' }
    : { ...inside, tone: 'plain', icon: 'timer-sand' };
}

/** The banner's lines in full, and the other zones that the fix is in or near. */
export function factsOf(
  { lines }: BannerContent,
  { zones }: Verdict,
): string[] {
  const others = zones.slice(0, MOST_ZONES_TOLD).map(zoneSentence);
  return [...new Set([...lines.map(({ text }) => text), ...others])];
}
