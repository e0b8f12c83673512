import { limits } from '@hunting/core/limits';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { TextReader } from '../../src/mapFiles/text';
import { readSheets, tableOf } from '../../src/spreadsheets';
import { workbookFile } from './workbookFile';

const read = (file) => readSheets(Buffer.from(file), new TextReader());
const cellsOf = async (file) =>
  (await read(file))[0].rows.map(({ cells }) => cells);

test('CSV comes back as it was written, with any separator and line ending', () => {
  const cell = fc
    .array(fc.constantFrom('ñ', '12,5', '007', '"', ' ', '\n', '03/04'))
    .map((pieces) => `x${pieces.join('')}`.trim());
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell, cell), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.boolean(),
      async (rows, delimiter, record_delimiter, bom) => {
        const all = [['A', 'B', 'C'], ...rows];
        const options = {
          delimiter,
          record_delimiter,
          bom,
          quoted_match: '\n',
        };
        expect(await cellsOf(stringify(all, options))).toEqual(all);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test.each(['xlsx', 'xls', 'ods'] as const)(
  'an .%s keeps every digit and the numbers of its rows',
  async (format) => {
    const rows = [[], ['Peña', { t: 'n', v: 40.455212, z: '0.00' }]];
    expect(await read(workbookFile({ Norte: rows }, format))).toEqual([
      { name: 'Norte', rows: [{ number: 2, cells: ['Peña', 40.455212] }] },
    ]);
  },
);

test('an .ods number is read when its cell shows no text, as GDAL writes it', async () => {
  const parts = unzipSync(workbookFile({ A: [['Peña', 40.5]] }, 'ods'));
  const written = strFromU8(parts['content.xml']);
  const content = written.replace(
    '><text:p>40.5</text:p></table:table-cell>',
    '/>',
  );
  expect(content).not.toBe(written);
  const file = zipSync({ ...parts, 'content.xml': strToU8(content) });
  expect(await cellsOf(file)).toEqual([['Peña', 40.5]]);
});

test('a padded code, a date and a time are read as text', async () => {
  const row = [
    { t: 'n', v: 123, z: '00000' },
    { t: 'n', v: 46480, z: 'dd/mm/yyyy' },
    { t: 'n', v: (40 + 27 / 60 + 10 / 3600) / 24, z: '[h]:mm:ss' },
  ];
  expect(await cellsOf(workbookFile({ A: [row] }))).toEqual([
    ['00123', '2027-04-03', '40:27:10'],
  ]);
});

test('a table names each column once, and leaves out its title and a repeated header', async () => {
  const [sheet] = await read('Title\n\nA;;A\n1;2;3\nA;;A\n4;5;6;7\n8;9;10');
  expect(tableOf(sheet, sheet.rows[1])).toMatchObject({
    headings: ['A', 'Column B', 'A (C)'],
    rows: [
      { number: 4, isShifted: false },
      { number: 6, isShifted: true },
      { number: 7, isShifted: false },
    ],
  });
});

test('a file of another kind is left to other readers', async () => {
  expect(await read('%PDF-1.7')).toBeNull();
  expect(await read([0xff, 0xd8, 0xff, 0xe0, 0, 16])).toBeNull();
});

test('each refusal names its cause', async () => {
  await expect(read('A;B\n"open;1\nnext;2')).rejects.toThrow(
    'Row 2 has a quotation mark',
  );
  await expect(
    read(workbookFile({ A: [[1]] }, 'xls').subarray(0, 600)),
  ).rejects.toThrow('damaged');
  await expect(
    read(Buffer.alloc(limits.spreadsheetBytes + 1, 'a')),
  ).rejects.toThrow('at most 50 MB');
  const rows = 'a\n'.repeat(limits.spreadsheetRows);
  expect(await cellsOf(rows)).toHaveLength(250_000);
  await expect(read(`${rows}b`)).rejects.toThrow('at most 250,000 rows');
});
