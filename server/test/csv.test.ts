import { expect, test } from 'vitest';
import { csvFile, csvFormatIn } from '../src/csv';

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

test.each([
  ['ES', 'A;B\r\n"-1,45";"5,6 mm"'],
  ['DE', 'A;B\r\n"-1,45";"5,6 mm"'],
  ['CH', 'A;B\r\n-1.45;"5,6 mm"'],
  ['GB', 'A,B\r\n-1.45,"5,6 mm"'],
  ['MX', 'A,B\r\n-1.45,"5,6 mm"'],
])('writes what Excel reads in %s', (country, written) => {
  expect(
    csvFile({ A: () => -1.45, B: () => '5,6 mm' }, [{}], csvFormatIn(country)),
  ).toBe(`\uFEFF${written}\r\n`);
});
