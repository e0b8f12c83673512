import type { PinBadge, PlaceSymbol } from '../../../constants/mapPins';
import { pinColors } from '../../../theme/mapColors';

export interface PlaceArtwork {
  colour: string;
  /** The outline, around (24, 23). Each marker type has its own, so colour is never the only sign. */
  body: string;
  /** The glyph on a grid of 24: filled shapes, then strokes. */
  solid?: string;
  lines?: string;
}

export function circle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;
}

const INCIDENT = {
  colour: pinColors.incident,
  body: 'M24 5 42 23 24 41 6 23z',
};

export const placeArtwork: Record<PlaceSymbol, PlaceArtwork> = {
  marker_feeder: {
    colour: pinColors.feeder,
    body: 'M15.5 8h17L41 23l-8.5 15h-17L7 23z',
    solid: `M6.5 2h11v8L12 14.5 6.5 10z${circle(12, 17.5, 1.2)}${circle(9.6, 21, 1.2)}${circle(14.4, 21, 1.2)}`,
    lines: 'M7.3 9 3.8 21.500M16.7 9l3.5 12.5',
  },
  marker_water_point: {
    colour: pinColors.waterPoint,
    body: circle(24, 23, 15.5),
    solid:
      'M12 1.500c3.5 4.6 7.2 8.6 7.2 12.800a7.2 7.2 0 0 1-14.4 0C4.8 10.1 8.5 6.1 12 1.500zM7.2 14.300a4.8 4.8 0 0 0 4.8 4.800v-1.700a3.1 3.1 0 0 1-3.1-3.100z',
  },
  marker_blind: {
    colour: pinColors.blind,
    body: 'M24 5l15 11v22H9V16z',
    solid: 'M12 .5 21 7h-3v7H6V7H3zM8.5 7.800v2.700h7V7.800z',
    lines: 'M8.2 14 6 23M15.8 14 18 23M7.2 18.800h9.6',
  },
  marker_trail_camera: {
    colour: pinColors.trailCamera,
    body: 'M9 10h30v26H9z',
    solid: `M2 6.500h5l1.5-3h7l1.5 3h5V20H2z${circle(12, 12.8, 4.8)}${circle(12, 12.8, 2.6)}`,
  },
  marker_track: {
    colour: pinColors.track,
    body: 'M9.5 8h29v15c0 8-7 13-14.5 17C16.5 36 9.5 31 9.5 23z',
    solid: `M10 1c1.4 3.5.6 8 .9 12.5.2 4.6-6.4 4.7-6.4-.500C4.5 8 7 3.5 10 1zM14 1c-1.4 3.5-.6 8-.9 12.5-.2 4.6 6.4 4.7 6.4-.500C19.5 8 17 3.5 14 1z${circle(8, 20.3, 1.7)}${circle(16, 20.3, 1.7)}`,
  },
  marker_other: {
    colour: pinColors.other,
    body: 'M24 47C19 39 10.5 31 10.5 21.500a13.5 13.5 0 0 1 27 0C37.5 31 29 39 24 47z',
    solid: 'M8 3h12l-3 4.5 3 4.500H8z',
    lines: 'M8 3.500V20',
  },
  incident_poaching_suspicion: {
    ...INCIDENT,
    solid: circle(12, 12, 1.7),
    lines: `${circle(12, 12, 7)}M12 1.500v6M12 16.500v6M1.5 12h6M16.5 12h6`,
  },
  incident_damaged_infrastructure: {
    ...INCIDENT,
    solid: 'M4.5 7 6.3 4.5 8 7v12H4.500zM16 7l1.7-2.500L19.5 7v12H16z',
    lines: 'M2.5 10h19M2.5 15h6l2.5 3M21.5 15h-6l-2-1.5',
  },
  incident_injured_or_dead_animal: {
    ...INCIDENT,
    solid:
      'M9 10.500h6l5.5-.5-1.8 2.8-3.2.700L13.6 21 12 22l-1.6-1-1.9-7.5-3.2-.700L3.5 10z',
    lines:
      'M10.3 10.5 6.5 6.500v-2M8.7 8.5 10 3.500M13.7 10.500l3.8-4v-2M15.3 8.5 14 3.5',
  },
  incident_fire_risk: {
    ...INCIDENT,
    solid:
      'M12.5 1c.3 5 6.5 7 6.5 13a7 7 0 0 1-14 0c0-2.5 1.2-4.5 2.7-6 .3 1.5.8 2.3 1.6 2.800C9 7 10 3.5 12.5 1zM12 12.500c-1.4 1.5-2.6 2.7-2.6 4.100a2.6 2.6 0 0 0 5.2 0c0-1.4-1.2-2.6-2.6-4.100z',
  },
  incident_other: {
    ...INCIDENT,
    solid: `M9.7 3h4.600l-.8 12h-3z${circle(12, 19.2, 2.2)}`,
  },
};

/** At the top right of a pin. The two differ in outline as well as in colour. */
export const badgeArtwork: Record<PinBadge, { body: string; lines: string }> = {
  unsent: {
    body: circle(38, 10, 8),
    lines: 'M38 14.500V6M34.5 9.3 38 5.800l3.5 3.5',
  },
  overdue: {
    body: 'M33 2.500h10a2.5 2.5 0 0 1 2.5 2.500v10a2.5 2.5 0 0 1-2.5 2.500H33a2.5 2.5 0 0 1-2.5-2.500V5A2.5 2.5 0 0 1 33 2.500z',
    lines: 'M37 5.500v5.200h4.5',
  },
};
