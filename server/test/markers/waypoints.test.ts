import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { markerExportFormats, markerTypes } from '@hunting/core/markers';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { geoJsonFile, polygon, square } from '../../../testing/mapFixtures';
import { applyRegister, stageRegister } from '../../../testing/register';
import { multipart } from '../../../testing/client';
import { hasSamples, samplesFolder } from '../../../testing/samples';
import { readWaypoints } from '../../src/features/markers/readWaypoints';
import { serverForFile } from '../support/testServer';

const read = (text, choices?) => readWaypoints(Buffer.from(text), choices);
const gpx = (inner) =>
  `<gpx xmlns="http://www.topografix.com/GPX/1/1">${inner}</gpx>`;
const wpt = (inner) => `<wpt lat="42.8" lon="-1.45">${inner}</wpt>`;
const kml = (inner) =>
  `<kml><Placemark>${inner}<Point><coordinates>-1.45,42.8</coordinates></Point></Placemark></kml>`;

describe.each(Object.entries(markerExportFormats))(
  'our own %s',
  (_format, { write }) => {
    const piece = fc.constantFrom(
      'a',
      'Ñ',
      ' ',
      '\n',
      '\r\n',
      '\t',
      '<b>',
      '</b>',
      '&',
      '&amp;',
      '"',
      "'",
      ']]>',
      '🦌',
      '=1+1',
      '\u2028',
      '\u0085',
      '007',
      'true',
    );
    const text = (minLength) =>
      fc
        .array(piece, { minLength, maxLength: 10 })
        .map((pieces) => pieces.join('').trim());
    const degrees = (most) =>
      fc.oneof(
        fc
          .double({ min: -most, max: most, noNaN: true })
          .filter((value) => Math.abs(value) > 1e-7),
        fc.constantFrom(0, 1e-7, most),
      );
    const marker = fc.record({
      type: fc.constantFrom(...markerTypes),
      name: text(1).filter(Boolean),
      notes: text(0),
      lat: degrees(90),
      lon: degrees(180),
    });

    test('comes back unchanged', () =>
      fc.assert(
        fc.asyncProperty(
          fc.array(marker, { minLength: 1, maxLength: 4 }),
          async (markers) => {
            const { items, skipped } = await read(write(markers, 'Markers'));
            expect({ items, skipped }).toEqual({
              items: markers.map((each) => ({ ...each, cut: [], group: '' })),
              skipped: [],
            });
          },
        ),
        { seed: 5, numRuns: 150 },
      ));
  },
);

test('a long name or note is cut, never inside an emoji, and the preview says so', async () => {
  const { items } = await read(
    gpx(wpt(`<name>${'n'.repeat(59)}🦌</name><desc>${'d'.repeat(501)}</desc>`)),
  );
  expect(items).toMatchObject([
    { name: 'n'.repeat(59), notes: 'd'.repeat(500), cut: ['name', 'notes'] },
  ]);
});

test.each([
  ['Tree Stand', 'blind'],
  ['Trail Camera', 'trail_camera'],
  ['Water Source', 'water_point'],
  ['Food Source', 'feeder'],
  ['Animal Tracks', 'track'],
  ['Flag, Blue', 'other'],
])('the symbol "%s" gives %s', async (symbol, type) => {
  expect((await read(gpx(wpt(`<sym>${symbol}</sym>`)))).items).toMatchObject([
    { type, name: 'Waypoint 1' },
  ]);
});

test("notes are plain text, from Google Earth's HTML, onX's field list or a comment", async () => {
  const notesOf = async (file) => (await read(file)).items[0].notes;
  expect(
    await notesOf(
      kml(
        '<description><![CDATA[<b>Salt</b> &amp; maize<br>Weekly]]></description>',
      ),
    ),
  ).toBe('Salt & maize\nWeekly');
  expect(
    await notesOf(
      gpx(
        wpt(
          `<desc>name=A\nnotes=One\nTwo\nid=${'0'.repeat(36)}\nicon=Location</desc>`,
        ),
      ),
    ),
  ).toBe('One\nTwo');
  expect(
    await notesOf(gpx(wpt('<cmt>Comment</cmt><desc>Description</desc>'))),
  ).toBe('Description\nComment');
});

