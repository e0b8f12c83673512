import { expect, test } from 'vitest';
import { readWaypoints } from '../../src/features/markers/readWaypoints';

const MADRID = { lat: 40.4, lon: -3.7 };
const read = (...rows) =>
  readWaypoints(Buffer.from(rows.join('\r\n')), {}, MADRID);
const placed = ({ items }) =>
  items.map(
    ({ name, lat, lon }) => `${name} ${lat.toFixed(4)} ${lon.toFixed(4)}`,
  );

test.each([
  [
    'Nombre;Lat grados;Lat min;Lat seg;Lon grados;Lon min;Lon seg',
    'Peña;40;27;18,7;-3;42;18,4',
  ],
  ['Nombre;Latitud;;;;Longitud;;;', 'Peña;40;27;18,7;N;3;42;18,4;W'],
  ['Nombre;Nº;Lat;Min;Lon;Min', 'Peña;7;40;27,312;-3;42,306'],
  ['Nombre;Latitud;N/S;Longitud;E/O', 'Peña;40,4552;N;3,7051;O'],
  ['Nombre;Latitud;Longitud;Orientación', 'Peña;40,4552;-3,7051;E'],
  ['Nombre;Año;Mes;Latitud;Longitud', 'Peña;26;10;40,4552;-3,7051'],
])('a position is put together from its columns: %s', async (...rows) => {
  expect(placed(await read(...rows))).toEqual(['Peña 40.4552 -3.7051']);
});

test('a row that lacks a part of its position is skipped', async () => {
  const preview = await read(
    'Nombre;Latitud;;;Longitud;;',
    'Peña;40;27;18,7;-3;42;18,4',
    'Soto;40;;18,7;-3;42;18,4',
  );
  expect(placed(preview)).toEqual(['Peña 40.4552 -3.7051']);
  expect(preview.skipped).toMatchObject([{ name: 'Row 3: Soto' }]);
});

test('a row with its numbers swapped or its minus lost is skipped, and a far one is kept', async () => {
  const preview = await read(
    'Nombre;Latitud;Longitud',
    ...['Peña', 'Soto', 'Vega', 'Loma'].map(
      (name) => `${name};40,4552;-3,7051`,
    ),
    'Swapped;-3,7061;40,4562',
    'Minus;40,4562;3,7061',
    'Girona;42,1;2,8',
  );
  expect(placed(preview).slice(4)).toEqual(['Girona 42.1000 2.8000']);
  const reason = expect.stringContaining('far from the others');
  expect(preview.skipped).toEqual([
    { name: 'Row 6: Swapped', reason },
    { name: 'Row 7: Minus', reason },
  ]);
});

test('points that have only a number are named by it', async () => {
  expect(placed(await read('Punto;Lat;Lon', 'P1;40,4552;-3,7051'))).toEqual([
    'P1 40.4552 -3.7051',
  ]);
});
