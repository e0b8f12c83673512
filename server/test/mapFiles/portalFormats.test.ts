import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ETRS89_UTM_30, square, zipFile } from '../../../testing/mapFixtures';
import { FIELD, geoPackage, metresOff, read } from './support';

const PLACE = [-1.459095, 42.802189];
const IN_UTM = [626000, 4740000];

function expectAtPlace(features, names) {
  expect(features.map(({ name }) => name)).toEqual(names);
  for (const { shape } of features) {
    expect(metresOff(shape.coordinates, PLACE)).toBeLessThan(1);
  }
}

describe('GeoPackage', () => {
  const file = geoPackage({
    stands: [25830, { Peña: IN_UTM }],
    'two words': [4326, { Oak: PLACE }],
  });

  test('every layer with shapes is read in its own system, zipped or not', async () => {
    expectAtPlace(await read(file), ['Peña', 'Oak']);
    expectAtPlace(await read(zipFile({ 'a.gpkg': file })), ['Peña', 'Oak']);
  });

  test('an undefined system is asked for', async () => {
    const unknown = geoPackage({ stands: [0, { Oak: IN_UTM }] });
    await expect(read(unknown)).rejects.toMatchObject({
      code: 'coordinate_system_missing',
    });
    expectAtPlace(await read(unknown, { epsg: 25830 }), ['Oak']);
  });

  test('a cut-off one is refused', async () => {
    await expect(read(file.subarray(0, -5000))).rejects.toThrow(
      /incomplete GeoPackage/,
    );
  });
});

describe('GML', () => {
  const point = (system, position, name = 'Oak', layer = 'stand') =>
    `<gml:featureMember><a:${layer}><a:name>${name}</a:name><a:shape><gml:Point srsName="${system}"><gml:pos>${position.join(' ')}</gml:pos></gml:Point></a:shape></a:${layer}></gml:featureMember>`;
  const gml = (members, attributes = '') =>
    `<a:FeatureCollection xmlns:a="urn:a" xmlns:gml="http://www.opengis.net/gml" ${attributes}>${members}</a:FeatureCollection>`;

  test('a reply that WFS cut short says so', async () => {
    const found = await read(
      gml(point('EPSG:4326', PLACE), 'numberMatched="900"'),
    );
    expect(found.map(({ fault }) => fault)).toEqual([
      undefined,
      expect.stringContaining('only some'),
    ]);
  });

  test.each([
    ['EPSG:4326', PLACE],
    ['http://www.opengis.net/gml/srs/epsg.xml#4326', PLACE],
    ['urn:ogc:def:crs:OGC:1.3:CRS84', PLACE],
    ['urn:ogc:def:crs:EPSG::4326', PLACE.toReversed()],
    ['http://www.opengis.net/def/crs/EPSG/0/4258', PLACE.toReversed()],
    ['urn:ogc:def:crs:EPSG::25830', IN_UTM],
    ['urn:ogc:def:crs:EPSG::3042', IN_UTM.toReversed()],
  ])('%s has its axes in their order', async (system, position) => {
    expectAtPlace(await read(gml(point(system, position))), ['Oak']);
  });

  test('layers may differ in system, but one layer may not', async () => {
    const first = point('EPSG:4326', PLACE);
    const layers = gml(first + point('EPSG:25830', IN_UTM, '007', 'feeder'));
    expectAtPlace(
      await read(zipFile({ 'a.xml': layers, 'about.xml': '<metadata/>' })),
      ['Oak', '007'],
    );
    await expect(
      read(gml(first + point('EPSG:25830', IN_UTM)), { epsg: 25830 }),
    ).rejects.toThrow(/mixes/);
  });

  test('its stated encoding is used, and a cut-off one is refused', async () => {
    const file = Buffer.from(
      `<?xml version="1.0" encoding="ISO-8859-1"?>\n${gml(point('EPSG:4326', PLACE, 'Peña').repeat(2))}`,
      'latin1',
    );
    expectAtPlace(await read(file), ['Peña', 'Peña']);
    await expect(read(file.subarray(0, -60))).rejects.toThrow(/incomplete GML/);
  });

  test('a schema or entity that it names is not fetched', async () => {
    let requests = 0;
    const host = createServer((_, reply) => reply.end(`${++requests}`));
    await once(host.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void host.close());
    const url = `http://127.0.0.1:${host.address().port}/wfs?SERVICE=WFS&amp;REQUEST=DescribeFeatureType&amp;TYPENAME=a:stand`;
    const file = `<!DOCTYPE a [<!ENTITY far SYSTEM "${url}">]>${gml(
      point('EPSG:4326', PLACE, 'Oak&far;'),
      `xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="urn:a ${url}"`,
    )}`;
    expectAtPlace(await read(file), ['Oak']);
    // A request of our own arrives after any that the reader made.
    expect(await (await fetch(url)).text()).toBe('1');
  });
});

describe('Esri JSON', () => {
  const esri = (spatialReference, geometry, members = {}) =>
    JSON.stringify({
      spatialReference,
      features: [{ attributes: { name: 'Oak' }, geometry }],
      ...members,
    });

  test.each([
    [{ wkid: 25830 }, IN_UTM],
    [{ wkid: 102100, latestWkid: 3857 }, [-162425.7, 5281911.4]],
    [{ wkt: ETRS89_UTM_30 }, IN_UTM],
  ])('a point in %o is in its place', async (system, [x, y]) => {
    expectAtPlace(await read(esri(system, { x, y })), ['Oak']);
  });

  test('rings are sorted into outlines and holes', async () => {
    const hole = square(-1.448, 42.802, 0.001).reverse();
    const other = square(1, 42, 0.01);
    const file = esri({ wkid: 4326 }, { rings: [FIELD, other, hole] });
    expect(await read(zipFile({ 'a.json': file }))).toMatchObject([
      { shape: { coordinates: [[FIELD, hole], [other]] } },
    ]);
  });

  test("a portal's first page says that more were left out", async () => {
    const file = esri({}, { paths: [FIELD] }, { exceededTransferLimit: true });
    expect(await read(file)).toMatchObject([
      { shape: { type: 'MultiLineString', coordinates: [FIELD] } },
      { fault: expect.stringContaining('only some') },
    ]);
  });

  test("curves and a screen's grid are refused, not misread", async () => {
    await expect(read(esri({}, { curveRings: [FIELD] }))).rejects.toThrow(
      /cannot be read/,
    );
    await expect(
      read(esri({}, { x: 1, y: 1 }, { transform: {} })),
    ).rejects.toThrow(/plain coordinates/);
  });
});

test.each([
  [{ numberMatched: 900 }, 2],
  [{ totalFeatures: 900 }, 2],
  [{ properties: { exceededTransferLimit: true } }, 2],
  [{ numberMatched: 1 }, 1],
])('GeoJSON that a portal cut short says so: %j', async (counts, length) => {
  const features = [{ type: 'Point', coordinates: PLACE }];
  const found = await read(
    JSON.stringify({ type: 'FeatureCollection', features, ...counts }),
  );
  expect(found.map(({ fault }) => fault)).toEqual(
    [undefined, expect.stringContaining('only some')].slice(0, length),
  );
});
