import { type Box, METRES_PER_DEGREE, type Position } from '../geometry';
import type { Steps } from './steps';

/** In cells. Nothing further than this from an outline affects where it runs. */
const FAR = 1.5;
/** A long edge is taken in lengths of this many cells, since each costs the box around it. */
const LONGEST_STROKE = 12;

// A cell's sides: 0 south, 1 east, 2 north, 3 west. Its corners are bits: 1 south-west, 2 south-east,
// 4 north-east, 8 north-west. For the corners that are inside, the sides by which an outline enters
// and leaves, with the inside on its left. Opposite corners are joined, which never draws too little.
const CROSSINGS = [
  [], [0, 3], [1, 0], [1, 3], [2, 1], [0, 1, 2, 3], [2, 0], [2, 3],
  [3, 2], [0, 2], [3, 0, 1, 2], [1, 2], [3, 1], [0, 1], [3, 0], [],
]; // prettier-ignore

/**
 * Holds how far each node of a grid is from the nearest of many shapes, and traces the line where
 * that is zero. So a road gets its width, and a village one outline, at a cost that the screen bounds.
 */
export class DistanceGrid {
  private readonly west: number;
  private readonly south: number;
  private readonly cellLon: number;
  private readonly cellLat: number;
  private readonly columns: number;
  private readonly rows: number;
  /** In cells, and negative inside. The outermost nodes stay outside, so that every outline closes. */
  private readonly distances: Float32Array;

  constructor(
    [west, south, east, north]: Box,
    private readonly cellMetres: number,
    metresPerLon: number,
  ) {
    this.cellLon = cellMetres / metresPerLon;
    this.cellLat = cellMetres / METRES_PER_DEGREE;
    this.west = west - 2 * this.cellLon;
    this.south = south - 2 * this.cellLat;
    this.columns = Math.ceil((east - west) / this.cellLon) + 5;
    this.rows = Math.ceil((north - south) / this.cellLat) + 5;
    this.distances = new Float32Array(this.columns * this.rows).fill(FAR);
  }

  /** Adds all that is within `metres` of a line, or of a single position. */
  *addPath(path: Position[], metres: number): Steps<void> {
    const radius = metres / this.cellMetres;
    for (
      let index = Math.min(1, path.length - 1);
      index < path.length;
      index += 1
    ) {
      const end = path[index] as Position;
      const start = path[index - 1] ?? end;
      const x = (start[0] - this.west) / this.cellLon;
      const y = (start[1] - this.south) / this.cellLat;
      const alongX = (end[0] - start[0]) / this.cellLon;
      const alongY = (end[1] - start[1]) / this.cellLat;
      const count = Math.ceil(Math.hypot(alongX, alongY) / LONGEST_STROKE) || 1;
      const stepX = alongX / count;
      const stepY = alongY / count;
      for (let part = 0; part < count; part += 1)
        this.stroke(x + part * stepX, y + part * stepY, stepX, stepY, radius);
      yield;
    }
  }

  private stroke(
    x: number,
    y: number,
    alongX: number,
    alongY: number,
    radius: number,
  ): void {
    const { distances, columns } = this;
    const reach = radius + FAR;
    const left = Math.max(Math.ceil(Math.min(x, x + alongX) - reach), 1);
    const right = Math.min(Math.max(x, x + alongX) + reach, columns - 2);
    const bottom = Math.max(Math.ceil(Math.min(y, y + alongY) - reach), 1);
    const top = Math.min(Math.max(y, y + alongY) + reach, this.rows - 2);
    const squaredLength = alongX * alongX + alongY * alongY || 1;
    for (let row = bottom; row <= top; row += 1) {
      for (let column = left; column <= right; column += 1) {
        const node = row * columns + column;
        const known = distances[node] as number;
        if (known < -FAR) continue;
        const foot =
          ((column - x) * alongX + (row - y) * alongY) / squaredLength;
        const share = foot > 1 ? 1 : foot > 0 ? foot : 0;
        const east = column - x - share * alongX;
        const north = row - y - share * alongY;
        const distance = Math.sqrt(east * east + north * north) - radius;
        if (distance < known) distances[node] = distance;
      }
    }
  }

  /** Adds the inside of one polygon, whose rings have been added as paths. */
  fill(rings: Position[][]): void {
    const crossings = new Map<number, number[]>();
    for (const ring of rings) {
      for (let index = 1; index < ring.length; index += 1) {
        const start = ring[index - 1] as Position;
        const end = ring[index] as Position;
        const from = (start[1] - this.south) / this.cellLat;
        const to = (end[1] - this.south) / this.cellLat;
        const top = Math.min(Math.max(from, to), this.rows - 1);
        for (
          let row = Math.max(Math.ceil(Math.min(from, to)), 1);
          row < top;
          row += 1
        ) {
          const lon =
            start[0] + ((row - from) / (to - from)) * (end[0] - start[0]);
          const inRow = crossings.get(row) ?? [];
          inRow.push((lon - this.west) / this.cellLon);
          crossings.set(row, inRow);
        }
      }
    }
    for (const [row, inRow] of crossings) {
      const nodes = inRow
        .sort((a, b) => a - b)
        .map(
          (x) =>
            row * this.columns +
            Math.min(Math.max(Math.ceil(x), 1), this.columns - 1),
        );
      for (let index = 1; index < nodes.length; index += 2)
        for (
          let node = nodes[index - 1] as number;
          node < (nodes[index] as number);
          node += 1
        )
          this.distances[node] = Math.min(this.distances[node] as number, -1);
    }
  }

  /** Closed rings, by marching squares. Outlines run anticlockwise, and holes clockwise. */
  *trace(): Steps<Position[][]> {
    const { distances, columns } = this;
    // A side is twice its first node, and one more if it runs north.
    const sideOffsets = [0, 3, 2 * columns, 1];
    const nextSide = new Map<number, number>();
    for (let row = 0; row < this.rows - 1; row += 1) {
      let corners = 0;
      const last = (row + 1) * columns - 1;
      for (let node = row * columns; node < last; node += 1) {
        corners =
          ((corners & 2) >> 1) |
          ((corners & 4) << 1) |
          ((distances[node + 1] as number) <= 0 ? 2 : 0) |
          ((distances[node + 1 + columns] as number) <= 0 ? 4 : 0);
        if (corners === 0 || corners === 15) continue;
        const sides = (CROSSINGS[corners] as number[]).map(
          (side) => 2 * node + (sideOffsets[side] as number),
        );
        for (let index = 1; index < sides.length; index += 2)
          nextSide.set(sides[index - 1] as number, sides[index] as number);
      }
      yield;
    }
    const rings: Position[][] = [];
    for (const first of nextSide.keys()) {
      const ring = [this.crossingOn(first)];
      let side = first;
      do {
        const next = nextSide.get(side) as number;
        nextSide.delete(side);
        side = next;
        ring.push(this.crossingOn(side));
      } while (side !== first);
      rings.push(ring);
      yield;
    }
    return rings;
  }

  private crossingOn(side: number): Position {
    const { distances, columns } = this;
    const node = side >> 1;
    const runsNorth = side & 1;
    const here = distances[node] as number;
    const there = distances[node + (runsNorth ? columns : 1)] as number;
    const share = here / (here - there);
    return [
      this.west + ((node % columns) + (runsNorth ? 0 : share)) * this.cellLon,
      this.south +
        (Math.floor(node / columns) + (runsNorth ? share : 0)) * this.cellLat,
    ];
  }
}
