import {
  areaHectares,
  boundarySchema,
  isInside,
  isInsideRing,
  polygonsOf,
} from '@hunting/core/geometry';
import { crossesItself } from '@hunting/core/grounds';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  geoJsonFile,
  gpxFile,
  polygon,
  square,
} from '../../../testing/mapFixtures';
import { DEMO_CENTRE, windingRing } from '../../src/demo/groundShapes';
import { makeSound } from '../../src/features/grounds/import/repair';
import { readAll } from './readAll';

const FIELD = square(1, 42, 0.25);
const FIELD_HA = areaHectares(polygon(FIELD));
const share = (item) => item.area_ha / FIELD_HA;
const only = async (geometry) =>
  (await readAll(geoJsonFile([[{}, geometry]]))).items[0];

test('a ground across the 180th meridian is listed as skipped, and is read once split there', async () => {
  const whole = polygon([
    [179.5, -17],
    [-179.5, -17],
    [-179.5, -16],
    [179.5, -16],
    [179.5, -17],
  ]);
  const split = {
    type: 'MultiPolygon',
    coordinates: [[square(179.5, -17, 0.5)], [square(-180, -17, 0.5)]],
  };
  expect(
    await readAll(
      geoJsonFile([
        [{ name: 'Whole' }, whole],
        [{ name: 'Split' }, split],
      ]),
    ),
  ).toMatchObject({
    items: [{ name: 'Split' }],
    skipped: [{ name: 'Whole', reason: expect.stringContaining('180th') }],
  });
});

describe('repair', () => {
  test('a sound shape is left as it is', async () => {
    const shape = polygon(FIELD, square(1.125, 42.125, 0.0625));
    expect(await only(shape)).toMatchObject({
      boundary: shape,
      repaired: false,
    });
  });

  test.each([
    [
      'a bow tie',
      polygon([
        [1, 42],
        [1.25, 42.25],
        [1.25, 42],
        [1, 42.25],
        [1, 42],
      ]),
      0.5,
    ],
    [
      'a bow tie that crosses at a vertex',
      polygon([
        [1, 42],
        [1.125, 42.125],
        [1.25, 42.25],
        [1.25, 42],
        [1.125, 42.125],
        [1, 42.25],
        [1, 42],
      ]),
      0.5,
    ],
    ['a hole outside its outline', polygon(FIELD, square(2, 42, 0.25)), 2],
    [
      'a part given twice',
      { type: 'MultiPolygon', coordinates: [[FIELD], [FIELD]] },
      1,
    ],
    [
      'a part inside another',
      {
        type: 'MultiPolygon',
        coordinates: [[FIELD], [square(1.1, 42.1, 0.1)]],
      },
      1,
    ],
  ])('%s is repaired, and says so', async (_, geometry, expected) => {
    const item = await only(geometry);
    expect(item.repaired).toBe(true);
    expect(share(item)).toBeCloseTo(expected, 2);
  });

  test('an open ring and repeated corners need no repair', async () => {
    const item = await only(polygon([FIELD[0], ...FIELD.slice(0, 4)]));
    expect(item).toMatchObject({ boundary: polygon(FIELD), repaired: false });
  });

  const scribbles = (toDegrees) =>
    fc
      .uniqueArray(fc.nat(168), { minLength: 3, maxLength: 14 })
      .map((cells) => cells.map(toDegrees));

  test('repairing a scribble keeps every verdict of inside and outside', () => {
    const scattered = (cell) => [
      1.06 + 0.06 * Math.sin(cell * 12.9),
      42.06 + 0.06 * Math.sin(cell * 78.2 + 1),
    ];
    fc.assert(
      fc.property(scribbles(scattered), (corners) => {
        const { boundary } = makeSound([[corners]]);
        for (let step = 0; step < 100; step++) {
          const point = {
            lon: 1.00317 + (step % 10) * 0.01193,
            lat: 42.00571 + Math.floor(step / 10) * 0.01171,
          };
          expect(isInside(point, boundary)).toBe(
            isInsideRing(point, [...corners, corners[0]]),
          );
        }
      }),
      { seed: 3, numRuns: 100 },
    );
  });

  test('a scribble whose edges run along each other comes out as a boundary with no crossing', () => {
    const onGrid = (cell) => [
      1 + (cell % 5) / 100,
      42 + (Math.floor(cell / 5) % 5) / 100,
    ];
    fc.assert(
      fc.property(scribbles(onGrid), (corners) => {
        const { boundary } = makeSound([[corners]]);
        fc.pre(boundary !== undefined);
        expect(crossesItself(boundarySchema.parse(boundary))).toBe(false);
      }),
      { seed: 3, numRuns: 200 },
    );
  });

  test('a scribble with more crossings than can be repaired is listed', async () => {
    const corners = Array.from({ length: 50_000 }, (_, index) => [
      1 + Math.sin(index * 12.9),
      42 + Math.sin(index * 78.2),
    ]);
    const { skipped } = await readAll(geoJsonFile([[{}, polygon(corners)]]));
    expect(skipped).toMatchObject([
      { reason: 'It crosses itself too often to repair.' },
    ]);
  });
});

