import {
  type Box,
  boxesOverlap,
  indexBoundary,
  METRES_PER_DEGREE,
  type Point,
} from '../geometry';
import { type DrawableGround, knownBoxOf } from './drawing';
import { frameOf } from './frame';
import type { Steps } from './steps';

export interface PlacedName extends Point {
  name: string;
}

/** The most room that a name takes, in points. */
export const NAME_SIZE = { width: 104, height: 34 };
/** A ground with less than this between the name's middle and its edge is too small to name. */
const LEAST_ROOM_POINTS = 8;
const SHARES = [0.5, 0.27, 0.73, 0.03, 0.97];

/** Puts each ground's name where it has most room within `box`, clear of the other names. */
export function* placeNames(
  grounds: readonly DrawableGround[],
  box: Box,
  zoom: number,
): Steps<PlacedName[]> {
  const { pointMetres, metresPerLon } = frameOf(box, zoom);
  const lonApart = (NAME_SIZE.width * pointMetres) / metresPerLon;
  const latApart = (NAME_SIZE.height * pointMetres) / METRES_PER_DEGREE;
  const placed: PlacedName[] = [];
  const isFree = ({ lat, lon }: Point): boolean =>
    placed.every(
      (other) =>
        Math.abs(other.lon - lon) >= lonApart ||
        Math.abs(other.lat - lat) >= latApart,
    );
  for (const { name, boundary } of grounds) {
    const own = knownBoxOf(boundary);
    if (!boxesOverlap(own, box)) continue;
    const west = Math.max(own[0], box[0]);
    const south = Math.max(own[1], box[1]);
    const width = Math.min(own[2], box[2]) - west;
    const height = Math.min(own[3], box[3]) - south;
    const { contains, locate } = indexBoundary(boundary);
    let best: Point | undefined;
    let room = LEAST_ROOM_POINTS * pointMetres;
    for (const across of SHARES) {
      for (const up of SHARES) {
        const point = { lon: west + across * width, lat: south + up * height };
        if (!isFree(point) || !contains(point)) continue;
        const { metresToEdge } = locate(point);
        if (metresToEdge > room) [best, room] = [point, metresToEdge];
      }
      yield;
    }
    if (best) placed.push({ name, ...best });
  }
  return placed;
}
