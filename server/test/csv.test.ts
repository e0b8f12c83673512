import { expect, test } from 'vitest';
import { csvFile } from '../src/csv';

const lineOf = (cell) =>
  csvFile({ Value: (row) => row }, [cell]).slice('\uFEFFValue\r\n'.length, -2);

test('starts with the mark that makes a spreadsheet read accents, and has a header when empty', () => {
  expect(csvFile({ Año: () => '', Ñ: () => '' }, [])).toBe('\uFEFFAño,Ñ\r\n');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+34 600', "'+34 600"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [-1.45, '-1.45'],
  [null, ''],
  ['Peña, "Ω"', '"Peña, ""Ω"""'],
  ['one\ntwo', '"one\ntwo"'],
  ['a;b', '"a;b"'],
])('writes %j as %s', (cell, written) => {
  expect(lineOf(cell)).toBe(written);
});
