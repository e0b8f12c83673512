import type { ZoneKind } from '@hunting/core/zones';
import { colors } from './colors';

/** Dark enough to carry a white symbol, and apart from the greens and browns of a basemap. */
export const pinColors = {
  feeder: '#8A4B00',
  waterPoint: '#0B6BB0',
  blind: '#0B6B20',
  trailCamera: '#492ED1',
  track: '#4A3428',
  other: '#454558',
  incident: '#C80057',
  cluster: colors.indigo,
  unsent: '#FFC23D',
  overdue: colors.danger,
  edge: 'rgba(20, 14, 60, 0.45)',
} as const;

export const mapColors = {
  /** Shown where there are no tiles. */
  blank: '#E9EBE3',
  casing: colors.surface,
  dot: '#1467F2',
  staleDot: colors.outline,
  accuracyFill: 'rgba(20, 103, 242, 0.14)',
  accuracyEdge: 'rgba(20, 103, 242, 0.55)',
  halo: 'rgba(73, 46, 209, 0.28)',
  plate: 'rgba(255, 255, 255, 0.92)',
  line: colors.action,
} as const;

export const areaStyles = {
  ground: {
    stroke: colors.action,
    width: 3.5,
    fill: 'rgba(73, 46, 209, 0.05)',
  },
  selected: { stroke: colors.pink, width: 3.5, fill: 'rgba(226, 0, 98, 0.14)' },
  muted: { stroke: colors.muted, width: 2, fill: 'rgba(92, 92, 107, 0.08)' },
} as const;
export type AreaTone = keyof typeof areaStyles;

export interface ShapeStyle {
  stroke: string;
  width: number;
  fill: string;
  /** In points: a dash, a gap, and so on. */
  dashes?: number[];
}

/** Each differs from the others in its outline as well as its colour. */
export const zoneStyles: Record<ZoneKind | 'neighbour', ShapeStyle> = {
  neighbour: { stroke: '#454558', width: 1.2, fill: colors.transparent },
  no_hunting: { stroke: '#C4001D', width: 2.5, fill: 'rgba(196, 0, 29, 0.24)' },
  safety: {
    stroke: '#B84A00',
    width: 2,
    fill: 'rgba(255, 122, 0, 0.26)',
    dashes: [8, 4],
  },
  disease: {
    stroke: '#8E1A9E',
    width: 3,
    fill: 'rgba(142, 26, 158, 0.12)',
    dashes: [3, 4],
  },
  hazard: {
    stroke: '#1F1F1F',
    width: 2.5,
    fill: 'rgba(255, 214, 0, 0.38)',
    dashes: [10, 3, 2, 3],
  },
  season: {
    stroke: '#00696E',
    width: 2,
    fill: 'rgba(0, 105, 110, 0.05)',
    dashes: [20, 9],
  },
};

/** Solid fills with a contrast of at least 6, to be read at arm's length in sunlight. */
export const bannerColors = {
  inside: { fill: colors.success, ink: colors.onDark },
  outside: { fill: '#B3001B', ink: colors.onDark },
  zone: { fill: '#9C3600', ink: colors.onDark },
  caution: { fill: pinColors.unsent, ink: colors.black },
  plain: { fill: colors.surface, ink: colors.indigo },
} as const;
