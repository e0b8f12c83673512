import { createRequire } from 'node:module';
import type * as SheetJs from '@e965/xlsx';
import { limits } from '@hunting/core/limits';
import { unzipSync, zipSync } from 'fflate';
import { refusal } from '../errors/ApiError';
import { checkRowCount, filledCount } from './rows';
import type { Cell, Row, Sheet } from './types';

/** Only the CommonJS build brings the code pages of old .xls files. */
const { read, SSF } = createRequire(import.meta.url)(
  '@e965/xlsx',
) as typeof SheetJs;

const DAYS_FROM_1900_TO_1904 = 1462;

/** GDAL and QGIS write an .ods number as an empty element, which SheetJS takes for a blank cell. */
function withEndTags(ods: Buffer): Uint8Array {
  const parts = unzipSync(ods, {
    filter: ({ name }) => /^[^/]+$|manifest/.test(name),
  });
  const content = Buffer.from(parts['content.xml'] ?? [])
    .toString()
    .replace(
      /(<table:table-cell [^<>]*office:value=[^<>]*)\/>/g,
      '$1></table:table-cell>',
    );
  return zipSync(
    { ...parts, 'content.xml': Buffer.from(content) },
    { level: 0 },
  );
}

function open(bytes: Buffer, isOds: boolean): SheetJs.WorkBook {
  try {
    return read(isOds ? withEndTags(bytes) : bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: limits.spreadsheetRows + 1,
    });
  } catch (error) {
    throw /password|encrypt/i.test(String(error))
      ? refusal('unreadable_spreadsheet.password')
      : refusal('unreadable_spreadsheet.damaged');
  }
}

/** A number keeps every digit, whatever its cell shows. A date is ISO text, and 00123 stays text. */
function cellOf(cell: SheetJs.CellObject | undefined, epoch: number): Cell {
  if (cell?.v === undefined || cell.t === 'e') return '';
  const { v: value, z: format = '' } = cell;
  if (typeof value !== 'number') return String(value).trim();
  if (/^00+$/.test(`${format}`) && Number.isInteger(value)) {
    return SSF.format(format, value);
  }
  if (!SSF.is_date(format)) return value;
  if (!/[dy]/i.test(`${format}`.replace(/\[.*?\]|".*?"/g, ''))) {
    return SSF.format('[h]:mm:ss.000', value).replace(/\.?0{1,3}$/, '');
  }
  const iso = Number.isInteger(value) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
  return SSF.format(iso, value + epoch);
}

function rowsOf(sheet: SheetJs.WorkSheet | undefined, epoch: number): Row[] {
  const rows: Row[] = [];
  sheet?.['!data']?.forEach((stored, index) => {
    const cells = Array.from(stored ?? [], (cell) => cellOf(cell, epoch));
    if (filledCount(cells) === 0) return;
    checkRowCount(index + 1);
    rows.push({ number: index + 1, cells });
  });
  return rows;
}

/** The sheets that are not hidden. */
export function readWorkbook(bytes: Buffer, isOds: boolean): Sheet[] {
  const { SheetNames, Sheets, Workbook } = open(bytes, isOds);
  const epoch = Workbook?.WBProps?.date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  const sheets = SheetNames.filter(
    (_, index) => !Workbook?.Sheets?.[index]?.Hidden,
  ).map((name) => ({ name, rows: rowsOf(Sheets[name], epoch) }));
  checkRowCount(sheets.reduce((sum, { rows }) => sum + rows.length, 0));
  return sheets;
}
