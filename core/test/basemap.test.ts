import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  encodeTiles,
  packTiles,
  type Tile,
  tileListSchema,
  tileName,
  tilesForGround,
  tilesInBox,
  unpackTiles,
} from '../src/basemap';
import {
  boundaryOf,
  type Box,
  boxAround,
  boxOf,
  offsetPoint,
  type Point,
  toPosition,
} from '../src/geometry';

const SEED = { seed: 8, numRuns: 200 };
const CENTRE = { lat: 42.8, lon: -1.45 };
const region = {
  bounds: boxAround(CENTRE, 150_000),
  min_zoom: 5,
  max_zoom: 16,
};

const disc = (centre: Point, radius: number) =>
  Array.from({ length: 91 }, (_, at) => {
    const angle = ((at % 90) * Math.PI) / 45;
    return toPosition(
      offsetPoint(centre, radius * Math.cos(angle), radius * Math.sin(angle)),
    );
  });
const tileAt = ({ lat, lon }: Point, zoom: number) =>
  tileName(tilesInBox([lon, lat, lon, lat], zoom)[0]);

test('every place within 500 m of a ground has its tile at every zoom', () => {
  const tiles = tilesForGround(boundaryOf([[disc(CENTRE, 2500)]]), region)!;
  const names = new Set(tiles.map(tileName));
  expect(names.size).toBe(tiles.length);
  fc.assert(
    fc.property(
      fc.nat(3599),
      fc.oneof(fc.constant(2995), fc.nat(2995)),
      fc.integer({ min: 5, max: 16 }),
      (turn, metres, zoom) => {
        const angle = (turn * Math.PI) / 1800;
        expect(names).toContain(
          tileAt(
            offsetPoint(
              CENTRE,
              metres * Math.cos(angle),
              metres * Math.sin(angle),
            ),
            zoom,
          ),
        );
      },
    ),
    { ...SEED, numRuns: 600 },
  );
});

test('the land between two distant parts is left out, and the region is there as an overview', () => {
  const boundary = boundaryOf([
    [disc(CENTRE, 800)],
    [disc(offsetPoint(CENTRE, 20_000, 20_000), 800)],
  ]);
  const names = tilesForGround(boundary, region)!.map(tileName);
  expect(names).not.toContain(tileAt(offsetPoint(CENTRE, 10_000, 10_000), 16));
  expect(names.length).toBeLessThan(tilesInBox(boxOf(boundary), 16).length / 5);
  expect(names).toEqual(
    expect.arrayContaining(tilesInBox(region.bounds, 8).map(tileName)),
  );
});

test('a ground too large to save is refused, and levels past 17 are not saved', () => {
  const deep = { ...region, max_zoom: 20 };
  expect(tilesForGround(boundaryOf([[disc(CENTRE, 60_000)]]), deep)).toBeNull();
  expect(
    tilesForGround(boundaryOf([[disc(CENTRE, 500)]]), deep)!.at(-1)![0],
  ).toBe(17);
});

test('a map of one zoom level for the whole world gives only the tiles near the ground', () => {
  const world = {
    bounds: [-180, -85, 180, 85] as Box,
    min_zoom: 15,
    max_zoom: 15,
  };
  expect(
    tilesForGround(boundaryOf([[disc(CENTRE, 500)]]), world)!.length,
  ).toBeLessThan(20);
});

const tiles = fc.array(
  fc.tuple(fc.integer({ min: 3, max: 4 }), fc.nat(1), fc.nat(7)),
  { maxLength: 60, size: 'max' },
);

test('a list of tiles survives its short form', () => {
  fc.assert(
    fc.property(
      tiles,
      (list) =>
        void expect(tileListSchema(60).parse(encodeTiles(list))).toEqual(list),
    ),
    SEED,
  );
});

test.each([
  '3.8.0.1',
  '3.0.7.2',
  '3.0.0.0',
  '25.0.0.1',
  '3.0.0',
  '3.-1.0.1',
  'x',
  '24.0.0.16000000',
])('the tile list %s is refused', (text) =>
  expect(tileListSchema(100).safeParse(text).success).toBe(false),
);

test('tiles survive a pack', () => {
  fc.assert(
    fc.property(tiles, fc.uint8Array(), (list, bytes) => {
      const images = list.map((tile: Tile, at) => ({
        tile,
        image: bytes.slice(at),
      }));
      expect(unpackTiles(packTiles(images))).toEqual(images);
    }),
    SEED,
  );
});
