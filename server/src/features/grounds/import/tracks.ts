import type { PolygonRings, Position } from '@hunting/core/geometry';
import { TRACK_GAP_METRES } from '@hunting/core/grounds';
import type { MapFeature } from '../../../mapFiles';
import {
  chainsOf,
  isClosed,
  type Line,
  type Link,
  metresBetween,
} from './chains';
import { outlinesOf } from './outlines';

/** Ordering pieces by nearness compares every pair. */
const MOST_PIECES_TO_ORDER = 1000;

/** As a share of the length of the lines that they join. */
const WIDEST_JOINTS = 0.02;

interface Piece {
  ends: Line;
  metres: number;
}

interface Enclosure {
  polygons: PolygonRings[];
  /** The longest line that had to be added. */
  gapMetres: number;
  /** Some lines were no part of the closed outline, and were left out. */
  hasStrays: boolean;
}

/**
 * Lines as a shape. Those that share their ends are joined. If they then mostly form rings, those
 * are the shape. Otherwise they are one walk with pauses, which straight lines bridge.
 */
export function encloseTrack(lines: Line[]): Enclosure {
  const pieces = lines.filter((line) => !isClosed(line));
  const joined = chainsOf(pieces).map((chain) =>
    chain.flatMap(({ index, reversed }) => {
      const piece = pieces[index] as Line;
      return reversed ? piece.toReversed() : piece;
    }),
  );
  const rings = [...lines, ...joined].filter(isClosed);
  const open = joined.filter((line) => !isClosed(line));
  if (lengthOf(rings) >= lengthOf(open)) {
    return { polygons: [rings], gapMetres: 0, hasStrays: open.length > 0 };
  }
  const walks = [lines];
  if (open.length <= MOST_PIECES_TO_ORDER && lengthOf(rings) === 0) {
    walks.push(nearestFirst(open));
  }
  const [walk = lines] = walks.toSorted(
    (a, b) => sum(gapsIn(a)) - sum(gapsIn(b)),
  );
  return {
    polygons: [[walk.flat()]],
    gapMetres: gapsIn(walk).reduce((most, gap) => Math.max(most, gap), 0),
    hasStrays: false,
  };
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

function lengthOf(lines: Line[]): number {
  return sum(
    lines.map((line) =>
      sum(line.map((at, index) => metresBetween(line[index - 1], at))),
    ),
  );
}

function gapsIn(walk: Line[]): number[] {
  return walk.map((line, index) =>
    metresBetween(walk.at(index - 1)?.at(-1), line[0]),
  );
}

/** For pieces drawn by hand, whose ends only come near each other. */
function nearestFirst([first = [], ...others]: Line[]): Line[] {
  const walk = [first];
  let ways = others.map((line) => [line, line.toReversed()]);
  while (ways.length > 0) {
    const from = walk.at(-1)?.at(-1);
    const next = ways
      .flat()
      .reduce((best, line) =>
        metresBetween(from, line[0]) < metresBetween(from, best[0])
          ? line
          : best,
      );
    walk.push(next);
    ways = ways.filter((both) => !both.includes(next));
  }
  return walk;
}

/** Makes one row of those whose open lines share their ends, unless their codes differ. */
export function joinRows<
  Row extends { feature: MapFeature; name: string; code: string },
>(rows: Row[]): Row[] {
  const piecesByCode = new Map<string, Map<string, Piece & { row: Row }>>();
  for (const row of rows) {
    const code = row.code.toUpperCase();
    const pieces = piecesByCode.get(code) ?? new Map();
    piecesByCode.set(code, pieces);
    for (const line of linesOf(row.feature).filter(needsOthers)) {
      const ends = [line[0], line.at(-1)] as Position[];
      // A second copy of a line does not continue the first.
      const shape = `${line.length} ${ends.join()} ${line[line.length >> 1]}`;
      if (!pieces.has(shape))
        pieces.set(shape, { row, ends, metres: lengthOf([line]) });
    }
  }

  const groups = new Map(rows.map((row) => [row, [row]]));
  for (const byShape of piecesByCode.values()) {
    const pieces = [...byShape.values()];
    for (const chain of chainsOf(pieces.map(({ ends }) => ends))) {
      const links = linksOf(chain, pieces);
      if (!closesBetter(links) || !meetClosely(links)) continue;
      const met = chain.map(({ index }) => groups.get(pieces[index]!.row)!);
      const group = [...new Set(met)].flat();
      for (const row of group) groups.set(row, group);
    }
  }

  const inFileOrder = new Map<Row[], Row[]>();
  for (const [row, group] of groups) {
    if (!inFileOrder.has(group)) inFileOrder.set(group, []);
    inFileOrder.get(group)?.push(row);
  }
  return Array.from(inFileOrder.values(), (group) => {
    const lead = group.find(({ name }) => name) ?? (group[0] as Row);
    if (group.length === 1) return lead;
    const geometry: MapFeature['geometry'] = () => ({
      type: 'MultiLineString',
      coordinates: group.flatMap(({ feature }) => linesOf(feature)),
    });
    return { ...lead, feature: { ...lead.feature, geometry } };
  });
}

function linksOf(chain: Link[], pieces: Piece[]): Piece[] {
  return chain.map(({ index, reversed }) => {
    const { ends, metres } = pieces[index] as Piece;
    return { ends: reversed ? ends.toReversed() : ends, metres };
  });
}

/** The scraps of track that a GPS leaves at a halt lie near each other, but not for their length. */
function meetClosely(links: Piece[]): boolean {
  const joints = gapsIn(links.map(({ ends }) => ends)).slice(1);
  return sum(joints) <= WIDEST_JOINTS * sum(links.map(({ metres }) => metres));
}

/** Two walks from one gate share an end too, but together they are more open than one alone. */
function closesBetter(links: Piece[]): boolean {
  const opennessOf = (run: Piece[]) =>
    metresBetween(run[0]?.ends[0], run.at(-1)?.ends[1]) /
    sum(run.map(({ metres }) => metres));
  const whole = opennessOf(links);
  return links.every((link) => whole <= opennessOf([link]));
}

function linesOf(feature: MapFeature): Line[] {
  return outlinesOf(feature.geometry()).lines;
}

/** A walk that comes back near its start is a ground by itself, even if another starts there too. */
function needsOthers(line: Line): boolean {
  const gap = metresBetween(line[0], line.at(-1));
  return (
    !isClosed(line) && (gap > TRACK_GAP_METRES || gap * 10 > lengthOf([line]))
  );
}
