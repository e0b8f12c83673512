import Flatbush from 'flatbush';
import { boxOf, centreOf } from './box';
import { type EdgeRun, edgeRunsOf } from './edgeRuns';
import { crossesOddly } from './inside';
import { distanceMetres, RADIANS } from './measure';
import type { Boundary, Point, Position, Ring } from './shapes';

export interface Whereabouts {
  inside: boolean;
  /** To the nearest edge, of an outline or a hole. */
  metresToEdge: number;
  nearestEdgePoint: Point;
}

export interface BoundaryIndex {
  contains: (point: Point) => boolean;
  nearestEdgePoint: (point: Point) => Point;
  locate: (point: Point) => Whereabouts;
}

const EDGES_PER_RUN = 16;

/** Offsets from the point in degrees of latitude, on a plane that is true around it. */
interface Nearest {
  east: number;
  north: number;
  squared: number;
}

function approach(
  nearest: Nearest,
  run: EdgeRun,
  { lat, lon }: Point,
  lonScale: number,
): void {
  const { ring, from, to } = run;
  const first = ring[from] as Position;
  let startEast = (first[0] - lon) * lonScale;
  let startNorth = first[1] - lat;
  for (let index = from + 1; index <= to; index += 1) {
    const end = ring[index] as Position;
    const alongEast = (end[0] - lon) * lonScale - startEast;
    const alongNorth = end[1] - lat - startNorth;
    const foot =
      -(startEast * alongEast + startNorth * alongNorth) /
      (alongEast * alongEast + alongNorth * alongNorth);
    // An edge of no length gives NaN, which fails both comparisons.
    const share = foot >= 1 ? 1 : foot > 0 ? foot : 0;
    const east = startEast + share * alongEast;
    const north = startNorth + share * alongNorth;
    const squared = east * east + north * north;
    if (squared < nearest.squared) {
      nearest.east = east;
      nearest.north = north;
      nearest.squared = squared;
    }
    startEast += alongEast;
    startNorth += alongNorth;
  }
}

function buildIndex(boundary: Boundary): BoundaryIndex {
  const runs = edgeRunsOf(boundary, EDGES_PER_RUN);
  const indexScale = Math.cos(centreOf(boxOf(boundary)).lat * RADIANS);
  const tree = new Flatbush(runs.length, 8);
  for (const { box } of runs) {
    tree.add(box[0] * indexScale, box[1], box[2] * indexScale, box[3]);
  }
  tree.finish();

  function contains(point: Point): boolean {
    const enclosing = new Map<Ring, Ring>();
    for (const id of tree.search(
      point.lon * indexScale,
      point.lat,
      Infinity,
      point.lat,
    )) {
      const { ring, from, to, outline } = runs[id] as EdgeRun;
      if (crossesOddly(ring, from, to, point) && !enclosing.delete(ring)) {
        enclosing.set(ring, outline);
      }
    }
    // Parts may overlap, so each is judged alone: within its outline and none of its holes.
    const outlines = [...enclosing.values()];
    return outlines.some(
      (outline) =>
        enclosing.has(outline) &&
        outlines.indexOf(outline) === outlines.lastIndexOf(outline),
    );
  }

  function nearestEdgePoint(point: Point): Point {
    const lonScale = Math.cos(point.lat * RADIANS);
    const x = point.lon * indexScale;
    const nearest: Nearest = { east: 0, north: 0, squared: Infinity };
    const visit = (id: number): void =>
      approach(nearest, runs[id] as EdgeRun, point, lonScale);
    tree.neighbors(x, point.lat, 1).forEach(visit);
    const reach =
      Math.sqrt(nearest.squared) * Math.max(1, indexScale / lonScale);
    tree.neighbors(x, point.lat, Infinity, reach).forEach(visit);
    return {
      lat: point.lat + nearest.north,
      lon: point.lon + nearest.east / lonScale,
    };
  }

  return {
    contains,
    nearestEdgePoint,
    locate(point) {
      const nearest = nearestEdgePoint(point);
      return {
        inside: contains(point),
        metresToEdge: distanceMetres(point, nearest),
        nearestEdgePoint: nearest,
      };
    },
  };
}

const indexes = new WeakMap<Boundary, BoundaryIndex>();

/** Prepares a boundary once, at full precision, so that each test reads only the edges that matter. */
export function indexBoundary(boundary: Boundary): BoundaryIndex {
  const index = indexes.get(boundary) ?? buildIndex(boundary);
  indexes.set(boundary, index);
  return index;
}
