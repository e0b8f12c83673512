import { foldedWords, foldText } from '../text';
import { cellsOf, isRow } from './rows';

/** Stands in a page's text between what may be one word or two, as at a hyphen that ends a line. */
export const LINE_END_HYPHEN = '\u00ad';
const BROKEN_WORD = /-?\u00ad/g;
export const SHORTEST_STEM = 4;

/** Strings to look for in a folded page, where every word has a space on both sides. */
export interface Query {
  /** One for each typed word. One with no space after it also finds longer words. */
  words: string[];
  /** The same, in the typed order and as the exact phrase needs them. */
  phraseWords: string[];
  phrase: string;
}

/** "pesca" finds "pescador", but "la" must not find "lado", nor "2027" find "20270". */
function needleFor(word: string): string {
  const isStem = word.length >= SHORTEST_STEM && !/\d$/.test(word);
  return isStem ? ` ${word}` : ` ${word} `;
}

export function parseQuery(typed: string): Query | null {
  const words = foldedWords(typed.replace(/-[ \t]*\r?\n\s*/g, ''));
  if (words.length === 0) return null;
  // The last word of a phrase may still be being typed.
  const phraseWords = words.map((word, index) =>
    index > 0 && index === words.length - 1 ? needleFor(word) : ` ${word} `,
  );
  return {
    // Long words are rarer, so they rule a page out sooner.
    words: [...new Set(words)]
      .sort((a, b) => b.length - a.length)
      .map(needleFor),
    phraseWords,
    phrase: phraseWords.join('').replace(/ {2}/g, ' '),
  };
}

/**
 * A hyphen at a line's end may split one word or join two, and nothing tells which. So text that
 * has one can be read in two ways.
 */
export function readingsOf(text: string): string[] {
  return text.includes(LINE_END_HYPHEN)
    ? [text.replace(BROKEN_WORD, ''), text.replace(BROKEN_WORD, ' ')]
    : [text];
}

/** The stretches of a page that a phrase may run through: rows, headings and the prose between. */
function passagesOf(page: string): string[] {
  const passages = [''];
  const headings = new Set<string>();
  for (const line of page.split('\n')) {
    if (isRow(line)) {
      const cells = cellsOf(line);
      for (const { heading } of cells) headings.add(heading);
      passages.push(cells.map(({ text }) => text).join(' '), '');
    } else passages[passages.length - 1] += `${line}\n`;
  }
  return [...passages, ...headings].filter(Boolean);
}

export function foldPage(text: string): string {
  const passages = passagesOf(text);
  const hyphenated = passages
    .flatMap((passage) => passage.split('\n'))
    .filter((paragraph) => paragraph.includes(LINE_END_HYPHEN));
  const readings = [
    ...passages.map((passage) => passage.replace(BROKEN_WORD, '')),
    ...hyphenated.map((paragraph) => paragraph.replace(BROKEN_WORD, ' ')),
  ];
  return ` ${readings.map(foldText).join(' | ')} `;
}

export function hasEveryWord(folded: string, query: Query): boolean {
  return query.words.every((word) => folded.includes(word));
}
