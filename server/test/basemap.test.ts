import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  chmodSync,
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  encodeTiles,
  type Tile,
  tileName,
  tilesInBox,
  unpackTiles,
} from '@hunting/core/basemap';
import { type Box, boxAround } from '@hunting/core/geometry';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { Account } from '../../testing/client';
import { testTile, writeMbtiles } from '../../testing/mbtiles';
import { startStandIn } from '../../testing/standIn';
import { openDemoBasemap } from '../src/demo/basemap';
import { openMbtiles } from '../src/features/basemap/mbtiles';
import { StartError } from '../src/StartError';
import { serverForFile, startTestServer } from './support/testServer';

const folder = mkdtempSync(join(tmpdir(), 'base map #1 '));
afterAll(() => rmSync(folder, { recursive: true }));

const bounds = boxAround({ lat: 42.8, lon: -1.45 }, 4000);
const tileAt = (lon: number, lat: number, zoom: number) =>
  tilesInBox([lon, lat, lon, lat], zoom)[0];
const GAP = tileAt(-1.45, 42.8, 16);
const mapFile = (name: string, contents = {}) =>
  writeMbtiles(join(folder, name), { bounds, zooms: [10, 12], ...contents });

const file = mapFile('region.mbtiles', {
  zooms: [10, 16],
  metadata: {
    minzoom: '0',
    maxzoom: '22',
    attribution: '<a href="https://agency.example">&copy; Agency</a>',
  },
  imageOf: (tile: Tile) =>
    tileName(tile) === tileName(GAP) ? null : testTile(tile),
});
chmodSync(file, 0o444);

describe('with a map installed', () => {
  const server = serverForFile({ BASEMAP_FILE: file });
  let member: Account;
  let version: string;
  beforeAll(async () => {
    member = await server.create('member');
    ({ version } = (await member.get('/basemap')).basemap);
  });

  test('gives its plain attribution, its bounds and the levels that it really has', async () => {
    expect((await member.get('/basemap')).basemap).toMatchObject({
      attribution: '© Agency',
      bounds,
      min_zoom: 10,
      max_zoom: 16,
      tile_size: 256,
    });
  });

  test('serves a tile to members and staff alone, and logs no tile number', async () => {
    const tile = tileAt(-1.44, 42.81, 15);
    const path = `/basemap/${tileName(tile)}`;
    const { data, headers } = await member.send('GET', path, undefined, {
      responseType: 'arraybuffer',
    });
    expect(data).toEqual(testTile(tile));
    expect(headers['content-type']).toBe('image/png');
    expect((await server.staff.send('GET', path)).status).toBe(200);
    expect((await server.guest.send('GET', path)).status).toBe(401);
    expect(
      (await (await server.create('expired')).send('GET', path)).status,
    ).toBe(403);
    expect(server.logLines.join()).toContain('/basemap/');
    expect(server.logLines.join()).not.toContain(`${tile[1]}/${tile[2]}`);
  });

  test.each([
    [tileName(GAP), 404],
    ['3/99/99', 404],
    ['99/0/0', 400],
    ['10/-1/x', 400],
  ])('tile %s gives %d', async (name, status) => {
    expect((await member.send('GET', `/basemap/${name}`)).status).toBe(status);
  });

  test('sizes and packs account for every tile that exists, in few downloads', async () => {
    const tiles = tilesInBox(bounds, 16);
    const body = { version, tiles: encodeTiles(tiles) };
    const present = tiles.filter((tile) => tileName(tile) !== tileName(GAP));
    const { sizes } = await member.post('/basemap/sizes', body);
    expect(sizes).toEqual(
      tiles.map((tile) => (present.includes(tile) ? testTile(tile).length : 0)),
    );

    const { packs } = await member.post('/basemap/packs', body);
    expect(packs.length).toBeLessThan(tiles.length / 80);
    const received = [];
    for (const { path, bytes, sha256 } of packs) {
      const pack = await member.bytes(path);
      expect([
        pack.length,
        createHash('sha256').update(pack).digest('hex'),
      ]).toEqual([bytes, sha256]);
      received.push(...unpackTiles(pack));
    }
    expect(received).toEqual(
      present.map((tile) => ({ tile, image: testTile(tile) })),
    );
  });

  test('a pack goes on from where it was cut', async () => {
    const { packs } = await member.post('/basemap/packs', {
      version,
      tiles: encodeTiles(tilesInBox(bounds, 14)),
    });
    const rest = await member.send('GET', packs[0].path, undefined, {
      headers: { range: 'bytes=1000-' },
      responseType: 'arraybuffer',
    });
    expect(rest.status).toBe(206);
    expect(rest.data).toEqual(
      (await member.bytes(packs[0].path)).subarray(1000),
    );
  });

  test('refuses an old version, and too many tiles, by name', async () => {
    const old = await member.send(
      'GET',
      '/basemap/pack?version=old&tiles=10.507.376.1',
    );
    expect([old.status, old.data.code]).toEqual([410, 'basemap_changed']);
    const many = await member.send('POST', '/basemap/packs', {
      version,
      tiles: '20.0.0.20001',
    });
    expect([many.status, many.data.message]).toEqual([
      400,
      'Ask for at most 20000 tiles at once',
    ]);
  });
});

test('with no map installed the server says so', async () => {
  const server = await startTestServer();
  expect(await server.staff.get('/basemap')).toEqual({ basemap: null });
  expect((await server.staff.send('GET', '/basemap/1/0/0')).data.code).toBe(
    'no_basemap',
  );
  await server.stop();
});

