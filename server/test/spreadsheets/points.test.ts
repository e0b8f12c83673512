import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../../src/errors/ApiError';
import { readWaypoints } from '../../src/features/markers/readWaypoints';
import { workbookFile } from './workbookFile';

const MADRID = { lat: 40, lon: -3.5 };
/** By cs2cs, the same place as 440214, 4478521 in EPSG:25830. */
const PUESTO = {
  name: 'Puesto 1',
  lat: expect.closeTo(40.4552, 4),
  lon: expect.closeTo(-3.7051, 4),
};
const read = (file, choices?, near?) =>
  readWaypoints(Buffer.from(file), choices, near);
const reasons = ({ skipped }) =>
  skipped.map(({ name, reason }) => `${name}: ${reason}`);

test.each([
  'name,lat,lon\nPuesto 1,40.4552,-3.7051',
  'Longitude\tLatitude\tName\n-3.7051\t40.4552\tPuesto 1',
  'Coto, año 2027\nPuestos, comederos\n\nNombre;Latitud;Longitud\n;;\nPuesto 1;40,4552;-3,7051\n\n',
  'sep=|\nNombre|Y|X\nPuesto 1|40,4552|−3,7051',
  'Nombre,Lat,Long\nPuesto 1,"40,4552","-3,7051"',
  `Nombre;Latitud;Longitud\nPuesto 1;40°27'18.7"N;3°42'18.4"W`,
  "Nombre;Latitud;Longitud\nPuesto 1;40º 27' 18,7'' N;3º 42' 18,4'' O",
  'Nombre;Latitud;Longitud\nPuesto 1;40 27.312;-3 42.306',
  'Nombre;Latitud N;Longitud O\nPuesto 1;40:27:18.7;3:42:18.4',
  'Nombre;Latitud;Longitud\nPuesto 1;3.7051 W;40.4552 N',
  'Nombre;GPS\nPuesto 1;N40 27.312 W3 42.306',
  'Nombre;Lat, Lon\nPuesto 1;40,4552,-3,7051',
  'Nombre;lnglat\nPuesto 1;[-3.7051, 40.4552]',
  'WKT,name\nPOINT (-3.7051 40.4552),Puesto 1',
  'Nombre;Coordenadas;;Notas\n;Latitud;Longitud;\nPuesto 1;40,4552;-3,7051;',
  'Puesto 1;40.4552N;3.7051W',
])('%j gives its place', async (text) => {
  expect(await read(text)).toMatchObject({ items: [PUESTO], skipped: [] });
});

test.each([
  'Nombre;X;Y\nPuesto 1;440214,19;4478520,66',
  'Nombre;UTM Y;UTM X\nPuesto 1;4.478.521;440.214',
  'Nombre;Este;Norte\nPuesto 1;440 214;4,478,520.66',
  'Nombre;Coordenadas UTM\nPuesto 1;30T 440214 4478521',
])('%j asks for an EPSG code, and then gives its place', async (text) => {
  await expect(read(text)).rejects.toThrow('Enter the EPSG code');
  expect((await read(text, { epsg: '25830' })).items).toMatchObject([PUESTO]);
});

test.each(['xlsx', 'xls', 'ods'] as const)(
  'every sheet of an .%s is read, and its name gives a type',
  async (format) => {
    const file = workbookFile(
      {
        Comederos: [
          ['Coto Demo'],
          [],
          ['Paraje', 'Latitud', 'Longitud', 'Observaciones'],
          ['La Loma', 40.5, -3.6, 'Maíz'],
        ],
        Otros: [
          ['Nombre', 'X', 'Y'],
          ['Puesto 1', 440214, 4478521],
        ],
        Cuotas: [['Socio', 'Importe']],
      },
      format,
    );
    const preview = await read(file, { epsg: '25830' });
    expect(preview.items).toMatchObject([
      { name: 'La Loma', type: 'feeder', notes: 'Maíz', lat: 40.5, lon: -3.6 },
      PUESTO,
    ]);
    expect(reasons(preview)).toEqual(['Sheet Cuotas: It has no position']);
  },
);

