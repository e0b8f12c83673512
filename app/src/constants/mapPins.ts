import type { Box, Point } from '@hunting/core/geometry';
import type { IncidentCategory } from '@hunting/core/incidents';
import type { MarkerType } from '@hunting/core/markers';

/** A symbol that stands on its point, as a pin does. */
export type PlaceSymbol =
  `marker_${MarkerType}` | `incident_${IncidentCategory}`;
/** A symbol that is centred on its point. */
export type RoundSymbol = 'cluster' | 'corner' | 'dot' | 'stale_dot' | 'halo';
export type PinSymbolName = PlaceSymbol | RoundSymbol;
export type PinBadge = 'unsent' | 'overdue';

export interface PinLook {
  symbol: PinSymbolName;
  badge?: PinBadge;
  /** How many a cluster holds. */
  count?: number;
  /** For a crowded map: centred on its point, with no tail. */
  small?: boolean;
}

export interface MapPin extends Point, PinLook {
  id: string;
  /** What a screen reader says. */
  label: string;
  /** Marks its cluster, whichever badge it has itself. */
  overdue?: boolean;
  draggable?: boolean;
  selected?: boolean;
}

export interface MapRegion {
  box: Box;
  /** Web Mercator zoom for 256-point tiles; not a whole number. */
  zoom: number;
}

export function markerSymbol(type: MarkerType): PlaceSymbol {
  return `marker_${type}`;
}

export function incidentSymbol(category: IncidentCategory): PlaceSymbol {
  return `incident_${category}`;
}
