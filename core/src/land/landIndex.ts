import Flatbush from 'flatbush';
import {
  type Boundary,
  boundaryOf,
  type Box,
  boxAround,
  boxContains,
  boxOfPositions,
  distanceMetres,
  edgeRunsOf,
  growBox,
  indexBoundary,
  type Point,
  polygonsOf,
  type Position,
  toPoint,
} from '../geometry';
import {
  isArea,
  pathsOf,
  type Zone,
  type ZoneGeometry,
  type ZoneKind,
} from '../zones';
import type { Steps } from './steps';

/** A zone of the surroundings may have been cut to a box. */
export type LandZone = Zone & { cut_to?: Box | null };

export interface Bounded {
  boundary: Boundary;
  bbox: Box;
}

export interface ZoneDistance {
  zone: LandZone;
  /** To the zone's edge, its own distance included. Zero or less inside it. */
  metres: number;
}

export interface LandIndex<Ground extends Bounded = Bounded> {
  /** The first of the grounds that holds the point. */
  groundAt: (point: Point) => Ground | undefined;
  /** The zones in force on a day that hold the point or lie within `metres` of it, the innermost first. */
  zonesAt: (
    point: Point,
    wanted: { day: string; kinds: readonly ZoneKind[]; metres?: number },
  ) => ZoneDistance[];
}

interface PreparedShape {
  /** They lie around all of it. A long road has many, so it is measured only from close by. */
  boxes: Box[];
  /** Negative inside an area. */
  metresFrom: (point: Point) => number;
}

const EDGES_PER_BOX = 32;

/** `day` is the federation's. A zone's first and last days both count. */
export function isInForce(
  { valid_from, valid_to }: Pick<Zone, 'valid_from' | 'valid_to'>,
  day: string,
): boolean {
  return (valid_from ?? day) <= day && day <= (valid_to ?? day);
}

function prepare(geometry: ZoneGeometry): PreparedShape {
  if (geometry.type === 'Point') {
    const place = toPoint(geometry.coordinates);
    return {
      boxes: [[place.lon, place.lat, place.lon, place.lat]],
      metresFrom: (point) => distanceMetres(point, place),
    };
  }
  if (isArea(geometry)) {
    const { locate } = indexBoundary(geometry);
    return {
      boxes: polygonsOf(geometry).map(([outline = []]) =>
        boxOfPositions(outline),
      ),
      metresFrom(point) {
        const { inside, metresToEdge } = locate(point);
        return inside ? -metresToEdge : metresToEdge;
      },
    };
  }
  // The nearest edge is found alike whether or not a path closes. A point is an edge of no length.
  const edges = boundaryOf(
    pathsOf(geometry).map((path) => [
      path.length > 1 ? path : [path[0] as Position, path[0] as Position],
    ]),
  );
  const { nearestEdgePoint } = indexBoundary(edges);
  return {
    boxes: edgeRunsOf(edges, EDGES_PER_BOX).map(({ box }) => box),
    metresFrom: (point) => distanceMetres(point, nearestEdgePoint(point)),
  };
}

const prepared = new WeakMap<ZoneGeometry, PreparedShape>();

/** Prepares grounds and zones at full precision. A shape that was prepared before is not read again. */
export function* indexLand<Ground extends Bounded>(
  grounds: readonly Ground[],
  zones: readonly LandZone[],
): Steps<LandIndex<Ground>> {
  for (const { boundary } of grounds) {
    indexBoundary(boundary);
    yield;
  }
  const pieces: { zone: LandZone; shape: PreparedShape; box: Box }[] = [];
  for (const zone of zones) {
    const shape = prepared.get(zone.geometry) ?? prepare(zone.geometry);
    prepared.set(zone.geometry, shape);
    for (const box of shape.boxes)
      pieces.push({ zone, shape, box: growBox(box, zone.buffer_m ?? 0) });
    yield;
  }
  // Flatbush cannot be empty.
  const tree = pieces.length > 0 ? new Flatbush(pieces.length, 8) : null;
  for (const { box } of pieces) tree?.add(box[0], box[1], box[2], box[3]);
  yield;
  tree?.finish();

  return {
    groundAt: (point) =>
      grounds.find(
        ({ bbox, boundary }) =>
          boxContains(bbox, point) && indexBoundary(boundary).contains(point),
      ),
    zonesAt(point, { day, kinds, metres: reach = 0 }) {
      const measured = new Set<LandZone>();
      const found: ZoneDistance[] = [];
      for (const id of tree?.search(...boxAround(point, reach)) ?? []) {
        const { zone, shape } = pieces[id] as (typeof pieces)[number];
        if (measured.has(zone)) continue;
        measured.add(zone);
        if (!kinds.includes(zone.kind) || !isInForce(zone, day)) continue;
        const metres = shape.metresFrom(point) - (zone.buffer_m ?? 0);
        if (metres <= reach) found.push({ zone, metres });
      }
      return found.sort((a, b) => a.metres - b.metres);
    },
  };
}
