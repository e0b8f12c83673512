import { distanceMetres, type Position, toPoint } from '@hunting/core/geometry';
import Flatbush from 'flatbush';

export type Line = Position[];

/** Ends this close are one point, whatever rounding they went through. */
const SHARED_METRES = 1;
/** Lines that are drawn by hand miss each other by this much. */
const LOOSE_METRES = 10;
/** More than a metre of longitude, short of the poles. */
const DEGREES_PER_METRE = 1e-4;

/** A line's place in a chain. */
export interface Link {
  index: number;
  reversed: boolean;
}

export function metresBetween(from?: Position, to?: Position): number {
  return from && to ? distanceMetres(toPoint(from), toPoint(to)) : 0;
}

export function isClosed(line: Line): boolean {
  return metresBetween(line[0], line.at(-1)) <= SHARED_METRES;
}

/**
 * Sorts open lines into chains that run end to end. A chain stops at a fork, unless the other
 * branches are dead ends off a ring.
 */
export function chainsOf(lines: Line[]): Link[][] {
  if (lines.length === 0) return [];
  // Line n has the ends 2n and 2n + 1, so `end ^ 1` is the other end of the same line.
  const meetings = meetingsOf(
    lines.flatMap((line) => [line[0], line.at(-1)] as Position[]),
  );
  const deadEnds = deadEndsAmong(meetings);
  const partnerOf = (end: number): number | undefined => {
    const meeting = meetings[end] as number[];
    const alike = meeting.filter(
      (other) => deadEnds.has(other >> 1) === deadEnds.has(end >> 1),
    );
    return alike.length === 2
      ? alike.find((other) => other !== end)
      : undefined;
  };

  const taken = new Set<number>();
  const follow = (from: number): Link[] => {
    const links = [];
    for (
      let end = partnerOf(from);
      end !== undefined && !taken.has(end >> 1);
      end = partnerOf(end ^ 1)
    ) {
      taken.add(end >> 1);
      links.push({ index: end >> 1, reversed: end % 2 === 1 });
    }
    return links;
  };
  return lines.flatMap((_, index) => {
    if (taken.has(index)) return [];
    taken.add(index);
    const after = follow(index * 2 + 1);
    const before = follow(index * 2)
      .map((link) => ({ ...link, reversed: !link.reversed }))
      .reverse();
    return [[...before, { index, reversed: false }, ...after]];
  });
}

/** For each end, all the ends at that point. */
function meetingsOf(ends: Position[]): number[][] {
  const tree = new Flatbush(ends.length);
  for (const [lon, lat] of ends) tree.add(lon, lat);
  tree.finish();
  const within = (
    metres: number,
    end: number,
    isFree: (other: number) => boolean,
  ): number[] => {
    const [lon, lat] = ends[end] as Position;
    const reach = metres * DEGREES_PER_METRE;
    return tree.search(
      lon - reach,
      lat - reach,
      lon + reach,
      lat + reach,
      (other) =>
        isFree(other) && metresBetween(ends[end], ends[other]) <= metres,
    );
  };
  const meetings = Array<number[]>(ends.length);
  const meet = (meeting: number[]): void => {
    for (const end of meeting) meetings[end] = meeting;
  };
  const isLoose = (end: number): boolean => meetings[end]?.length === 1;
  for (const end of ends.keys()) {
    if (!meetings[end])
      meet(within(SHARED_METRES, end, (other) => !meetings[other]));
  }
  for (const end of ends.keys()) {
    if (!isLoose(end)) continue;
    meet(
      within(
        LOOSE_METRES,
        end,
        (other) => isLoose(other) && other !== (end ^ 1),
      ),
    );
  }
  return meetings;
}

/** The lines that lead to no ring, found by taking off loose ends until none is left. */
function deadEndsAmong(meetings: number[][]): Set<number> {
  const deadEnds = new Set<number>();
  const left = new Map(meetings.map((meeting) => [meeting, meeting.length]));
  const loose = [...left.keys()].filter(({ length }) => length === 1);
  for (const meeting of loose) {
    const end = meeting.find((candidate) => !deadEnds.has(candidate >> 1));
    if (end === undefined) continue;
    deadEnds.add(end >> 1);
    const next = meetings[end ^ 1] as number[];
    left.set(next, (left.get(next) as number) - 1);
    if (left.get(next) === 1) loose.push(next);
  }
  return deadEnds;
}
