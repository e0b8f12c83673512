import {
  type Boundary,
  type Box,
  boxesOverlap,
  boxOfPositions,
  growBox,
  METRES_PER_DEGREE,
  type PolygonRings,
  polygonsOf,
  type Position,
} from '../geometry';
import {
  boxOfGeometry,
  isArea,
  type ZoneGeometry,
  type ZoneKind,
  zoneKinds,
} from '../zones';
import { type Frame, frameOf, stretchesWithin, thinned } from './frame';
import { merged, type Reach } from './merging';
import type { Steps } from './steps';

export interface DrawableZone {
  kind: ZoneKind;
  geometry: ZoneGeometry;
  buffer_m?: number | null;
  cut_to?: Box | null;
}

export interface DrawableGround {
  name: string;
  boundary: Boundary;
}

/** Simplified for one view. Never test a position against it. */
export interface DrawnShape {
  look: ZoneKind | 'neighbour';
  /** Empty for a shape that is only outlined. */
  fill: PolygonRings;
  outlines: Position[][];
}

/** The largest areas in view keep outlines of their own. The rest are merged, kind by kind. */
const MOST_SEPARATE_AREAS = 300;
const SMALLEST_SEPARATE_POINTS = 5;
const SMALLEST_RING = 4;

const boxes = new WeakMap<ZoneGeometry, Box>();

export function knownBoxOf(geometry: ZoneGeometry): Box {
  const box = boxes.get(geometry) ?? boxOfGeometry(geometry);
  boxes.set(geometry, box);
  return box;
}

function shapeOf(
  look: DrawnShape['look'],
  rings: PolygonRings,
  frame: Frame,
  cut?: Box | null,
): DrawnShape {
  const thin = (path: Position[]): Position[] =>
    thinned(path, frame, frame.box);
  const [outline = [], ...holes] = rings.map(thin);
  const fill = [
    outline,
    ...holes.filter(
      (hole) =>
        hole.length >= SMALLEST_RING &&
        boxesOverlap(boxOfPositions(hole), frame.box),
    ),
  ];
  const edges = cut
    ? rings.flatMap((ring) => stretchesWithin(ring, cut)).map(thin)
    : fill;
  return {
    look,
    fill: look === 'neighbour' || outline.length < SMALLEST_RING ? [] : fill,
    outlines: edges.flatMap((path) => stretchesWithin(path, frame.box)),
  };
}

function pointsAcross([west, south, east, north]: Box, frame: Frame): number {
  const metres = Math.max(
    (east - west) * frame.metresPerLon,
    (north - south) * METRES_PER_DEGREE,
  );
  return metres / frame.pointMetres;
}

const parts = new WeakMap<ZoneGeometry, ZoneGeometry[]>();

/** Each part of an area may be in view, or large enough to see, without the others. */
function partsOf(geometry: ZoneGeometry): ZoneGeometry[] {
  if (geometry.type !== 'MultiPolygon') return [geometry];
  const known =
    parts.get(geometry) ??
    geometry.coordinates.map((coordinates) => ({
      type: 'Polygon' as const,
      coordinates,
    }));
  parts.set(geometry, known);
  return known;
}

/** What lies within `box`, as finely as a map at `zoom` shows it. The gravest kinds come last, and so on top. */
export function* drawLand(
  grounds: readonly DrawableGround[],
  zones: readonly DrawableZone[],
  box: Box,
  zoom: number,
): Steps<DrawnShape[]> {
  const frame = frameOf(box, zoom);
  const shapes: DrawnShape[] = [];
  for (const { boundary } of grounds) {
    if (boxesOverlap(knownBoxOf(boundary), box))
      for (const rings of polygonsOf(boundary))
        shapes.push(shapeOf('neighbour', rings, frame));
    yield;
  }

  const inView: (Reach & { zone: DrawableZone; points: number })[] = [];
  for (const zone of zones) {
    const metres = zone.buffer_m ?? 0;
    for (const geometry of partsOf(zone.geometry)) {
      const own = knownBoxOf(geometry);
      if (boxesOverlap(growBox(own, metres), box))
        inView.push({
          zone,
          geometry,
          box: own,
          metres,
          points: pointsAcross(own, frame),
        });
    }
    yield;
  }
  const separate = new Set(
    inView
      .filter(
        ({ geometry, metres, points }) =>
          isArea(geometry) &&
          metres === 0 &&
          points >= SMALLEST_SEPARATE_POINTS,
      )
      .sort((a, b) => b.points - a.points)
      .slice(0, MOST_SEPARATE_AREAS),
  );

  for (const kind of [...zoneKinds].reverse()) {
    for (const { zone, geometry } of separate) {
      if (zone.kind !== kind) continue;
      shapes.push(
        shapeOf(kind, geometry.coordinates as PolygonRings, frame, zone.cut_to),
      );
      yield;
    }
    const rest = inView.filter(
      (each) => each.zone.kind === kind && !separate.has(each),
    );
    for (const rings of yield* merged(rest, frame)) {
      shapes.push(shapeOf(kind, rings, frame));
      yield;
    }
  }
  return shapes.filter(
    ({ fill, outlines }) => fill.length + outlines.length > 0,
  );
}
