import { foldedWords, WORD_CHARACTERS } from '../text';
import type { DocumentHit } from './document';
import { foldPage, LINE_END_HYPHEN, readingsOf, type Query } from './query';
import { isRow } from './rows';

const LETTERS = `[${WORD_CHARACTERS}\\u0300-\\u036f\\u00b2\\u00b3\\u00b9\\u2070-\\u2079]+`;
const WRITTEN_WORD = new RegExp(`${LETTERS}(?:-?\\u00ad${LETTERS})*`, 'g');

export type Mark = DocumentHit['marks'][number];
export type MarkedText = { text: string; marks: Mark[] };
type Word = Mark & { folded: string };

function shown(text: string): string {
  return text.replaceAll(LINE_END_HYPHEN, '');
}

/** The words of each reading of a paragraph, placed in the paragraph as it is shown. */
function wordsOf(paragraph: string): Word[][] {
  const joined: Word[] = [];
  const split: Word[] = [];
  let hidden = 0;
  for (const { 0: written, index } of paragraph.matchAll(WRITTEN_WORD)) {
    const start = index - hidden;
    const end = start + shown(written).length;
    hidden += written.length - (end - start);
    const [whole = [], halves = whole] = readingsOf(written).map((reading) =>
      foldedWords(reading).map((word) => ({ start, end, folded: ` ${word} ` })),
    );
    joined.push(...whole);
    split.push(...halves);
  }
  return hidden > 0 ? [joined, split] : [joined];
}

function runsOf(words: Word[], needles: string[]): Mark[] {
  return words.flatMap(({ start }, index) => {
    const last = words[index + needles.length - 1];
    const found = needles.every((needle, offset) =>
      words[index + offset]?.folded.startsWith(needle),
    );
    return last && found ? [{ start, end: last.end }] : [];
  });
}

function withoutOverlaps(marks: Mark[]): Mark[] {
  let reached = 0;
  return marks
    .sort((a, b) => a.start - b.start)
    .filter(({ start, end }) => {
      if (start < reached) return false;
      reached = end;
      return true;
    });
}

/** A "de" or an "of" stands in every paragraph, so it points at none. */
function tellingWords({ words }: Query): string[] {
  const telling = words.filter((word) => !/^ [a-z]{1,2} $/.test(word));
  return telling.length > 0 ? telling : words;
}

/** Marks the exact phrase where the paragraph has it, and otherwise each of the words. */
export function markParagraph(
  paragraph: string,
  query: Query | null,
): MarkedText {
  const text = shown(paragraph);
  if (!query) return { text, marks: [] };
  const readings = wordsOf(paragraph);
  const find = (needles: string[]): Mark[] =>
    readings.flatMap((words) => runsOf(words, needles));
  const phrases = query.phraseWords.length > 1 ? find(query.phraseWords) : [];
  const marks =
    phrases.length > 0
      ? phrases
      : tellingWords(query).flatMap((word) => find([word]));
  return { text, marks: withoutOverlaps(marks) };
}

/** The position of the paragraph or row where the phrase starts, or else with most of the words. */
export function bestParagraph(paragraphs: string[], query: Query): number {
  const folded: string[] = [];
  for (const paragraph of paragraphs) {
    const length = folded.push(foldPage(paragraph));
    if (folded[length - 1]?.includes(query.phrase)) return length - 1;
  }
  const straddling = folded.findIndex(
    (paragraph, index) =>
      !paragraphs.slice(index, index + 2).some(isRow) &&
      `${paragraph.trimEnd()}${folded[index + 1] ?? ''}`.includes(query.phrase),
  );
  if (straddling >= 0) return straddling;
  // Every row has the headings' words, so a word that few lines have says the most.
  const scores = folded.map(() => 0);
  for (const word of tellingWords(query)) {
    const having = folded.flatMap((text, at) =>
      text.includes(word) ? at : [],
    );
    for (const at of having)
      scores[at] = (scores[at] ?? 0) + word.length * (1 + 1 / having.length);
  }
  return scores.indexOf(Math.max(...scores));
}
