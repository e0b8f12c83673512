import { LINE_END_HYPHEN } from '@hunting/core/documents';
import { withAccentsJoined, withoutOverprint } from './glyphs';
import {
  median,
  splitWhere,
  type Piece,
  type Some,
  type TextRun,
} from './shapes';

// Gaps are in text sizes.
export const WORD_GAP = 0.1;
const WIDEST_TRACKING = 1.1;
/** Digits this far apart are a table's cells sooner than one number. */
const WIDEST_DIGIT_TRACKING = 0.2;
const FEWEST_SPACED_LETTERS = 4;

const BLANK = /^[\s\p{Cc}]*$/u;
const LETTER = /^\p{L}\p{M}*$/u;
const DIGIT = /\d/;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const gapBetween = (a: TextRun, b: TextRun): number =>
  (b.x - a.x - a.width) / Math.max(a.size, b.size);

function leavesLine(a: TextRun, b: TextRun): boolean {
  const gap = gapBetween(a, b);
  return (
    a.turn !== b.turn ||
    (a.font !== b.font && DIGIT.test(a.text) !== DIGIT.test(b.text)) ||
    Math.abs(a.y - b.y) > 0.15 * Math.max(a.size, b.size) ||
    gap > 2 * WIDEST_TRACKING ||
    (gap < -0.3 && b.x < a.x + a.width / 3) ||
    SUPERSCRIPTS.includes(a.text) !== SUPERSCRIPTS.includes(b.text)
  );
}

/** The usual gap between the glyphs, if they are those of letter-spaced words. */
function trackingOf(words: TextRun[][]): number {
  const gaps: number[] = [];
  for (const word of words)
    word.reduce((before, run) => (gaps.push(gapBetween(before, run)), run));
  if (gaps.filter((gap) => gap > WORD_GAP / 2).length < 0.7 * gaps.length)
    return 0;
  const runs = words.flat();
  const letters = runs.filter(({ text }) => LETTER.test(text)).length;
  const widest =
    letters > runs.length / 2 ? WIDEST_TRACKING : WIDEST_DIGIT_TRACKING;
  const usual = median(gaps);
  return gaps.length >= 2 && usual < widest ? usual : 0;
}

function pieceOf(runs: Some<TextRun>, joint = ''): Piece {
  const [{ x, y, font, turn = 0 }] = runs;
  let [text, right, size] = ['', x, 0];
  for (const run of runs) {
    text += text && joint ? joint + run.text : run.text;
    right = Math.max(right, run.x + run.width);
    size = Math.max(size, run.size);
  }
  return { text, left: x, right, y, size, font, turn, order: 0 };
}

/** Splits glyphs that follow each other on one baseline into words. */
function wordsAlong(runs: TextRun[]): Piece[] {
  const inked: TextRun[] = [];
  const beforeSpace = new Set<TextRun | undefined>();
  runs.forEach((run, at) => {
    const [before, next] = [inked.at(-1), runs[at + 1]];
    if (!BLANK.test(run.text)) inked.push(run);
    // Some programs draw a space and then kern it away.
    else if (!before || !next || gapBetween(before, next) > 0.03)
      beforeSpace.add(before);
    if (run.text.length > 1 && run.text.endsWith(' ')) beforeSpace.add(run);
  });
  const spaced = splitWhere(inked, (before) => beforeSpace.has(before));
  const lineTracking = trackingOf(spaced);
  const words = spaced.flatMap((word) => {
    const tracking = (word.length > 2 && trackingOf([word])) || lineTracking;
    const least = WORD_GAP + tracking * 1.1 + (tracking > 0 ? 0.05 : 0);
    return splitWhere(word, (a, b) => gapBetween(a, b) > least);
  });
  return joinSingleLetters(words, beforeSpace);
}

/** "V E D A" typed with spaces may be a word or four letters, so it is kept to be found as both. */
function joinSingleLetters(
  words: Some<TextRun>[],
  beforeSpace: Set<TextRun | undefined>,
): Piece[] {
  const single = (word: Some<TextRun>): boolean =>
    word.length === 1 && LETTER.test(word[0].text.trim());
  return splitWhere(words, (a, b) => !single(a) || !single(b)).flatMap(
    (group) => {
      if (group.length < FEWEST_SPACED_LETTERS)
        return group.map((word) => pieceOf(word));
      const letters = group.map(([letter]) => letter);
      const usual = median(
        letters
          .slice(1)
          .map((letter, at) => gapBetween(letters[at] ?? letter, letter)),
      );
      if (usual > WIDEST_TRACKING) return group.map((word) => pieceOf(word));
      return splitWhere(
        letters,
        (a, b) => gapBetween(a, b) > usual * 1.2 + WORD_GAP,
      ).map((word) =>
        pieceOf(
          word.map((run) => ({
            ...run,
            text: run.text.trim(),
          })) as Some<TextRun>,
          beforeSpace.has(word[0]) ? LINE_END_HYPHEN : '',
        ),
      );
    },
  );
}

export function wordsOf(runs: TextRun[]): Piece[] {
  const words = splitWhere(
    withAccentsJoined(withoutOverprint(runs)),
    leavesLine,
  ).flatMap(wordsAlong);
  words.forEach((word, order) => {
    word.order = order;
    word.text = word.text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  });
  return words;
}

/**
 * The text of `word` with what parts it from the one before. A footnote's mark must not become a
 * number's last digit, while "m²" and "1st" may be searched for as one word.
 */
export function following(before: Piece, word: Piece): string {
  const size = Math.max(before.size, word.size);
  const gap = (word.left - before.right) / size;
  const rise = (word.y - before.y) / size;
  const isMark =
    SUPERSCRIPTS.includes(word.text.charAt(0)) ||
    (rise > 0.15 && word.size < 0.9 * size && /^[\d,]+$/.test(word.text));
  const text = isMark
    ? word.text.replace(/\d/g, (digit) => SUPERSCRIPTS.charAt(Number(digit)))
    : word.text;
  if (gap > WORD_GAP || gap < -0.3) return ` ${text}`;
  if (!/[\p{L}\p{N}]$/u.test(before.text) || !/^[\p{L}\p{N}]/u.test(text))
    return isMark && /\d[.,]$/.test(before.text) ? ` ${text}` : text;
  if (isMark) return (/\d$/.test(before.text) ? ' ' : LINE_END_HYPHEN) + text;
  const afterMark =
    SUPERSCRIPTS.includes(before.text.slice(-1)) ||
    (rise < -0.15 && before.size < 0.9 * size);
  if (afterMark) return ` ${text}`;
  // Runs that touch but are drawn out of turn, or in two fonts, may be two words.
  if (Math.abs(rise) <= 0.15)
    return word.order === before.order + 1 && word.font === before.font
      ? text
      : LINE_END_HYPHEN + text;
  return (
    (rise > 0 && /\p{L}{3}$/u.test(before.text) ? ' ' : LINE_END_HYPHEN) + text
  );
}