test('whatever is not a point is listed', async () => {
  const track =
    '<trk><name>Walk</name><trkseg><trkpt lat="1" lon="1"/><trkpt lat="2" lon="2"/></trkseg></trk>';
  expect(
    (await read(gpx(`${track}<wpt><name>Lost</name></wpt>`))).skipped,
  ).toEqual([
    { name: 'Walk', reason: 'A line, not a point' },
    { name: 'Lost', reason: 'It has no position' },
  ]);
});

describe('POST /markers/preview', () => {
  const server = serverForFile();
  const preview = (account, text) =>
    account.send(
      'POST',
      '/markers/preview',
      multipart({}, { bytes: Buffer.from(text) }),
    );

  test('reads a file and stores nothing', async () => {
    const member = await server.create('member');
    expect(
      (await preview(member, gpx(wpt('<name>Oak</name>')))).data.items,
    ).toMatchObject([{ name: 'Oak', lat: 42.8, lon: -1.45 }]);
    expect(await member.list('/markers')).toEqual([]);
  });

  test('takes an encoding and an EPSG code', async () => {
    const bytes = Buffer.from('Nombre;X;Y\nPeña;626746;4739772', 'latin1');
    const send = (choices) =>
      server.staff.send(
        'POST',
        '/markers/preview',
        multipart(choices, { bytes }),
      );
    expect((await send({})).data.field).toBe('encoding');
    const encoding = 'windows-1252';
    expect((await send({ encoding })).data.code).toBe(
      'coordinate_system_missing',
    );
    expect((await send({ encoding, epsg: '25830' })).data).toMatchObject({
      encoding,
      items: [
        {
          name: 'Peña',
          lat: expect.closeTo(42.8, 4),
          lon: expect.closeTo(-1.45, 4),
        },
      ],
    });
  });

  test("the register's grounds settle which of two numbers is the latitude", async () => {
    const member = await server.create('member');
    const sheet = 'Nombre;Coordenadas\nRoble;-1.45, 42.8';
    expect((await preview(member, sheet)).data.items).toEqual([]);
    const register = geoJsonFile([
      [{ code: 'A' }, polygon(square(-2, 42, 0.01))],
    ]);
    await applyRegister(
      server.staff,
      await stageRegister(server.staff, register),
    );
    expect((await preview(member, sheet)).data.items).toMatchObject([
      { lat: 42.8, lon: -1.45 },
    ]);
  });

  test.each([
    ['Dear members', 422, 'not a map file'],
    ['name;lat;lon', 422, 'No row of the sheet has a position'],
    [
      JSON.stringify({ type: 'Point', coordinates: [626746, 4739772] }),
      422,
      'Enter the EPSG code',
    ],
    [
      JSON.stringify({
        type: 'MultiPoint',
        coordinates: Array(10_001).fill([1, 2]),
      }),
      413,
      '10,000',
    ],
  ])('refusal %# names its cause', async (text, status, cause) => {
    expect(await preview(server.staff, text)).toMatchObject({
      status,
      data: { message: expect.stringContaining(cause) },
    });
  });
});

test.each(['NOMBRE', 'Nom', 'point_name', 'label'])(
  'a column headed %s gives the names',
  async (heading) => {
    const { items } = await read(
      JSON.stringify({
        type: 'Feature',
        properties: { id: 7, [heading]: 'Comedero' },
        geometry: { type: 'Point', coordinates: [-1.45, 42.8] },
      }),
    );
    expect(items).toMatchObject([{ name: 'Comedero' }]);
  },
);

const pointsWith = (rows) =>
  geoJsonFile(
    rows.map((row) => [row, { type: 'Point', coordinates: [-1.45, 42.8] }]),
  );

