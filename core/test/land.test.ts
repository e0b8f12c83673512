import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { windingRing } from '../../server/src/demo/groundShapes';
import {
  at,
  groundAround,
  windingLine,
  zoneOf,
} from '../../testing/landFixtures';
import { turfVerdict } from '../../testing/turfVerdict';
import { boundaryOf, offsetPoint, toPosition } from '../src/geometry';
import {
  atOnce,
  indexLand,
  judgeLand,
  NEAR_ZONE_METRES,
  settleSides,
} from '../src/land';
import { zoneKinds } from '../src/zones';

const DAY = '2026-10-25';
const home = groundAround('Home', at(0, 0), 900, 60, 1);
const cover = { boundary: home.boundary, metres: 2000 };

function judge(zones, point, accuracy = 5, neighbours = []) {
  const land = { index: atOnce(indexLand(neighbours, zones)), cover };
  return judgeLand({ ...point, accuracy, at: 0 }, home.boundary, land, DAY);
}

const house = (east, terms = {}) =>
  zoneOf(
    `House at ${east}`,
    { type: 'Point', coordinates: toPosition(at(east, 0)) },
    { buffer_m: 100, ...terms },
  );

test('every verdict agrees with Turf', () => {
  const metres = (most) => fc.noBias(fc.integer({ min: -most, max: most }));
  const place = (most) =>
    fc.tuple(metres(most), metres(most)).map(([x, y]) => at(x, y));
  const day = fc.constantFrom(
    null,
    null,
    null,
    '2026-10-24',
    DAY,
    '2026-10-26',
  );
  const geometry = fc
    .tuple(
      place(1100),
      fc.integer({ min: 80, max: 600 }),
      fc.nat(999),
      fc.noBias(fc.nat(5)),
    )
    .map(([centre, size, seed, type]) => {
      const aside = offsetPoint(centre, size, size);
      const holed = [
        windingRing(centre, size, 40, seed),
        windingRing(centre, size / 3, 12, seed).reverse(),
      ];
      const line = (from) => windingLine(from, size * 4, 2 + (seed % 70), seed);
      return [
        { type: 'Point', coordinates: toPosition(centre) },
        { type: 'MultiPoint', coordinates: [centre, aside].map(toPosition) },
        { type: 'LineString', coordinates: line(centre) },
        { type: 'MultiLineString', coordinates: [line(centre), line(aside)] },
        boundaryOf([holed]),
        boundaryOf([
          holed,
          [windingRing(offsetPoint(centre, 3 * size, 0), size, 20, seed)],
        ]),
      ][type];
    });
  const zone = fc
    .tuple(
      geometry,
      fc.constantFrom(...zoneKinds),
      fc.constantFrom(0, 30, 250),
      day,
      day,
    )
    .map(([shape, kind, buffer, valid_from, valid_to]) =>
      zoneOf('Zone', shape as never, {
        kind,
        buffer_m: buffer || (shape.type.endsWith('Polygon') ? null : 50),
        valid_from,
        valid_to,
      }),
    );
  const neighbour = fc
    .tuple(place(1500), fc.nat(99))
    .map(([centre, seed]) => groundAround('Next', centre, 600, 30, seed));
  // Turf's edges are great circles, and GeoJSON's are straight in degrees.
  const SLACK = 0.2;
  const seen = { inside: 0, near: 0, neighbour: 0 };

  fc.assert(
    fc.property(
      fc.array(zone, { minLength: 4, maxLength: 8 }),
      fc.array(neighbour, { maxLength: 3 }),
      fc.array(fc.tuple(place(1300), fc.integer({ min: 1, max: 50 })), {
        minLength: 6,
        maxLength: 6,
      }),
      (zones, neighbours, fixes) => {
        const judged = zones.filter(
          ({ kind, valid_from, valid_to }) =>
            kind !== 'season' &&
            valid_from !== '2026-10-26' &&
            valid_to !== '2026-10-24',
        );
        for (const [point, accuracy] of fixes) {
          const ours = judge(zones, point, accuracy, neighbours);
          const turf = turfVerdict(point, home.boundary, neighbours, judged);
          const agrees = ({ side, metresToEdge, certain }, signed) => {
            expect(Math.abs(metresToEdge - Math.abs(signed))).toBeLessThan(
              SLACK,
            );
            if (Math.abs(signed) > SLACK)
              expect(side).toBe(signed < 0 ? 'inside' : 'outside');
            if (Math.abs(Math.abs(signed) - accuracy) > SLACK)
              expect(certain).toBe(Math.abs(signed) > accuracy);
          };
          agrees(ours, turf.metres);
          expect(ours.neighbour?.ground).toBe(turf.neighbour);
          if (turf.neighbour) seen.neighbour += 1;
          for (const found of ours.zones) expect(judged).toContain(found.zone);
          for (const { zone, metres } of turf.zones) {
            const found = ours.zones.find((each) => each.zone === zone);
            if (Math.abs(metres - NEAR_ZONE_METRES) > SLACK)
              expect(found !== undefined).toBe(metres < NEAR_ZONE_METRES);
            if (!found) continue;
            agrees(found, metres);
            seen[metres < 0 ? 'inside' : 'near'] += 1;
          }
        }
      },
    ),
    { seed: 17, numRuns: 150 },
  );
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(50);
});