describe('a file', () => {
  const describeFile = async (path: string) => {
    const source = await openMbtiles(path);
    source.close();
    return source.basemap;
  };
  const written = (name: string, content: Buffer | string) => {
    writeFileSync(join(folder, name), content);
    return join(folder, name);
  };
  const vectorTile = () => gzipSync('layers');

  test.each([
    ['that is missing', () => join(folder, 'none.mbtiles'), /is not a file/],
    [
      'of vector tiles',
      () =>
        mapFile('a.mbtiles', {
          metadata: { format: 'pbf' },
          imageOf: vectorTile,
        }),
      /vector tiles.*Export a raster map/,
    ],
    [
      'of vector tiles with no format',
      () =>
        mapFile('b.mbtiles', {
          metadata: { format: undefined },
          imageOf: vectorTile,
        }),
      /not pictures.*Export a raster map/,
    ],
    [
      'with no tiles',
      () => mapFile('c.mbtiles', { imageOf: () => null }),
      /holds no tiles/,
    ],
    ['that is empty', () => written('d.mbtiles', ''), /not an MBTiles file/],
    [
      'that is a web page',
      () => written('e.mbtiles', '<html>'.repeat(200)),
      /not an MBTiles file.*export it again/,
    ],
    [
      'cut short',
      () => written('f.mbtiles', readFileSync(file).subarray(0, -8192)),
      /cut short.*export it again/,
    ],
  ])('%s is refused with what to do', async (_, make, message) => {
    const refusal = await openMbtiles(make()).catch((error) => error);
    expect(refusal).toBeInstanceOf(StartError);
    expect(refusal.message).toMatch(message);
  });

  test('that is unusable stops the start', async () => {
    const settings = {
      BASEMAP_FILE: written('g.mbtiles', 'not a map'.repeat(200)),
    };
    await expect(startStandIn({ empty: true, settings })).rejects.toThrow(
      /BASEMAP_FILE: .*not an MBTiles file/,
    );
  });

  test('with no stated bounds gets those of its tiles', async () => {
    const found = (
      await describeFile(
        mapFile('h.mbtiles', { metadata: { bounds: undefined } }),
      )
    ).bounds;
    found.forEach((edge, at) =>
      expect(Math.abs(edge - bounds[at])).toBeLessThan(0.09),
    );
  });

  test('keeps its version when copied, and changes it with its pictures', async () => {
    const first = mapFile('i.mbtiles');
    copyFileSync(first, join(folder, 'copy.mbtiles'));
    const redrawn = mapFile('j.mbtiles', {
      imageOf: (tile: Tile) => testTile(tile, 'second'),
    });
    const { version } = await describeFile(first);
    expect((await describeFile(join(folder, 'copy.mbtiles'))).version).toBe(
      version,
    );
    expect((await describeFile(redrawn)).version).not.toBe(version);
  });

  test('of large WebP tiles is taken', async () => {
    const image = await sharp({
      create: { width: 512, height: 512, channels: 3, background: 'green' },
    })
      .webp()
      .toBuffer();
    const path = mapFile('k.mbtiles', {
      metadata: { format: 'webp' },
      imageOf: () => image,
    });
    expect((await describeFile(path)).tile_size).toBe(512);
  });

  const hasGdal = spawnSync('gdal_translate', ['--version']).status === 0;
  test.skipIf(!hasGdal).each(['PNG', 'JPEG'])(
    'written by GDAL as %s has its north at the top',
    async (format) => {
      const box: Box = [-1.5, 42.75, -1.4, 42.85];
      const [picture, made] = [
        join(folder, 'halves.png'),
        join(folder, `gdal-${format}.mbtiles`),
      ];
      await sharp({
        create: { width: 1024, height: 512, channels: 3, background: 'red' },
      })
        .extend({ bottom: 512, background: 'blue' })
        .toFile(picture);
      const corners = [box[0], box[3], box[2], box[1]].map(String);
      execFileSync('gdal_translate', [
        '-q',
        '-a_srs',
        'EPSG:4326',
        '-a_ullr',
        ...corners,
        '-of',
        'MBTiles',
        '-co',
        `TILE_FORMAT=${format}`,
        picture,
        made,
      ]);
      execFileSync('gdaladdo', ['-q', made, '2', '4']);

      const source = await openMbtiles(made);
      const strongestAt = async (lat: number) => {
        const { channels } = await sharp(
          (await source.read(tileAt(-1.45, lat, 14)))!,
        ).stats();
        return channels[0].mean > channels[2].mean ? 'red' : 'blue';
      };
      expect([await strongestAt(42.83), await strongestAt(42.77)]).toEqual([
        'red',
        'blue',
      ]);
      expect(source.basemap).toMatchObject({
        min_zoom: 12,
        max_zoom: 14,
        tile_size: 256,
      });
      source.basemap.bounds.forEach((edge, at) =>
        expect(edge).toBeCloseTo(box[at], 3),
      );
      source.close();
    },
  );
});

test('the demo map is marked as one, draws a tile once, and has none elsewhere', async () => {
  const data = join(folder, 'demo');
  const source = openDemoBasemap(data);
  const tile = tileAt(-1.45, 42.8, 13);
  const [image, again] = await Promise.all([
    source.read(tile),
    source.read(tile),
  ]);
  expect(source.basemap.attribution).toMatch(/Demo/);
  expect(again).toBe(image);
  expect((await sharp(image!).stats()).entropy).toBeGreaterThan(4);
  expect(await source.read(tileAt(10, 50, 13))).toBeNull();
  expect(
    readdirSync(data, { recursive: true }).filter((name) =>
      String(name).endsWith('.jpg'),
    ),
  ).toHaveLength(1);
  expect(await openDemoBasemap(data).read(tile)).toEqual(image);
});
