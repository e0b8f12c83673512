import { expect, test } from 'vitest';
import { geoJsonFile, polygon, square } from '../../../testing/mapFixtures';
import { kml, placemark } from '../mapFiles/support';
import { readAll } from './readAll';

const NAMES = ['Lac Vert', 'Bois Noir'];
const TOWNS = ['Egüés', 'Aoiz'];
const OWNERS = ['Ana Demo', 'Luis Demo'];

test.each([
  [
    'NOM_SITE',
    {
      ID: ['FR5100000', 'FR5100001'],
      URL_FICHE: ['https://a.example/0', 'https://a.example/1'],
      NOM_SITE: NAMES,
    },
  ],
  [
    'DENOMINACI',
    { NOMBRE_MUN: TOWNS, NOMBRE_TITULAR: OWNERS, DENOMINACI: NAMES },
  ],
  ['unitName', { OwnerName: OWNERS, COUNTY_NAME: TOWNS, unitName: NAMES }],
  ['NOMCOTO', { NOMMUNI: TOWNS, NOMCOTO: NAMES }],
  ['COTO', { MUNICIPIO: TOWNS, COTO: NAMES }],
  [
    'ESPP',
    {
      FICHA: ['www.a.example/lac', 'www.a.example/bois'],
      CLASE: ['Privado', 'Privado'],
      ESPP: NAMES,
    },
  ],
  ['ESPP', { name: ['0', '0'], ESPP: NAMES }],
  ['ESPP', { name: ['kml_1', 'kml_2'], ESPP: NAMES }],
  ['name', { name: ['361', '362'], remark: NAMES, ESPP: TOWNS }],
  ['ESPP', { ESPP: NAMES, NOMBRE_eus: ['Aintzira', 'Basoa'] }],
  ['DENOMINACI', { name: ['Polygon 1', 'Polygon 2'], DENOMINACI: NAMES }],
  ['TOWN', { TOWN_ID: [1, 2], TOWN: TOWNS }],
  [null, { MATRICULA: ['M-1', 'M-2'], MUNICIPIO: TOWNS, TITULAR: OWNERS }],
])('%s is taken for the name, of %j', async (expected, columns) => {
  const rows = [0, 1].map((at) => [
    Object.fromEntries(
      Object.entries(columns).map(([field, values]) => [field, values[at]]),
    ),
    polygon(square(at, 42, 0.01)),
  ]);
  expect((await readAll(geoJsonFile(rows))).name_field).toBe(expected);
});

test.each(['CD_MATRICU', 'Nº de coto'])(
  '%s is taken for the code',
  async (heading) => {
    const file = geoJsonFile([
      [{ [heading]: 'M-1' }, polygon(square(1, 42, 0.01))],
    ]);
    expect((await readAll(file)).code_field).toBe(heading);
  },
);

test("GeoServer's list in a description gives the name and the code", async () => {
  const item = (heading, value) =>
    `<li><strong><span class="atr-name">${heading}</span>:</strong> <span class="atr-value">${value}</span></li>`;
  const file = kml(placemark('cotos.1')).replace(
    '<Placemark>',
    `<Placemark id="cotos.1"><description><![CDATA[<ul>${item('MATRICULA', 'M-1')}${item('NOMBRE', 'Soto')}</ul>]]></description>`,
  );
  expect((await readAll(Buffer.from(file))).items).toMatchObject([
    { name: 'Soto', registry_code: 'M-1' },
  ]);
});
