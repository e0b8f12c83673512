import {
  bestParagraph,
  markParagraph,
  type Mark,
  type MarkedText,
} from './marking';
import type { Query } from './query';
import { cellsOf, isRow } from './rows';

/** Where a heading would run into what follows it. */
const UNPUNCTUATED_BREAK = /([^.:;,])\n(.)/g;
const SNIPPET_LEAD = 60;
const SNIPPET_LENGTH = 200;
/** A row's cells share this much room, but none gets less than the second. */
const ROW_LENGTH = 400;
const SHORTEST_CELL = 80;

/** The first mark that is more than a "de" or a "the". */
function anchorOf(marks: Mark[]): Mark {
  return (
    marks.find(({ start, end }) => end - start > 3) ??
    marks[0] ?? { start: 0, end: 0 }
  );
}

function shifted(marks: Mark[], by: number): Mark[] {
  return marks.map(({ start, end }) => ({ start: start + by, end: end + by }));
}

/** The part around the marks, cut at spaces. */
function excerptOf(
  { text, marks }: MarkedText,
  lead: number,
  length: number,
): MarkedText {
  const anchor = anchorOf(marks);
  const from =
    anchor.start <= lead
      ? 0
      : Math.min(
          text.indexOf(' ', anchor.start - lead) + 1 || anchor.start,
          anchor.start,
        );
  const limit = from + length;
  const to =
    limit >= text.length
      ? text.length
      : Math.max(text.lastIndexOf(' ', limit), anchor.end);
  const opening = from > 0 ? '… ' : '';
  return {
    text: opening + text.slice(from, to) + (to < text.length ? ' …' : ''),
    marks: shifted(
      marks.filter(({ start, end }) => start >= from && end <= to),
      opening.length - from,
    ),
  };
}

function joined(parts: MarkedText[], separator: string): MarkedText {
  return parts.reduce((whole, { text, marks }) => ({
    text: whole.text + separator + text,
    marks: [
      ...whole.marks,
      ...shifted(marks, whole.text.length + separator.length),
    ],
  }));
}

/** Every cell behind its heading. Only long cells are cut. */
function rowSnippet(row: string, query: Query, lead: number): MarkedText {
  const cells = cellsOf(row);
  const room = Math.max(SHORTEST_CELL, Math.floor(ROW_LENGTH / cells.length));
  return joined(
    cells.map(({ heading, text }) => {
      const whole = markParagraph(text, query);
      const fits = row.length <= ROW_LENGTH || text.length <= room;
      const value = fits ? whole : excerptOf(whole, lead, room);
      return heading
        ? joined([markParagraph(heading, query), value], ': ')
        : value;
    }),
    ' · ',
  );
}

/** One row of a table, or a few lines of prose around the words. */
export function snippetOf(
  page: string,
  query: Query,
  lead = SNIPPET_LEAD,
): MarkedText & { isRow?: true } {
  const paragraphs = page.split('\n');
  const at = bestParagraph(paragraphs, query);
  let passage = paragraphs[at] ?? '';
  if (isRow(passage))
    return { ...rowSnippet(passage, query, lead), isRow: true };
  // A heading, or a phrase at a paragraph's end, needs what follows it.
  for (const following of paragraphs.slice(at + 1, at + 3)) {
    if (isRow(following)) break;
    passage += `\n${following.slice(0, SNIPPET_LENGTH)}`;
  }
  const prose = passage
    .replace(UNPUNCTUATED_BREAK, (_, last: string, first: string) =>
      first === first.toLowerCase() ? `${last} ${first}` : `${last} · ${first}`,
    )
    .replaceAll('\n', ' ');
  return excerptOf(markParagraph(prose, query), lead, SNIPPET_LENGTH);
}
