import * as turf from '@turf/turf';
import fc from 'fast-check';
import proj4 from 'proj4';
import { describe, expect, test } from 'vitest';
import {
  areaHectares,
  type Boundary,
  boundaryOf,
  boundarySchema,
  boxOf,
  distanceMetres,
  formatCoordinates,
  formatDistance,
  indexBoundary,
  isInside,
  offsetPoint,
  type Point,
  type Ring,
  ringsOf,
  simplifyForDrawing,
  toPosition,
  toUtm,
  vertexCount,
} from '../src/geometry';

const SEED = { seed: 20_270, numRuns: 300 };
const CENTRE = { lat: 42.8, lon: -1.45 };

const between = (min: number, max: number) =>
  fc
    .integer({ min: 0, max: 1_000_000 })
    .map((step) => min + ((max - min) * step) / 1_000_000);

/** A jagged star, which never crosses itself. */
function star(centre: Point, radii: number[]): Ring {
  const ring = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return toPosition(
      offsetPoint(centre, radius * Math.cos(angle), radius * Math.sin(angle)),
    );
  });
  return [...ring, ring[0]];
}

const radii = (min: number, max: number) =>
  fc.array(between(min, max), { minLength: 12, maxLength: 200, size: 'max' });

const groundsWithPoints = fc
  .record({
    centre: fc.record({ lat: between(-60, 70), lon: between(-175, 175) }),
    parts: fc.array(
      fc.record({
        outline: radii(1500, 3000),
        hole: fc.option(radii(300, 900)),
      }),
      { minLength: 1, maxLength: 3 },
    ),
    steps: fc.array(fc.tuple(between(-4000, 18_000), between(-4000, 4000)), {
      minLength: 5,
      maxLength: 5,
    }),
    far: fc.tuple(between(-200_000, 200_000), between(-200_000, 200_000)),
  })
  .map(({ centre, parts, steps, far }) => ({
    boundary: boundaryOf(
      parts.map(({ outline, hole }, index) => {
        const middle = offsetPoint(centre, index * 7000, 0);
        return [star(middle, outline), ...(hole ? [star(middle, hole)] : [])];
      }),
    ),
    points: [
      centre,
      ...[...steps, far].map(([east, north]) =>
        offsetPoint(centre, east, north),
      ),
    ],
  }));

describe('the inside test', () => {
  test('agrees with Turf on the verdict, and within 1% or 1 m on the distance', () => {
    const verdicts = new Set<boolean>();
    fc.assert(
      fc.property(groundsWithPoints, ({ boundary, points }) => {
        const index = indexBoundary(boundary);
        for (const point of points) {
          const { inside, metresToEdge } = index.locate(point);
          const expected = Math.min(
            ...ringsOf(boundary).map((ring) =>
              turf.pointToLineDistance(
                toPosition(point),
                turf.lineString(ring),
                { units: 'meters' },
              ),
            ),
          );
          expect(inside).toBe(
            turf.booleanPointInPolygon(toPosition(point), boundary),
          );
          expect(isInside(point, boundary)).toBe(inside);
          expect(Math.abs(metresToEdge - expected)).toBeLessThanOrEqual(
            Math.max(1, expected / 100),
          );
          verdicts.add(inside);
        }
      }),
      { ...SEED, numRuns: 120 },
    );
    expect(verdicts.size).toBe(2);
  });

  const circle = (east: number, radius: number) =>
    star(offsetPoint(CENTRE, east, 0), Array(64).fill(radius));

  test('a hole is outside, and an island within it is inside', () => {
    const index = indexBoundary(
      boundaryOf([[circle(0, 1000), circle(0, 500)], [circle(0, 100)]]),
    );
    const sides = [0, 300, 700, 1200].map((east) =>
      index.contains(offsetPoint(CENTRE, east, 0)),
    );
    expect(sides).toEqual([true, false, true, false]);
  });

  test('where two parts overlap is inside', () => {
    expect(
      indexBoundary(
        boundaryOf([[circle(-200, 500)], [circle(200, 500)]]),
      ).contains(CENTRE),
    ).toBe(true);
  });

  test('a repeated vertex changes nothing', () => {
    const ring = circle(0, 500);
    const { inside, metresToEdge } = indexBoundary(
      boundaryOf([[ring.flatMap((corner) => [corner, corner])]]),
    ).locate(CENTRE);
    expect(inside).toBe(true);
    expect(metresToEdge).toBeCloseTo(499.4, 0);
  });
});

