import {
  areaHectares,
  crossesAntimeridian,
  type Position,
  samePlace,
} from '@hunting/core/geometry';
import { closeRing, crossesItself } from '@hunting/core/grounds';
import type { ZoneGeometry } from '@hunting/core/zones';
import { strings } from '../../i18n';

export const shapeKinds = ['area', 'line', 'point'] as const;
export type ShapeKind = (typeof shapeKinds)[number];

const SMALLEST_HECTARES = 0.0001;

export interface DrawnShape {
  /** Null until there are enough corners. */
  geometry: ZoneGeometry | null;
  /** Why the corners cannot be saved. */
  fault: string | null;
  isFinished: boolean;
  /** Of a finished area. */
  hectares: number | null;
}

function geometryOf(kind: ShapeKind, corners: Position[]): ZoneGeometry | null {
  const [first] = corners;
  if (kind === 'point')
    return first ? { type: 'Point', coordinates: first } : null;
  if (kind === 'line') {
    const hasLength = corners.some((corner) => !samePlace(corner, first));
    return hasLength ? { type: 'LineString', coordinates: corners } : null;
  }
  const ring = closeRing(corners);
  return ring && { type: 'Polygon', coordinates: [ring] };
}

function faultOf(geometry: ZoneGeometry, corners: Position[]): string | null {
  const isRing = geometry.type === 'Polygon';
  if (crossesAntimeridian(isRing ? geometry.coordinates.flat() : corners))
    return strings.shared.rule.antimeridian;
  return isRing && crossesItself(geometry) ? strings.drawing.crossing : null;
}

/** What the corners that have been tapped come to. */
export function drawnShape(kind: ShapeKind, corners: Position[]): DrawnShape {
  const geometry = geometryOf(kind, corners);
  const fault = geometry && faultOf(geometry, corners);
  if (!geometry || fault || geometry.type !== 'Polygon')
    return {
      geometry,
      fault,
      isFinished: !!geometry && !fault,
      hectares: null,
    };
  const area = areaHectares(geometry);
  const isFinished = area >= SMALLEST_HECTARES;
  return { geometry, fault, isFinished, hectares: isFinished ? area : null };
}
