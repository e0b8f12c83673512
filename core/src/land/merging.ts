import {
  type Box,
  boxContains,
  boxOfPositions,
  growBox,
  isInsideRing,
  joinBoxes,
  type PolygonRings,
  polygonsOf,
  type Position,
  type Ring,
  toPoint,
} from '../geometry';
import { isArea, pathsOf, type ZoneGeometry } from '../zones';
import { DistanceGrid } from './DistanceGrid';
import { type Frame, thinned } from './frame';
import type { Steps } from './steps';

export interface Reach {
  geometry: ZoneGeometry;
  box: Box;
  metres: number;
}

const FINEST_CELL_POINTS = 2;
/** With cells no larger than this share of a distance, an outline is true to about a hundredth of it. */
const CELLS_PER_DISTANCE = 6;
/** A cell's middle is this far from its corners, so a shape of this radius cannot fall between nodes. */
const LEAST_RADIUS_CELLS = 0.75;
/** A lone point is drawn at least this large, or its outline would hide its colour. */
const LEAST_POINT_RADIUS_POINTS = 4;
/** Each ring is a view of its own on a phone. With more, small shapes are drawn larger until they join. */
const MOST_RINGS = 200;

function turnOf(ring: Ring): number {
  const [lon, lat] = ring[0] as Position;
  let sum = 0;
  for (let index = 1; index < ring.length; index += 1) {
    const start = ring[index - 1] as Position;
    const end = ring[index] as Position;
    sum +=
      (start[0] - lon) * (end[1] - lat) - (end[0] - lon) * (start[1] - lat);
  }
  return sum;
}

/** Gives each hole to the smallest outline around it. */
function* nested(rings: Ring[]): Steps<PolygonRings[]> {
  const turns = rings.map((ring) => ({ ring, turn: turnOf(ring) }));
  const outlines = turns
    .filter(({ turn }) => turn > 0)
    .sort((a, b) => a.turn - b.turn)
    .map(({ ring }) => ({
      ring,
      box: boxOfPositions(ring),
      holes: [] as Ring[],
    }));
  for (const { ring: hole } of turns.filter(({ turn }) => turn < 0)) {
    const point = toPoint(hole[0] as Position);
    outlines
      .find(
        ({ ring, box }) => boxContains(box, point) && isInsideRing(point, ring),
      )
      ?.holes.push(hole);
    yield;
  }
  return outlines.map(({ ring, holes }) => [ring, ...holes]);
}

function* traced(
  reaches: Reach[],
  frame: Frame,
  cellMetres: number,
): Steps<PolygonRings[]> {
  const least = cellMetres * LEAST_RADIUS_CELLS;
  const leastOfPoint = Math.max(
    least,
    frame.pointMetres * LEAST_POINT_RADIUS_POINTS,
  );
  const widest = reaches.reduce(
    (most, { metres }) => Math.max(most, metres),
    leastOfPoint,
  );
  const around = growBox(joinBoxes(reaches.map(({ box }) => box)), widest);
  const [west, south, east, north] = frame.box;
  const grid = new DistanceGrid(
    [
      Math.max(west, around[0]),
      Math.max(south, around[1]),
      Math.min(east, around[2]),
      Math.min(north, around[3]),
    ],
    cellMetres,
    frame.metresPerLon,
  );
  const felt = growBox(frame.box, widest + 4 * cellMetres);
  const thin = (path: Position[]): Position[] => thinned(path, frame, felt);
  for (const { geometry, metres } of reaches) {
    for (const part of isArea(geometry)
      ? polygonsOf(geometry)
      : [pathsOf(geometry)]) {
      const paths = part.map(thin);
      for (const path of paths)
        yield* grid.addPath(
          path,
          Math.max(metres, path.length === 1 ? leastOfPoint : least),
        );
      if (isArea(geometry)) grid.fill(paths);
    }
  }
  const rings = yield* grid.trace();
  return yield* rings.length > MOST_RINGS
    ? traced(reaches, frame, cellMetres * 1.5)
    : nested(rings);
}

/** The land within each shape's distance of it, joined where it overlaps. It errs on the large side. */
export function* merged(reaches: Reach[], frame: Frame): Steps<PolygonRings[]> {
  const finest = frame.pointMetres * FINEST_CELL_POINTS;
  const byCoarseness = new Map<number, Reach[]>();
  for (const reach of reaches) {
    const doublings = Math.max(
      Math.floor(Math.log2(reach.metres / CELLS_PER_DISTANCE / finest)),
      0,
    );
    const alike = byCoarseness.get(doublings) ?? [];
    alike.push(reach);
    byCoarseness.set(doublings, alike);
  }
  const polygons: PolygonRings[] = [];
  for (const [doublings, alike] of byCoarseness)
    polygons.push(...(yield* traced(alike, frame, finest * 2 ** doublings)));
  return polygons;
}
