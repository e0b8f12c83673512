import { boundarySchema } from '@hunting/core/geometry';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  geoJsonFile,
  gpxFile,
  polygon,
  shapefileParts,
  square,
  zipFile,
} from '../../../testing/mapFixtures';
import { ApiError } from '../../src/errors/ApiError';
import { readCoordinates } from '../../src/mapFiles/kmlCoordinates';
import { readAll } from '../grounds/readAll';
import { FIELD, kml, placemark } from './support';

const RUNS = { seed: 16, numRuns: Number(process.env.FUZZ_RUNS ?? 200) };
const RINGS = [FIELD, square(-1.448, 42.802, 0.001).reverse()];
const PARTS = shapefileParts(
  ['Peña', 'Oak'].map((NAME) => ({ rings: RINGS, cells: { NAME } })),
  { cpg: 'UTF-8' },
);

/** Whatever comes in, out come grounds that can be saved, reasons, or a refusal in words. */
async function expectGroundsOrWords(file) {
  const result = await readAll(Buffer.from(file)).catch((error) => {
    if (!(error instanceof ApiError)) throw error;
  });
  if (!result) return;
  expect(result.items.length + result.skipped.length).toBeGreaterThan(0);
  for (const { boundary } of result.items) boundarySchema.parse(boundary);
}

const damaged = (original) =>
  fc
    .tuple(
      fc.array(
        fc.tuple(
          fc.noBias(fc.nat(original.length - 1)),
          fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('\0 ,.-0<:'))),
        ),
        { minLength: 1, maxLength: 4 },
      ),
      fc.option(fc.nat(original.length), { freq: 2 }),
    )
    .map(([changes, cutAt]) => {
      const bytes = Buffer.from(original);
      for (const [at, byte] of changes) bytes[at] = byte;
      return bytes.subarray(0, cutAt ?? undefined);
    });

test.each(Object.keys(PARTS))('a shapefile with a damaged %s', (name) =>
  fc.assert(
    fc.asyncProperty(damaged(PARTS[name]), (part) =>
      expectGroundsOrWords(zipFile({ ...PARTS, [name]: part })),
    ),
    RUNS,
  ),
);

test.each([
  ['zip', zipFile(PARTS)],
  ['KML', kml(placemark('Oak') + placemark('Ash', FIELD.join()))],
  ['GPX', gpxFile({ Walk: [FIELD.slice(0, 3), FIELD.slice(2)] })],
])('a damaged %s', (_, file) =>
  fc.assert(
    fc.asyncProperty(damaged(Buffer.from(file)), expectGroundsOrWords),
    RUNS,
  ),
);

function pathsIn(value, path = []) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return entries.flatMap(([key, inner]) => [
    [...path, key],
    ...pathsIn(inner, [...path, key]),
  ]);
}

test.each([
  [
    'GeoJSON',
    JSON.parse(
      `${geoJsonFile([[{ name: 'Oak' }, { type: 'GeometryCollection', geometries: [polygon(FIELD)] }]], { crs: { properties: { name: 'EPSG:4326' } } })}`,
    ),
  ],
  [
    'Esri JSON',
    {
      spatialReference: { wkid: 4326 },
      features: [{ rings: [FIELD] }, { x: 1, y: 2 }].map((geometry) => ({
        attributes: { name: 'Oak' },
        geometry,
      })),
    },
  ],
])('%s with any value in any place', (_, document) =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...pathsIn(document)),
      fc.jsonValue({ maxDepth: 2 }),
      (path, value) => {
        const changed = structuredClone(document);
        path.slice(0, -1).reduce((node, key) => node[key], changed)[
          path.at(-1)
        ] = value;
        return expectGroundsOrWords(JSON.stringify(changed));
      },
    ),
    RUNS,
  ),
);

test("a KML's positions are read rightly in every spelling, or not at all", () => {
  const steps = fc.array(fc.tuple(fc.nat(9999), fc.nat(9999)), {
    minLength: 2,
    maxLength: 9,
  });
  fc.assert(
    fc.property(
      fc.integer({ min: -170, max: 170 }),
      fc.integer({ min: -80, max: 80 }),
      steps,
      fc.constantFrom('.', ','),
      fc.constantFrom(',', ', ', ' '),
      fc.constantFrom(' ', '\r\n\t', ',', ', '),
      fc.constantFrom([], ['0'], ['640.5']),
      (lon, lat, offsets, point, within, between, height) => {
        const numbers = offsets.map(([x, y]) => [
          (lon + x / 1e5).toFixed(5),
          (lat + y / 1e5).toFixed(5),
        ]);
        const text = numbers
          .map((pair) =>
            [...pair, ...height]
              .map((number) => number.replace('.', point))
              .join(within),
          )
          .join(between);
        const expected = numbers.map((pair) => pair.map(Number));
        expect([expected, null]).toContainEqual(readCoordinates(text));
      },
    ),
    { ...RUNS, numRuns: RUNS.numRuns * 10 },
  );
});
