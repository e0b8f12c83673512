import { Readable } from 'node:stream';
import { setImmediate as nextLoopTurn } from 'node:timers/promises';
import type { CsvFormat } from '@hunting/core/federation';
import { stringify } from 'csv-stringify/sync';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

const ROWS_PER_STEP = 25;

/** Numbers stay numbers, so a negative longitude is not taken for a formula. */
export type CsvCell = string | number | null;
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

/** Excel takes semicolons wherever the decimal mark is a comma, and in the Swiss format. */
export function csvFormatIn(country: string): CsvFormat {
  const { language } = new Intl.Locale('und', { region: country }).maximize();
  const decimal = (0.5).toLocaleString(`${language}-${country}`).includes(',')
    ? ','
    : '.';
  const semicolons = decimal === ',' || ['CH', 'LI'].includes(country);
  return { separator: semicolons ? ';' : ',', decimal };
}

/**
 * CSV for spreadsheets. The byte order mark makes Excel read UTF-8, and text
 * that would run as a formula gets a leading apostrophe.
 */
export function csvFile<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
  format: CsvFormat = {},
): string {
  return `\uFEFF${csvLines([Object.keys(columns)], format)}${csvRows(columns, rows, format)}`;
}

/** The same for a long list: a few rows at a time, so that other requests go on. */
export function csvStream<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
  format: CsvFormat,
): Readable {
  async function* pieces(): AsyncGenerator<string> {
    yield csvFile(columns, [], format);
    for (let from = 0; from < rows.length; from += ROWS_PER_STEP) {
      await nextLoopTurn();
      yield csvRows(columns, rows.slice(from, from + ROWS_PER_STEP), format);
    }
  }
  return Readable.from(pieces(), { objectMode: false });
}

/** More rows for a file that `csvFile` began. */
export function csvRows<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
  format: CsvFormat,
): string {
  const cells = Object.values(columns);
  return csvLines(
    rows.map((row) => cells.map((cell) => cell(row))),
    format,
  );
}

function csvLines(
  lines: CsvCell[][],
  { separator = ',', decimal = separator === ';' ? ',' : '.' }: CsvFormat,
): string {
  return stringify(lines, {
    delimiter: separator,
    cast: { number: (value) => String(value).replace('.', decimal) },
    escape_formulas: true,
    record_delimiter: 'windows',
    // Some spreadsheets split on any of these unless the cell is quoted.
    quoted_match: /[,;\t\r\n]/,
  });
}
