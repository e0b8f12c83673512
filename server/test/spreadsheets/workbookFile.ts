import { type BookType, utils, write } from '@e965/xlsx';

/** A cell is a value, or an object with a format, as `{ t: 'n', v: 7, z: '000' }`. */
export function workbookFile(
  sheets: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  return write(book, { type: 'buffer', bookType });
}
