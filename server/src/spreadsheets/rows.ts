import { limits } from '@hunting/core/limits';
import { refusal } from '../errors/ApiError';
import type { Cell } from './types';

export function filledCount(cells: Cell[]): number {
  return cells.filter((cell) => cell !== '').length;
}

export function checkRowCount(count: number): void {
  if (count <= limits.spreadsheetRows) return;
  throw refusal('spreadsheet_too_large.rows', { most: limits.spreadsheetRows });
}

/** The number of cells that most rows of several cells have, or 0. */
export function usualWidth(rows: Cell[][]): number {
  const counts = new Map([[0, 0]]);
  let usual = 0;
  for (const { length } of rows) {
    if (length < 2) continue;
    const count = (counts.get(length) ?? 0) + 1;
    counts.set(length, count);
    if (count > (counts.get(usual) ?? 0)) usual = length;
  }
  return usual;
}