describe('measures', () => {
  test('area agrees with an equal-area projection of the ellipsoid', () => {
    fc.assert(
      fc.property(groundsWithPoints, ({ boundary, points: [{ lat, lon }] }) => {
        const plane = proj4(
          'WGS84',
          `+proj=laea +lat_0=${lat} +lon_0=${lon} +ellps=WGS84`,
        );
        const flatArea = (ring: Ring) =>
          Math.abs(
            ring
              .map((corner) => plane.forward(corner))
              .reduce(
                (sum, [x, y], at, all) =>
                  sum + (at ? all[at - 1][0] * y - x * all[at - 1][1] : 0),
                0,
              ),
          ) / 20_000;
        const parts =
          boundary.type === 'Polygon'
            ? [boundary.coordinates]
            : boundary.coordinates;
        const expected = parts.reduce(
          (sum, [outline, hole]) =>
            sum + flatArea(outline) - (hole ? flatArea(hole) : 0),
          0,
        );
        expect(areaHectares(boundary) / expected).toBeCloseTo(1, 3);
      }),
      { ...SEED, numRuns: 40 },
    );
  });

  test('distance agrees with Turf', () => {
    const anywhere = fc.record({
      lat: between(-85, 85),
      lon: between(-180, 180),
    });
    fc.assert(
      fc.property(anywhere, anywhere, (a, b) => {
        expect(distanceMetres(a, b)).toBeCloseTo(
          turf.distance(toPosition(a), toPosition(b), { units: 'meters' }),
          1,
        );
      }),
      SEED,
    );
  });

  test.each([
    [0.4, '0 m'],
    [999.4, '999 m'],
    [999.6, '1.0 km'],
    [9_960, '10 km'],
  ])('%d m reads as %s', (metres, text) =>
    expect(formatDistance(metres)).toBe(text),
  );
});

describe('coordinates', () => {
  test('UTM agrees with proj4 to a centimetre', () => {
    fc.assert(
      fc.property(between(-79.9, 83.9), between(-180, 180), (lat, lon) => {
        const { zone, easting, northing } = toUtm({ lat, lon })!;
        const [x, y] = proj4(
          'WGS84',
          `+proj=utm +zone=${zone} ${lat < 0 ? '+south' : ''} +ellps=WGS84`,
          [lon, lat],
        );
        expect(Math.hypot(easting - x, northing - y)).toBeLessThan(0.01);
      }),
      SEED,
    );
  });

  test.each([
    [CENTRE, '30T 626748 4739771'],
    [{ lat: 60.39, lon: 5.32 }, '32V'],
    [{ lat: 78.22, lon: 15.63 }, '33X'],
    [{ lat: -33.92, lon: 18.42 }, '34H'],
    [{ lat: 89, lon: 10 }, '89.00000, 10.00000'],
  ])('%o is in %s', (point, text) =>
    expect(formatCoordinates(point, 'utm')).toContain(text),
  );
});

test('a drawing keeps every ring, stays near the boundary and leaves it unchanged', () => {
  const winding = Array.from(
    { length: 50_000 },
    (_, at) => 3000 + 200 * Math.sin(at / 300) + 2 * Math.sin(at),
  );
  const boundary = boundaryOf([
    [star(CENTRE, winding), star(CENTRE, Array(40).fill(1))],
  ]);
  const drawing = simplifyForDrawing(boundary, 2000);
  expect(vertexCount(drawing)).toBeLessThanOrEqual(2000);
  expect(vertexCount(boundary)).toBe(50_040);
  expect(ringsOf(drawing)).toHaveLength(2);
  expect(boundarySchema.safeParse(drawing).success).toBe(true);
  const drawn = indexBoundary(drawing);
  const strays = ringsOf(boundary)[0]
    .filter((_, at) => at % 50 === 0)
    .map(([lon, lat]) => drawn.locate({ lat, lon }).metresToEdge);
  expect(Math.max(...strays)).toBeLessThan(12);
  boxOf(drawing).forEach((edge, at) =>
    expect(edge).toBeCloseTo(boxOf(boundary)[at], 3),
  );
});

describe('a boundary is refused', () => {
  const polygon = (ring: unknown) =>
    ({ type: 'Polygon', coordinates: [ring] }) as Boundary;
  test.each([
    [
      'with too few corners',
      polygon([
        [0, 0],
        [1, 1],
        [0, 0],
      ]),
      /three corners/,
    ],
    [
      'when open',
      polygon([
        [0, 0],
        [1, 0],
        [1, 1],
        [0, 1],
      ]),
      /end where it starts/,
    ],
    [
      'across the 180th meridian',
      polygon([
        [179.9, -17],
        [-179.9, -17],
        [-179.9, -16.9],
        [179.9, -17],
      ]),
      /180th meridian/,
    ],
    [
      'in metres',
      polygon([
        [6e5, 4e6],
        [7e5, 4e6],
        [7e5, 5e6],
        [6e5, 4e6],
      ]),
      /in degrees/,
    ],
    [
      'with text for numbers',
      polygon([
        ['0', 0],
        [1, 0],
        [1, 1],
        ['0', 0],
      ]),
      /in degrees/,
    ],
    [
      'past the limit',
      polygon(star(CENTRE, Array(100_001).fill(900))),
      /100000 vertices/,
    ],
  ])('%s', (_, boundary, message) => {
    expect(boundarySchema.safeParse(boundary).error?.issues[0].message).toMatch(
      message,
    );
  });
});
