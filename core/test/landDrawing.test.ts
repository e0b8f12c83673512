import { expect, test } from 'vitest';
import { windingRing } from '../../server/src/demo/groundShapes';
import {
  at,
  groundAround,
  houses,
  spread,
  windingLine,
  zoneOf,
} from '../../testing/landFixtures';
import {
  boundaryOf,
  boxAround,
  isInside,
  metresPerPoint,
  toPoint,
  toPosition,
} from '../src/geometry';
import { atOnce, drawLand, indexLand, placeNames } from '../src/land';

const draw = (zones, metres, zoom, grounds = []) =>
  atOnce(drawLand(grounds, zones, boxAround(at(0, 0), metres), zoom));
const isFilled = (shapes, point) =>
  shapes.some(({ fill }) => isInside(point, boundaryOf([fill])));

const holed = (east, north) =>
  boundaryOf([
    [
      windingRing(at(east, north), 400, 900, 3),
      windingRing(at(east, north), 150, 90, 4),
    ],
  ]);

test.each([13, 15, 17])(
  'at zoom %i the drawing covers what the verdict calls inside, to within a few points',
  (zoom) => {
    const zones = [
      zoneOf(
        'Road',
        {
          type: 'LineString',
          coordinates: windingLine(at(0, 60), 9000, 700, 1),
        },
        { buffer_m: 50 },
      ),
      zoneOf(
        'Ring road',
        { type: 'LineString', coordinates: windingRing(at(0, 0), 900, 80, 2) },
        { buffer_m: 25 },
      ),
      zoneOf('Reserve', holed(-300, 0)),
      zoneOf('Village', holed(480, -100), { buffer_m: 60 }),
      ...houses(12, 1500),
    ];
    const { zonesAt } = atOnce(indexLand([], zones));
    const point = metresPerPoint(42.8, zoom);
    const [radius, slack] = [250 * point, 2.5 * point];
    const shapes = draw(zones, radius, zoom);
    const counts = [0, 0];
    for (let index = 0; index < 3000; index += 1) {
      const place = spread(index, 3000, radius * 0.98);
      const [nearest] = zonesAt(place, {
        day: '2026-10-25',
        kinds: ['safety'],
        metres: slack,
      });
      if (nearest && nearest.metres > -slack) continue;
      expect(isFilled(shapes, place), `place ${index}`).toBe(Boolean(nearest));
      counts[nearest ? 1 : 0] += 1;
    }
    expect(Math.min(...counts)).toBeGreaterThan(50);
  },
);

test('2,000 houses become few shapes, and none is left out', () => {
  const zones = houses(2000, 4000, 20);
  const shapes = draw(zones, 4500, 12.5);
  expect(shapes.flatMap(({ outlines }) => outlines).length).toBeLessThanOrEqual(
    200,
  );
  expect(
    zones.filter(
      ({ geometry }) =>
        !isFilled(shapes, toPoint(geometry.coordinates as never)),
    ),
  ).toEqual([]);
});

test('what is out of view is not drawn, and a zone around the whole view is only filled', () => {
  const far = groundAround('Far', at(3000, 0), 500, 100, 1);
  const around = groundAround('Around', at(0, 0), 9000, 5000, 1);
  expect(draw([zoneOf('Far', far.boundary)], 500, 16, [far])).toEqual([]);
  const [shape] = draw([zoneOf('Around', around.boundary)], 500, 16);
  expect(shape.outlines).toEqual([]);
  expect(shape.fill[0].length).toBeLessThan(20);
  expect(isFilled([shape], at(490, -490))).toBe(true);
});

test('where a zone was cut, it has no outline', () => {
  const [west, south, east, north] = boxAround(at(0, 0), 300);
  const tip = toPosition(at(0, 0));
  const ring = [tip, [east, south], [east, north], tip];
  const zone = {
    ...zoneOf('Park', boundaryOf([[ring as never]])),
    cut_to: [west, south, east, north],
  };
  expect(draw([zone], 1000, 15)[0].outlines).toEqual([
    [tip, [east, south]],
    [[east, north], tip],
  ]);
});

test('a name lies in its ground and in view, and gives way to one that is there', () => {
  const next = groundAround('Next', at(1500, 0), 1200, 100, 1);
  const speck = groundAround('Speck', at(-500, 0), 10, 10, 1);
  const twin = groundAround('Twin', at(-500, 500), 120, 10, 1);
  const box = boxAround(at(0, 0), 1000);
  const names = atOnce(placeNames([next, speck, twin, twin], box, 14));
  expect(names.map(({ name }) => name)).toEqual(['Next', 'Twin']);
  expect(isInside(names[0], next.boundary)).toBe(true);
  expect(names[0].lon).toBeLessThan(box[2]);
});