describe('what is ambiguous', () => {
  const pair = 'Nombre;Coordenadas\nPuesto 1;40.4552, -3.7051';

  test('two numbers in no stated order wait for a choice, unless only one order is near', async () => {
    const asked = await read(pair);
    expect(asked).toMatchObject({
      items: [],
      skipped: [{ reason: asked.position.question }],
      position: {
        columns: [
          { field: 'Coordenadas (1)', example: '40.4552' },
          { field: 'Coordenadas (2)', example: '-3.7051' },
        ],
        question: expect.stringContaining('could be the latitude'),
      },
    });
    const choices = {
      lat_field: 'Coordenadas (1)',
      lon_field: 'Coordenadas (2)',
    };
    expect((await read(pair, choices)).items).toMatchObject([PUESTO]);
    expect((await read(pair, {}, MADRID)).items).toMatchObject([PUESTO]);
  });

  test.each([
    ['Nombre;X;Y\nA;40.4552;-3.7051', 'could be the latitude'],
    ['Nombre;X;Y\nA;4478521;440214', 'could be the latitude'],
    [
      'Lat inicio;Lon inicio;Lat fin;Lon fin\n40.1;-3.1;40.2;-3.2',
      'which columns',
    ],
  ])('%j asks for its columns', async (text, question) => {
    expect(await read(text, {}, MADRID)).toMatchObject({
      items: [],
      position: { question: expect.stringContaining(question) },
    });
  });

  test('a longitude with no sign is asked about when only the west one is near', async () => {
    const text = 'Nombre;Lat;Lon\nPuesto 1;40 27.312;3 42.306';
    expect(await read(text, {}, MADRID)).toMatchObject({
      items: [],
      position: { question: expect.stringContaining('choose "Lon W"') },
    });
    const west = { lat_field: 'Lat', lon_field: 'Lon W' };
    expect((await read(text, west, MADRID)).items).toMatchObject([PUESTO]);
    const inMenorca = await read(text, {}, { lat: 40, lon: 4 });
    expect(inMenorca.items).toMatchObject([{ lon: expect.closeTo(3.7051, 4) }]);
  });

  test.each([
    ['no official grounds', '3.7051', undefined],
    ['grounds east of Greenwich, and not near', '3.7051', { lat: 42, lon: 1 }],
    ['grounds just west of Greenwich', '0.4', { lat: 40.4, lon: -0.5 }],
    ['an O in no known language', '3.7051 O', undefined],
  ])('the side of Greenwich is asked for, given %s', async (_, lon, near) => {
    const text = `Name;Lat;Lon\nA;40.4552;${lon}`;
    expect(await read(text, {}, near)).toMatchObject({
      items: [],
      position: { question: expect.stringContaining('choose "Lon W"') },
    });
    for (const [lon_field, sign] of [
      ['Lon', 1],
      ['Lon W', -1],
    ]) {
      const { items } = await read(text, { lat_field: 'Lat', lon_field }, near);
      expect(items).toMatchObject([
        { lat: 40.4552, lon: sign * parseFloat(lon) },
      ]);
    }
  });

  test.each([
    ['Name;Breite;Länge\nA;48,1 N;11,5 O', [11.5]],
    ['Name;Breite N;Länge O\nA;48,1;11,5', [11.5]],
    ['Name;Lat;Lon\nA;48,1 N;0,5 O\nB;48,1 N;0,2 W', [0.5, -0.2]],
    ['Name;Lat;Lon\nA;48,1 N;0,5 O\nB;48,1 N;0,2 E', [-0.5, 0.2]],
    ['Name;Lat;Lon (E/O)\nA;48,1 N;0,5 O', [-0.5]],
    ['Name;Lat;Lon\nA;48,1 N;3,5 W\nNo letter;48,1;3,6', [-3.5]],
  ])('the letters of %j give the longitudes %j', async (text, expected) => {
    expect((await read(text)).items.map(({ lon }) => lon)).toEqual(expected);
  });

  test('degrees in an old datum ask for its code', () =>
    expect(read('Datum ED50\nLat;Lon\n40.4552;-3.7051')).rejects.toThrow(
      /in ED50. Enter the EPSG code/,
    ));

  test('a doubtful row in degrees is skipped with its cause', async () => {
    const preview = await read(
      [
        'Nombre,Lat,Lon',
        'Puesto 1,40.4552,-3.7051',
        'Puesto 2,40.4553,-3.7051',
        'Commas,40,4,-3,7',
        'Whole,40,-3',
        'Blank,,',
        'Minutes,40 61.5,-3 42.3',
        'Both north,40.4N,3.7N',
        'Metres,4478521,440214',
        'Total,80.9105,-7.4102',
      ].join('\n'),
    );
    expect(preview.items).toHaveLength(2);
    expect(reasons(preview)).toEqual([
      expect.stringMatching(/^Row 4: Commas: It has more cells/),
      expect.stringMatching(/^Row 5: Whole: .*"40 -3".*whole degrees/),
      'Row 6: Blank: It has no position',
      expect.stringMatching(/^Row 7: .*cannot be read/),
      expect.stringMatching(/^Row 8: .*cannot be read/),
      expect.stringMatching(/^Row 9: .*not in degrees/),
      'Row 10: Total: A total, not a point.',
    ]);
  });

  test('a doubtful row in metres is skipped with its cause', async () => {
    const preview = await read(
      [
        'Nombre;Huso;X;Y',
        'Puesto 1;30;440214;4478521',
        'West;29;740212;4478521',
        'Marks;30;440.214;4478521',
        'Degrees;;-3.7051;40.4552',
      ].join('\n'),
      { epsg: '25830' },
    );
    expect(preview.items).toMatchObject([PUESTO]);
    expect(reasons(preview)).toEqual([
      expect.stringContaining('UTM zone 29'),
      expect.stringContaining('decimals or for thousands'),
      expect.stringContaining('not in metres'),
    ]);
  });
});

