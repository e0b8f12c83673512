import { areaHectares } from '@hunting/core/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  geoJsonFile,
  gpxFile,
  polygon,
  square,
} from '../../../testing/mapFixtures';
import { readAll } from './readAll';

const ring = (lon) =>
  Array.from({ length: 25 }, (_, step) => [
    lon + 0.02 * Math.cos(((step % 24) * Math.PI) / 12),
    42 + 0.02 * Math.sin(((step % 24) * Math.PI) / 12),
  ]);
const RING_HA = areaHectares(polygon(ring(1)));
const piecesOf = (line) =>
  [0, 4, 8, 12, 16, 20].map((from) => line.slice(from, from + 5));
const asFeatures = (lines, properties = () => ({})) =>
  geoJsonFile(
    lines.map((coordinates, index) => [
      properties(index),
      { type: 'LineString', coordinates },
    ]),
  );
const asOneFeature = (coordinates) =>
  geoJsonFile([[{}, { type: 'MultiLineString', coordinates }]]);
const whole = {
  area_ha: expect.closeTo(RING_HA, 1),
  gap_m: null,
  repaired: false,
};

const jumbled = (lines) =>
  fc
    .tuple(
      fc.shuffledSubarray(lines, { minLength: lines.length }),
      fc.infiniteStream(fc.boolean()),
    )
    .map(([order, turns]) =>
      order.map((line) => (turns.next().value ? line.toReversed() : line)),
    );

test('lines that share their ends make their rings, in any order and direction and across features', () =>
  fc.assert(
    fc.asyncProperty(
      jumbled([...piecesOf(ring(1)), ...piecesOf(ring(2))]),
      async (lines) => {
        expect(await readAll(asFeatures(lines))).toMatchObject({
          items: [whole, whole],
          skipped: [],
        });
        expect((await readAll(asOneFeature(lines))).items).toMatchObject([
          { area_ha: expect.closeTo(RING_HA * 2, 1), gap_m: null },
        ]);
      },
    ),
    { seed: 16, numRuns: 30 },
  ));

test('pieces of one feature whose ends lie some metres apart are put in order too', async () => {
  const pieces = piecesOf(ring(1)).map((line, index) =>
    line.map(([lon, lat]) => [lon + (index % 2) * 5e-5, lat]),
  );
  const { items } = await readAll(
    asOneFeature([0, 3, 1, 5, 2, 4].map((index) => pieces[index])),
  );
  expect(items[0].area_ha / RING_HA).toBeCloseTo(1, 2);
  expect(items[0].gap_m).toBeNull();
});

test('dead ends off a ring are listed, and do not break it', async () => {
  const pieces = piecesOf(ring(1));
  const lines = [
    ...pieces,
    [pieces[0][0], [1.03, 42]],
    [pieces[3][0], [0.97, 42]],
  ];
  expect(await readAll(asFeatures(lines))).toMatchObject({
    items: [whole],
    skipped: [{ name: 'Feature 7' }, { name: 'Feature 8' }],
  });
  expect(await readAll(asOneFeature(lines))).toMatchObject({
    items: [whole],
    skipped: [{ reason: 'A line that is not part of its closed outline.' }],
  });
});

test('a ring that lacks a piece is one ground, under its first name, with a gap to confirm', async () => {
  const file = asFeatures(piecesOf(ring(1)).slice(1), (index) => ({
    name: ['', 'Oak'][index] ?? 'Ash',
  }));
  expect((await readAll(file)).items).toMatchObject([
    { name: 'Oak', gap_m: expect.any(Number) },
  ]);
});

test.each([
  [
    'two walks from one gate',
    [0.01, -0.01].map((side) => [
      ...square(1, 42, side).slice(0, 4),
      [1 + side / 20, 42],
    ]),
    () => ({}),
  ],
  [
    'two copies of a line',
    [ring(1).slice(0, 20), ring(1).slice(0, 20)],
    () => ({}),
  ],
  [
    'lines with different codes',
    [ring(1).slice(0, 13), ring(1).slice(12)],
    (index) => ({ code: `M-${index}` }),
  ],
])('%s stay apart', async (_, lines, properties) => {
  expect((await readAll(asFeatures(lines, properties))).items).toHaveLength(2);
});

test('features whose ends miss each other by some metres are joined', async () => {
  const pieces = piecesOf(ring(1)).map((line, index) =>
    line.map(([lon, lat]) => [lon + (index % 2) * 5e-5, lat]),
  );
  const { items, skipped } = await readAll(
    asFeatures([0, 3, 1, 5, 2, 4].map((index) => pieces[index])),
  );
  expect([items.length, items[0].gap_m, skipped]).toEqual([1, null, []]);
  expect(items[0].area_ha / RING_HA).toBeCloseTo(1, 2);
});

test('a track that only starts at the same gate is no part of a walk', async () => {
  const walk = square(1, 42, 0.01);
  const file = gpxFile({ Open: [walk.slice(0, 4)], Short: [walk.slice(0, 2)] });
  expect(await readAll(file)).toMatchObject({
    items: [{ name: 'Open', gap_m: 826 }],
    skipped: [{ name: 'Short' }],
  });
});

test('two scraps of track from a halt make no ground', async () => {
  const there = [
    [1, 42],
    [1.0004, 42],
  ];
  const back = [
    [1.0004, 42.00006],
    [1, 42.00006],
  ];
  const { items, skipped } = await readAll(asFeatures([ring(2), there, back]));
  expect([items.length, skipped.length]).toEqual([1, 2]);
});