test('season zones are found when they are asked for', () => {
  const north = house(0, { kind: 'season' });
  const { zonesAt } = atOnce(indexLand([], [north, house(10)]));
  const names = (point) =>
    zonesAt(point, { day: DAY, kinds: ['season'] }).map(({ zone }) => zone);
  expect([names(at(99, 0)), names(at(101, 0))]).toEqual([[north], []]);
});

test('a place is covered only while every zone near it must be in the copy', () => {
  const edge = judge([], at(9000, 0));
  const east = 9000 - edge.metresToEdge;
  const covered = (metres) => judge([], at(metres, 0)).isCovered;
  expect([0, east + 1600, east + 1900].map(covered)).toEqual([
    true,
    true,
    false,
  ]);
  const fix = { ...at(0, 0), accuracy: 5, at: 0 };
  const bare = { index: atOnce(indexLand([], [])), cover: null };
  for (const land of [null, bare])
    expect(judgeLand(fix, home.boundary, land, DAY).isCovered).toBe(false);
});

test('beyond the cover, the way to a cut is not given as the way to the zone', () => {
  const { boundary, bbox } = groundAround('Reserve', at(5000, 0), 100, 20, 1);
  const whole = zoneOf('Reserve', boundary);
  const cut = { ...whole, cut_to: bbox };
  expect(judge([whole], at(5200, 0)).zones).toHaveLength(1);
  expect(judge([cut], at(5200, 0)).zones).toEqual([]);
  expect(judge([cut], at(5000, 0)).zones[0].side).toBe('inside');
});

describe('alerts', () => {
  function alertsOn(zones, walk, accuracy = 10) {
    let sides = {};
    return walk.filter((east) => {
      const step = settleSides(sides, judge(zones, at(east, 0), accuracy));
      sides = step.sides;
      return step.alerts;
    });
  }

  test('come once on entering, and not for jitter or leaving', () => {
    expect(
      alertsOn([house(0)], [400, 105, 95, 104, 80, 96, 106, 81, 130, 70]),
    ).toEqual([80, 70]);
  });

  test('do not come from house to house, but do on entering a reserve from there', () => {
    const reserve = house(-200, { kind: 'no_hunting' });
    expect(
      alertsOn([house(100), house(-50), reserve], [300, 100, -50, -130]),
    ).toEqual([100, -130]);
  });

  test('do not come from a first fix, a coarse one or a hazard', () => {
    expect(alertsOn([house(0)], [0, 10])).toEqual([]);
    expect(alertsOn([house(0)], [400, 0], 51)).toEqual([]);
    expect(alertsOn([house(0, { kind: 'hazard' })], [400, 0])).toEqual([]);
  });
});
