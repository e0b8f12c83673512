import { serverWords } from '../words';
import { filledCount, usualWidth } from './rows';
import type { Row, Sheet, Table } from './types';

function lettersOf(column: number): string {
  const last = String.fromCharCode(65 + (column % 26));
  return column < 26 ? last : lettersOf(Math.floor(column / 26) - 1) + last;
}

function headingsOf(header: Row | undefined, width: number): string[] {
  const taken = new Set<string>();
  for (let column = 0; column < width; column += 1) {
    const letters = lettersOf(column);
    let heading =
      String(header?.cells[column] ?? '').replace(/\s+/g, ' ') ||
      serverWords.unnamed.column(letters);
    while (taken.has(heading)) heading += ` (${letters})`;
    taken.add(heading);
  }
  return [...taken];
}

/**
 * The rows below `header`, which the caller finds by the headings that it knows. With no header
 * the columns are named by letter. A header that is repeated further down is left out.
 */
export function tableOf(sheet: Sheet, header: Row | undefined): Table {
  const headerText = header?.cells.join();
  const rows = sheet.rows.filter(
    ({ number, cells }) =>
      number > (header?.number ?? 0) && cells.join() !== headerText,
  );
  const usual = usualWidth(rows.map(({ cells }) => cells));
  const stated = header?.cells.length ?? usual;
  const isCsv = sheet.name === null;
  const width = isCsv
    ? stated
    : rows.reduce((most, { cells }) => Math.max(most, cells.length), stated);
  return {
    headings: headingsOf(header, width),
    rows: rows.map((row) => ({
      ...row,
      isShifted:
        isCsv &&
        (row.cells.length > Math.max(stated, usual) ||
          filledCount(row.cells.slice(stated)) > 0),
    })),
  };
}
