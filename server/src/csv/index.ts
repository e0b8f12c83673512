import { stringify } from 'csv-stringify/sync';

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Numbers stay numbers, so a negative longitude is not taken for a formula. */
export type CsvCell = string | number | null;
export type CsvColumns<Row> = Record<string, (row: Row) => CsvCell>;

/**
 * CSV for spreadsheets. The byte order mark makes Excel read UTF-8, and text
 * that would run as a formula gets a leading apostrophe.
 */
export function csvFile<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
): string {
  return `\uFEFF${csvLines([Object.keys(columns)])}${csvRows(columns, rows)}`;
}

/** More rows for a file that `csvFile` began. */
export function csvRows<Row>(
  columns: CsvColumns<Row>,
  rows: readonly Row[],
): string {
  const cells = Object.values(columns);
  return csvLines(rows.map((row) => cells.map((cell) => cell(row))));
}

function csvLines(lines: CsvCell[][]): string {
  return stringify(lines, {
    escape_formulas: true,
    record_delimiter: 'windows',
    // Some spreadsheets also split on these unless the cell is quoted.
    quoted_match: /[;\t\r\n]/,
  });
}