test('the name column can be chosen, or turned off', async () => {
  const file = pointsWith([
    { Bezeichnung: 'Kanzel am Bach', Bemerkung: 'Leiter neu' },
  ]);
  expect(await read(file)).toMatchObject({
    fields: ['Bezeichnung', 'Bemerkung'],
    name_field: 'Bezeichnung',
    items: [{ name: 'Kanzel am Bach', notes: 'Leiter neu' }],
  });
  expect((await read(file, { name_field: 'bemerkung' })).items).toMatchObject([
    { name: 'Leiter neu', notes: '' },
  ]);
  expect((await read(file, { name_field: '-' })).items).toMatchObject([
    { name: 'Waypoint 1' },
  ]);
});

test.each([
  ['Comedero 3', 'feeder'],
  ['BEBEDERO12', 'water_point'],
  ['Puestos altos', 'blind'],
  ['Puesto de la Fuente', 'blind'],
  ['Cámara comedero', 'trail_camera'],
  ['Huellas de jabalí', 'track'],
  ['Camino del comedero', 'other'],
  ['Feeder cam', 'trail_camera'],
  ['Stand by the pond', 'blind'],
  ['Salt Creek', 'other'],
  ['Standing stone', 'other'],
])('the name "%s" gives %s', async (name, type) => {
  expect(
    (await read(gpx(wpt(`<name>${name}</name><sym>Flag, Blue</sym>`)))).items,
  ).toMatchObject([{ type }]);
});

test("a file's own type outranks the name, and waypoints are grouped by the word that they share", async () => {
  const { items } = await read(
    pointsWith([
      { Nombre: 'Fuente Fría', Tipo: 'Puesto' },
      { Nombre: 'Comedero 1' },
      { Nombre: 'comedero 2' },
      { Nombre: 'Majano 1' },
      { Nombre: 'Majano 2' },
      { Nombre: 'La Loma', Tipo: 'Refugio' },
      { Nombre: 'Roble' },
    ]),
  );
  expect(items.map(({ type, group }) => `${type} ${group}`)).toEqual([
    'blind Puesto',
    'feeder Comedero',
    'feeder Comedero',
    'other Majano',
    'other Majano',
    'other Refugio',
    'other ',
  ]);
});

test('only the first 1,000 skipped items are listed, and all are counted', async () => {
  const { skipped, skipped_count } = await read(
    `Name,Lat,Lon\nOak,42.8,-1.45\n${'Ash,,\n'.repeat(1200)}`,
  );
  expect([skipped.length, skipped_count]).toEqual([1000, 1200]);
});

test.skipIf(!hasSamples)('every sample file gives its waypoints', async () => {
  const sample = (name) => readFileSync(join(samplesFolder, 'waypoints', name));
  const { _about, ...expected } = JSON.parse(
    sample('expected.json').toString(),
  );
  for (const [name, facts] of Object.entries(expected)) {
    const { items, skipped } = await readWaypoints(sample(name));
    expect([name, items.length, skipped.length, items[0].name]).toEqual([
      name,
      facts.count,
      facts.other_features,
      facts.first_name,
    ]);
    expect(items[0].lon).toBeCloseTo(facts.first_lonlat[0], 6);
    expect(items[0].lat).toBeCloseTo(facts.first_lonlat[1], 6);
  }
  expect((await readWaypoints(sample('onx.gpx'))).items).toEqual(
    (await readWaypoints(sample('onx.kml'))).items,
  );
});

test("a KML folder's name types the waypoints whose own names do not", async () => {
  const point = (name) => kml(`<name>${name}</name>`).replace(/<\/?kml>/g, '');
  const { items } = await read(
    `<kml><Folder><name>Comederos</name>${point('1')}${point('Charca')}</Folder>${point('2')}</kml>`,
  );
  expect(items.map(({ type }) => type)).toEqual([
    'feeder',
    'water_point',
    'other',
  ]);
});
