import Papa from 'papaparse';
import { refusal } from '../errors/ApiError';
import { checkRowCount, filledCount, usualWidth } from './rows';
import type { Row, Sheet } from './types';

/** The comma is last, since it also stands in numbers and sentences. */
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64_000;
/** Excel reads this first line as the separator, and does not show it. */
const STATED_SEPARATOR = /^"?sep=(.)"?\n/i;

/** The one that leaves the fewest rows outside a table. Papa's own guess is misled by a title above the header, and by decimal commas. */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const misfits = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter });
    const width = usualWidth(data);
    const start = data.findIndex(({ length }) => length >= width);
    return width === 0
      ? Infinity
      : data.filter(({ length }, at) => at < start || length < 2).length;
  });
  return SEPARATORS[misfits.indexOf(Math.min(...misfits))] as string;
}

export function readCsv(whole: string): Sheet {
  const lines = whole.replace(/\r+\n?/g, (end) =>
    end.endsWith('\n') ? '\n' : '\n'.repeat(end.length),
  );
  const stated = STATED_SEPARATOR.exec(lines);
  const text = lines.slice(stated?.[0].length);
  const rows: Row[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter: stated?.[1] ?? separatorOf(text),
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // An open quote swallows the rows after it.
      if (errors.length > 0) {
        throw refusal('unreadable_spreadsheet.quote', { row: number });
      }
      const cells = data.map((cell) => cell.trim());
      if (filledCount(cells) > 0) checkRowCount(rows.push({ number, cells }));
    },
  });
  return { name: null, rows };
}
