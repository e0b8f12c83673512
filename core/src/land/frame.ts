import simplify from 'simplify-js';
import {
  type Box,
  centreOf,
  METRES_PER_DEGREE,
  metresPerPoint,
  type Position,
  RADIANS,
} from '../geometry';

/** The part of the world that is drawn, and how finely. */
export interface Frame {
  box: Box;
  /** What one point of the screen stands for. */
  pointMetres: number;
  metresPerLon: number;
}

/** A drawn line strays from the true one by about this many points. */
const TOLERANCE_POINTS = 0.7;

export function frameOf(box: Box, zoom: number): Frame {
  const { lat } = centreOf(box);
  return {
    box,
    pointMetres: metresPerPoint(lat, zoom),
    metresPerLon: METRES_PER_DEGREE * Math.cos(lat * RADIANS),
  };
}

/** One bit for each side of the box that the position is on or beyond. */
function sidesOf(position: Position, box: Box): number {
  return (
    (position[0] <= box[0] ? 1 : 0) |
    (position[1] <= box[1] ? 2 : 0) |
    (position[0] >= box[2] ? 4 : 0) |
    (position[1] >= box[3] ? 8 : 0)
  );
}

/** Keeps the ends, and what can be told apart within `box`. Detours beyond it are cut short. */
export function thinned(
  path: Position[],
  { pointMetres, metresPerLon }: Frame,
  box: Box,
): Position[] {
  if (path.length <= 2) return path;
  const tolerance = pointMetres * TOLERANCE_POINTS;
  const lonStep = tolerance / metresPerLon;
  const latStep = tolerance / METRES_PER_DEGREE;
  let last = path[0] as Position;
  let lastSides = sidesOf(last, box);
  const kept = [last];
  for (let index = 1; index < path.length - 1; index += 1) {
    const position = path[index] as Position;
    const east = (position[0] - last[0]) / lonStep;
    const north = (position[1] - last[1]) / latStep;
    if (east * east + north * north < 1) continue;
    const sides = sidesOf(position, box);
    const shared = sides & lastSides;
    if (shared && shared & sidesOf(path[index + 1] as Position, box)) continue;
    kept.push(position);
    last = position;
    lastSides = sides;
  }
  kept.push(path[path.length - 1] as Position);
  const points = kept.map((position) => ({
    x: position[0] / lonStep,
    y: position[1] / latStep,
    position,
  }));
  return (simplify(points, 1, true) as typeof points).map(
    ({ position }) => position,
  );
}

/** The stretches of a path that are left without its edges along or beyond a side of the box. */
export function stretchesWithin(path: Position[], box: Box): Position[][] {
  const stretches: Position[][] = [];
  let from = 0;
  let startSides = sidesOf(path[0] as Position, box);
  for (let index = 1; index <= path.length; index += 1) {
    const end = path[index];
    const endSides = end ? sidesOf(end, box) : 0;
    if (!end || startSides & endSides) {
      if (index - from > 1) stretches.push(path.slice(from, index));
      from = index;
    }
    startSides = endSides;
  }
  return stretches;
}
