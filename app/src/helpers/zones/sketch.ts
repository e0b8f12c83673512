import { areaHectares, type Position } from '@hunting/core/geometry';
import { limits } from '@hunting/core/limits';
import { isArea, type ZoneGeometry } from '@hunting/core/zones';
import { strings } from '../../i18n';
import { drawnShape, type ShapeKind } from '../map/drawnShape';

// A form holds an unfinished drawing as GeoJSON with too few positions, so that one value serves
// the draft, the check for changes and the request.

/** Each corner is a pin to drag. */
const MOST_CORNERS_BY_HAND = 500;

export function shapeKindOf(geometry: ZoneGeometry): ShapeKind {
  if (isArea(geometry)) return 'area';
  return geometry.type.endsWith('Point') ? 'point' : 'line';
}

export function sketchOf(kind: ShapeKind, corners: Position[]): ZoneGeometry {
  const [first] = corners;
  if (kind === 'line') return { type: 'LineString', coordinates: corners };
  if (kind === 'area')
    return { type: 'Polygon', coordinates: [first ? [...corners, first] : []] };
  return first
    ? { type: 'Point', coordinates: first }
    : { type: 'MultiPoint', coordinates: [] };
}

function positionsOf(sketch: ZoneGeometry): Position[] | undefined {
  switch (sketch.type) {
    case 'Point':
      return [sketch.coordinates];
    case 'MultiPoint':
      return sketch.coordinates.length === 0 ? [] : undefined;
    case 'LineString':
      return sketch.coordinates;
    case 'Polygon':
      return sketch.coordinates.length === 1
        ? sketch.coordinates[0]?.slice(0, -1)
        : undefined;
    default:
      return undefined;
  }
}

/** Null for a shape that another program sent, with parts, holes or very many corners. */
export function cornersOf(sketch: ZoneGeometry): Position[] | null {
  const corners = positionsOf(sketch);
  return corners && corners.length <= MOST_CORNERS_BY_HAND ? corners : null;
}

/** Why it cannot be saved yet. */
export function faultOfSketch(sketch: ZoneGeometry): string | null {
  const corners = cornersOf(sketch);
  if (!corners) return null;
  const { isFinished, fault } = drawnShape(shapeKindOf(sketch), corners);
  return isFinished ? null : (fault ?? strings.zones.shape.unfinished);
}

/** The distance in a form, which may hold any text until it is checked. */
export function typedDistance(typed: unknown): number | null {
  return typeof typed === 'number' && typed <= limits.zoneDistanceMetres
    ? typed
    : null;
}

export function describeShape(
  geometry: ZoneGeometry,
  metres: number | null,
): string {
  const words = strings.zones.shape;
  if (isArea(geometry)) return words.area(areaHectares(geometry), metres);
  const kind = shapeKindOf(geometry) as 'line' | 'point';
  return metres ? words[kind](metres) : words.names[kind];
}
