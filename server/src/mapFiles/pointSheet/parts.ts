/** Positions whose degrees, minutes, seconds or letter each have a column. */
import { foldText } from '@hunting/core/text';
import type { Cell, Row, Sheet } from '../../spreadsheets';

const DEGREES = /^[-+]?\d{1,3} ?[°º]?$/;
const WHOLE_MINUTES = /^[0-5]?\d ?'?$/;
const LAST_PART = /^[0-5]?\d([.,]\d+)? ?['"]*$/;
const MINUTES_HEADING = /(^| )m(in\w*)?$|^$/;
/** A stand's "Facing" column has the same letters. */
const LETTER_HEADING = /^(n ?s|s ?n|e ?[ow]|[ow] ?e|hemis.*|lat.*|lon.*)?$/;
const LETTERS = [/^[NS]$/i, /^[EWO]$/i];
const ROWS_TO_JUDGE_BY = 200;

const textIn = (cells: Cell[], at: number): string =>
  String(cells[at] ?? '').trim();

/** The first and last column of each position that is spread over several. */
function spansIn(sample: Row[], header: Row | undefined): [number, number][] {
  const holds = (at: number, pattern: RegExp): boolean => {
    const texts = sample.map(({ cells }) => textIn(cells, at)).filter(Boolean);
    return texts.filter((text) => pattern.test(text)).length > texts.length / 2;
  };
  const isHeaded = (at: number, pattern: RegExp): boolean =>
    header !== undefined && pattern.test(foldText(textIn(header.cells, at)));
  const width = sample[0]?.cells.length ?? 0;

  const split: [number, number][] = [];
  // From the right, so that a row's number is not taken for degrees.
  for (let last = width - 1; last > 0; last--) {
    if (
      !holds(last, LAST_PART) ||
      !sample.some(({ cells }) => /[.,]/.test(textIn(cells, last)))
    )
      continue;
    const inMinutes =
      holds(last - 1, DEGREES) && isHeaded(last, MINUTES_HEADING);
    const inSeconds =
      holds(last - 1, WHOLE_MINUTES) &&
      holds(last - 2, DEGREES) &&
      (!inMinutes || isHeaded(last - 1, MINUTES_HEADING));
    if (inSeconds || inMinutes) split.push([last - (inSeconds ? 2 : 1), last]);
  }
  const spans = split.length === 2 ? split : [];
  for (let at = 1; at < width; at++) {
    if (
      !isHeaded(at, LETTER_HEADING) ||
      !LETTERS.some((letter) => holds(at, letter))
    )
      continue;
    const before = spans.find(([, last]) => last === at - 1);
    if (before) before[1] = at;
    else if (holds(at - 1, /\d[.,°º]/)) spans.push([at - 1, at]);
  }
  return spans;
}

/** Writes each such position whole in its first column. `start` is the first point's place among the rows. */
export function withPartsJoined(
  sheet: Sheet,
  header: Row | undefined,
  start: number,
): Sheet {
  const spans = spansIn(
    sheet.rows.slice(start, start + ROWS_TO_JUDGE_BY),
    header,
  );
  if (spans.length === 0) return sheet;
  const rows = sheet.rows.map((row) => {
    if (row.number <= (header?.number ?? 0)) return row;
    const cells = [...row.cells];
    for (const [first, last] of spans) {
      const parts = cells.slice(first, last + 1);
      cells.fill('', first, last + 1);
      // With a part missing, the rest would read as another place.
      if (parts.some((part) => part !== ''))
        cells[first] = parts
          .map((part) => (part === '' ? '?' : part))
          .join(' ');
    }
    return { ...row, cells };
  });
  return { ...sheet, rows };
}