describe('rows', () => {
  const file = geoJsonFile([
    [{ Matrícula: 'NA-1', Nombre: 'Oak', Town: 'Egüés' }, polygon(FIELD)],
    [
      { Matrícula: 'NA-2', Nombre: 'Ash', Town: 'Egüés' },
      polygon(square(3, 42, 0.25)),
    ],
    [
      { Matrícula: ' na-1', Nombre: 'Oak', Town: 'Egüés' },
      polygon(square(1.25, 42, 0.25)),
    ],
  ]);

  test('rows that share a code are one ground, with no edge between them', async () => {
    const { items, ...report } = await readAll(file);
    expect(report).toMatchObject({
      fields: ['Matrícula', 'Nombre', 'Town'],
      name_field: 'Nombre',
      code_field: 'Matrícula',
    });
    expect(items).toMatchObject([
      { name: 'Oak', registry_code: 'NA-1', rows: 2, repaired: false },
      { name: 'Ash', rows: 1 },
    ]);
    expect(polygonsOf(items[0].boundary)).toHaveLength(1);
    expect(share(items[0])).toBeCloseTo(2, 5);
  });

  test('columns can be chosen in any letter case, or turned off', async () => {
    const { items } = await readAll(file, {
      name_field: 'TOWN',
      code_field: '-',
    });
    expect(items.map((item) => [item.name, item.registry_code])).toEqual(
      Array(3).fill(['Egüés', null]),
    );
    await expect(readAll(file, { name_field: 'Owner' })).rejects.toThrow(
      'no column "Owner". It has: Matrícula, Nombre, Town.',
    );
  });

  test('a code column that mostly repeats is not assumed', async () => {
    const rows = [1, 2, 3].map((x) => [
      { code: 'private' },
      polygon(square(x, 42, 0.1)),
    ]);
    expect((await readAll(geoJsonFile(rows))).items).toHaveLength(3);
  });

  test('a long or unprintable name is made fit to store', async () => {
    const { items } = await readAll(
      geoJsonFile([[{ name: `a\u0000\nb${'c'.repeat(200)}` }, polygon(FIELD)]]),
    );
    expect(items[0]).toMatchObject({
      name: `a b${'c'.repeat(117)}`,
      name_cut: true,
    });
  });

  test('whatever is not a ground is listed with its reason', async () => {
    const { items, skipped } = await readAll(
      geoJsonFile([
        [{ name: 'Oak' }, polygon(FIELD)],
        [{ name: 'Path' }, { type: 'LineString', coordinates: FIELD }],
        [{ name: 'Gate' }, { type: 'Point', coordinates: [1, 42] }],
        [{}, null],
        [
          { name: 'Flat' },
          polygon([
            [1, 42],
            [2, 42],
            [3, 42],
            [1, 42],
          ]),
        ],
      ]),
    );
    expect(items).toHaveLength(1);
    expect(skipped.map(({ name, reason }) => `${name}: ${reason}`)).toEqual([
      'Path: A line. Tracks count only in a file with no areas.',
      'Gate: A point, not an area.',
      'Feature 4: It has no coordinates.',
      'Flat: It encloses no area.',
    ]);
  });

  test('100,000 vertices are read, and one more is refused by name', async () => {
    const fileOf = (vertices) =>
      geoJsonFile([
        [
          { name: 'Coast' },
          polygon(windingRing(DEMO_CENTRE, 9000, vertices, 1)),
        ],
      ]);
    expect((await readAll(fileOf(100_000))).items).toHaveLength(1);
    await expect(readAll(fileOf(100_001))).rejects.toThrow(
      '"Coast" has 100,001 vertices. A ground can have at most 100,000.',
    );
  });
});

test('tracks are closed, and a gap of over 100 m is there to confirm', async () => {
  const walk = square(1, 42, 0.01).slice(0, 4);
  const { items, skipped } = await readAll(
    gpxFile({
      Loop: [[...walk, [1.001, 42]]],
      Open: [walk],
      Paused: [walk.slice(0, 2), [walk[1], walk[2], walk[3], walk[0]]],
      Short: [walk.slice(0, 2)],
    }),
  );
  expect(items).toMatchObject([
    { name: 'Loop', gap_m: null },
    { name: 'Open', gap_m: 826 },
    { name: 'Paused', gap_m: null },
  ]);
  for (const item of items) expect(item.area_ha).toBeCloseTo(92, 0);
  expect(skipped).toEqual([
    { name: 'Short', reason: 'Too few points to enclose an area.' },
  ]);
});
