import { limits, MEGABYTE } from '@hunting/core/limits';
import { fileTypeFromBuffer } from 'file-type';
import { refusal } from '../errors/ApiError';
import { readCsv } from './csv';
import type { Sheet } from './types';

export { filledCount } from './rows';
export { tableOf } from './table';
export type * from './types';

/** An .xls is one of Microsoft's compound files, and so is any workbook with a password. */
const WORKBOOKS = new Set(['xlsx', 'xlsm', 'ods', 'cfb']);
const UTF16_MARK = /^(\xff\xfe|\xfe\xff)/;
// eslint-disable-next-line no-control-regex
const NOT_TEXT = /^%PDF|[\0-\x08]/;

async function kindOf(bytes: Buffer): Promise<string | null> {
  const opening = bytes.toString('latin1', 0, 4096);
  if (UTF16_MARK.test(opening) || !NOT_TEXT.test(opening)) return 'csv';
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return type && WORKBOOKS.has(type.ext) ? type.ext : null;
}

/**
 * The sheets of an .xlsx, .xls or .ods file, or of CSV, or null for any other file. Any text counts as CSV.
 * It blocks its thread and can take hundreds of megabytes: call it inside a worker.
 */
export async function readSheets(
  bytes: Buffer,
  text: { decode: (bytes: Buffer) => string },
): Promise<Sheet[] | null> {
  const kind = await kindOf(bytes);
  if (kind === null) return null;
  if (bytes.length > limits.spreadsheetBytes) {
    throw refusal('spreadsheet_too_large.bytes', {
      megabytes: limits.spreadsheetBytes / MEGABYTE,
    });
  }
  if (kind === 'csv') return [readCsv(text.decode(bytes))];
  const { readWorkbook } = await import('./workbook');
  return readWorkbook(bytes, kind === 'ods');
}
