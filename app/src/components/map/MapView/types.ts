import type { Basemap, Tile } from '@hunting/core/basemap';
import type { Boundary, Box, Point, Position } from '@hunting/core/geometry';
import type { DrawnShape, PlacedName } from '@hunting/core/land';
import type { Ref } from 'react';
import type { MapPin } from '../../../constants/mapPins';
import type { PlatformBasemap } from '../../../constants/mapPreferences';
import type { AreaTone } from '../../../theme/mapColors';

export interface MapArea {
  id: string;
  boundary: Boundary;
  tone?: AreaTone;
}

export interface MapLine {
  id: string;
  positions: Position[];
  dashed?: boolean;
}

/** Neighbours and zones. A batch never changes while it keeps its key. */
export interface LandDrawing {
  batches: { key: number; shapes: DrawnShape[] }[];
  names: PlacedName[];
}

export interface Size {
  width: number;
  height: number;
}

export interface AccuracyCircle extends Point {
  metres: number;
}

/** The federation's map. A phone's overlay reads the `folder` by itself; a browser calls `read`. */
export interface TileLayer {
  /** Changes when the tiles do. */
  key: string;
  basemap: Basemap;
  /** Closer than this, the last level is enlarged. */
  maxZoom: number;
  folder: string;
  read: (tile: Tile) => Promise<Uint8Array | null>;
}

export interface CanvasHandle {
  show: (box: Box, animated: boolean) => void;
}

/** What the phone's map and the browser's both draw and report. Handlers never change identity. */
export interface CanvasProps {
  ref: Ref<CanvasHandle>;
  label: string;
  initialBox: Box;
  land: LandDrawing;
  areas: MapArea[];
  lines: MapLine[];
  pins: MapPin[];
  accuracy: AccuracyCircle | null;
  interactive: boolean;
  platformMap: PlatformBasemap | undefined;
  /** Replaces the platform's map. */
  tiles: TileLayer | null;
  /** Called once the map can be moved, and again whenever its size changes. */
  onReady: (size: Size) => void;
  onMoved: (box: Box) => void;
  onUserPan: () => void;
  onPress: (point: Point) => void;
  onLongPress: (point: Point) => void;
  onPinPress: (pin: MapPin) => void;
  onPinDragEnd: (pin: MapPin, point: Point) => void;
}