test('a sheet with too many points is refused before it asks for an EPSG code', () =>
  expect(read(`X;Y\n${'440214;4478521\n'.repeat(10_001)}`)).rejects.toThrow(
    'more than 10,000 waypoints',
  ));

test('any way of writing a place gives that place', () => {
  const sexagesimal = (degrees, parts) => {
    const hundredths = Math.round(Math.abs(degrees) * 360_000);
    const [whole, rest] = [
      Math.floor(hundredths / 360_000),
      hundredths % 360_000,
    ];
    return parts === 2
      ? `${whole}° ${(rest / 6000).toFixed(4)}'`
      : `${whole}°${Math.floor(rest / 6000)}'${(rest % 6000) / 100}"`;
  };
  const degrees = (most) =>
    fc
      .integer({ min: -most * 1e5, max: most * 1e5 })
      .map((n) => n / 1e5 || 0.5);
  return fc.assert(
    fc.asyncProperty(
      degrees(89),
      degrees(179),
      fc.constantFrom(1, 2, 3),
      fc.constantFrom('.', ','),
      fc.constantFrom('sign', 'before', 'after'),
      fc.constantFrom(';', ' ', ', '),
      async (lat, lon, parts, mark, side, gap) => {
        const written = (value, letters) => {
          const text = (
            parts === 1 ? Math.abs(value).toFixed(5) : sexagesimal(value, parts)
          ).replace('.', mark);
          const letter = letters[Number(value < 0)];
          if (side === 'sign') return value < 0 ? `-${text}` : text;
          return side === 'before' ? letter + text : `${text} ${letter}`;
        };
        const { items } = await read(
          `Name;Lat${gap}Lon\nA;${written(lat, 'NS')}${gap}${written(lon, 'EW')}`,
          {},
          { lat, lon },
        );
        expect(items).toMatchObject([
          { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
        ]);
      },
    ),
    { seed: 2, numRuns: 400 },
  );
});

test('any jumble gives waypoints or a refusal, never a crash', () => {
  const piece = fc.constantFrom(
    ...[
      'lat',
      'lon',
      'X',
      'Y',
      '__proto__',
      '40.5',
      '-3,7',
      '440214',
      '30T',
      '1e99',
      'N',
      'W',
    ],
    ...[';', ';', ',', '\t', '\n', '\n', '"', ' ', '°', "'", '(', 'POINT'],
  );
  return fc.assert(
    fc.asyncProperty(
      fc.array(piece, { minLength: 1, maxLength: 40, size: 'max' }),
      async (pieces) => {
        const { items } = await read(pieces.join(''), {}, MADRID).catch(
          (error) => {
            expect(error).toBeInstanceOf(ApiError);
            return { items: [] };
          },
        );
        for (const { lat, lon } of items) {
          expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
        }
      },
    ),
    { seed: 3, numRuns: 2000 },
  );
});
