import {
  boundaryOf,
  boxOf,
  offsetPoint,
  type Point,
  type Position,
  toPosition,
} from '@hunting/core/geometry';
import type { Zone, ZoneGeometry } from '@hunting/core/zones';
import { DEMO_CENTRE, windingRing } from '../server/src/demo/groundShapes';

export const at = (east: number, north: number) =>
  offsetPoint(DEMO_CENTRE, east, north);

export function zoneOf(
  name: string,
  geometry: ZoneGeometry,
  terms: Partial<Zone> = {},
): Zone {
  return {
    id: name,
    name,
    kind: 'safety',
    geometry,
    buffer_m: null,
    valid_from: null,
    valid_to: null,
    note: null,
    owner_profile_id: null,
    ...terms,
  };
}

export function groundAround(
  name: string,
  centre: Point,
  radius: number,
  vertices: number,
  seed: number,
) {
  const boundary = boundaryOf([[windingRing(centre, radius, vertices, seed)]]);
  return { name, boundary, bbox: boxOf(boundary) };
}

export function windingLine(
  middle: Point,
  length: number,
  vertices: number,
  angle: number,
): Position[] {
  return Array.from({ length: vertices }, (_, index) => {
    const along = length * (index / (vertices - 1) - 0.5);
    const aside = (length / 25) * Math.sin((14 * along) / length + angle);
    return toPosition(
      offsetPoint(
        middle,
        along * Math.cos(angle) - aside * Math.sin(angle),
        along * Math.sin(angle) + aside * Math.cos(angle),
      ),
    ).map((degrees) => Number(degrees.toFixed(7))) as Position;
  });
}

/** The `index`th of `count` places spread evenly over a disc. */
export function spread(index: number, count: number, radius: number): Point {
  const distance = radius * Math.sqrt((index + 0.5) / count);
  return at(distance * Math.cos(2.4 * index), distance * Math.sin(2.4 * index));
}

export const houses = (count: number, radius: number, buffer_m = 100) =>
  Array.from({ length: count }, (_, index) =>
    zoneOf(
      `House ${index}`,
      { type: 'Point', coordinates: toPosition(spread(index, count, radius)) },
      { buffer_m },
    ),
  );

/** A ground with 30 neighbours, and 500 zones of 200,000 vertices: 300 areas, 100 roads and 100 houses. */
export function crowdedLand() {
  const areas = Array.from({ length: 300 }, (_, index) => {
    const centre = spread(index, 300, 4300);
    const radius = index % 50 === 0 ? 700 : 60 + (index % 7) * 20;
    const rings = [
      windingRing(centre, radius, 450, index),
      windingRing(centre, radius / 4, 50, index).reverse(),
    ];
    const kind = (['no_hunting', 'safety', 'disease', 'hazard'] as const)[
      index % 4
    ];
    return zoneOf(`Area ${index}`, boundaryOf([rings]), { kind });
  });
  const roads = Array.from({ length: 100 }, (_, index) =>
    zoneOf(
      `Road ${index}`,
      {
        type: 'LineString',
        coordinates: windingLine(
          spread(index, 100, 4000),
          index % 10 ? 1000 : 6000,
          499,
          index,
        ),
      },
      { buffer_m: 50 },
    ),
  );
  return {
    ground: groundAround('Crowded ground', DEMO_CENTRE, 2500, 5000, 11),
    neighbours: Array.from({ length: 30 }, (_, index) => {
      const angle = (2 * Math.PI * index) / 30;
      const centre = at(3700 * Math.cos(angle), 3700 * Math.sin(angle));
      return groundAround(`Neighbour ${index}`, centre, 380, 1000, index);
    }),
    zones: [...areas, ...roads, ...houses(100, 4200)],
  };
}
