import { type Boundary, indexBoundary } from '../geometry';
import {
  type Fix,
  judgeFix,
  judgeSide,
  settledSide,
  type Side,
  type SideVerdict,
  type Verdict,
} from '../position';
import type { ZoneKind } from '../zones';
import type { Bounded, LandIndex, LandZone } from './landIndex';

/** A zone is near from this far. It is well above the worst accuracy that still gets a verdict. */
export const NEAR_ZONE_METRES = 200;

/** Where shooting is an offence. */
export const restrictingKinds = ['no_hunting', 'safety'] as const;
const JUDGED_KINDS: ZoneKind[] = [...restrictingKinds, 'disease', 'hazard'];

export function restricts({ kind }: { kind: ZoneKind }): boolean {
  return (restrictingKinds as readonly ZoneKind[]).includes(kind);
}

/** Staff's zones are known this far around this boundary. */
interface Cover {
  boundary: Boundary;
  metres: number;
}

/** What the phone knows around a ground. */
export interface Land<Ground extends Bounded = Bounded> {
  index: LandIndex<Ground>;
  /** Null with no copy of staff's zones. */
  cover: Cover | null;
}

export interface ZoneVerdict extends SideVerdict {
  zone: LandZone;
}

export interface LandVerdict<Ground extends Bounded = Bounded> extends Verdict {
  /** The other ground that holds a fix outside the chosen one. */
  neighbour: { ground: Ground; certain: boolean } | null;
  /** Those that the fix is in or near, the innermost first. Season zones are not among them. */
  zones: ZoneVerdict[];
  /** False where there may be zones of which the phone has not heard. */
  isCovered: boolean;
}

/** Whether every zone that could be near the fix is known. */
function covers({ boundary, metres }: Cover, fix: Fix): boolean {
  const { contains, locate } = indexBoundary(boundary);
  return contains(fix) || locate(fix).metresToEdge + NEAR_ZONE_METRES <= metres;
}

/** The whole verdict for a fix. `day` is the federation's. */
export function judgeLand<Ground extends Bounded>(
  fix: Fix,
  boundary: Boundary,
  land: Land<Ground> | null,
  day: string,
): LandVerdict<Ground> {
  const verdict = judgeFix(fix, indexBoundary(boundary));
  if (!land)
    return { ...verdict, neighbour: null, zones: [], isCovered: false };

  const { index, cover } = land;
  const ground = verdict.side === 'outside' && index.groundAt(fix);
  const isCovered = cover !== null && covers(cover, fix);
  return {
    ...verdict,
    neighbour: ground
      ? {
          ground,
          certain: judgeFix(fix, indexBoundary(ground.boundary)).certain,
        }
      : null,
    zones: index
      .zonesAt(fix, { day, kinds: JUDGED_KINDS, metres: NEAR_ZONE_METRES })
      // Far out, what looks like the way to a zone's edge may be the way to where it was cut.
      .filter(({ zone, metres }) => isCovered || !zone.cut_to || metres <= 0)
      .map(({ zone, metres }) => ({
        zone,
        ...judgeSide(fix, metres <= 0, Math.abs(metres)),
      })),
    isCovered,
  };
}

/** The sides that the hunter is known to be on: of the boundary, and of all zones of a kind as one. */
export type Sides = Partial<
  Record<'ground' | (typeof restrictingKinds)[number], Side | null>
>;

/** An alert is due for crossing the boundary and for entering a zone, but not from house to house. */
export function settleSides(
  before: Sides,
  verdict: LandVerdict,
): { sides: Sides; alerts: boolean } {
  const ground = settledSide(before.ground ?? null, verdict);
  const sides: Sides = { ...before, ground };
  let alerts = Boolean(before.ground) && ground !== before.ground;
  if (verdict.side === null) return { sides, alerts };
  for (const kind of restrictingKinds) {
    const innermost = verdict.zones.find(({ zone }) => zone.kind === kind);
    sides[kind] = innermost
      ? settledSide(before[kind] ?? null, innermost)
      : 'outside';
    alerts ||= before[kind] === 'outside' && sides[kind] === 'inside';
  }
  return { sides, alerts };
}
