import { splitWhere, type Line, type Piece, type Some } from './shapes';
import { following } from './words';

/** A gap of this many text sizes may be the one between two columns. */
export const GUTTER = 0.7;
const SPREAD = 3;
/** A cell's line that ends so goes on below. */
export const UNFINISHED =
  /(\s(de|del|al?|el|las?|los|[yeoi]|en|con|por|para|hasta|of|the|and|to|or|in|per)|\p{L}[-\u00ad\u2010]|,)$/u;
const FIGURE = /^(\d+([:.,]\d+)*|-)$/;
const LEADER = / ?(\. ?){5,}/g;
const RIGHT_TO_LEFT = /[\u0590-\u06ff](?:[\u0590-\u06ff ]*[\u0590-\u06ff])?/g;

/** Pieces on one baseline, from left to right. */
export type Strip = Some<Piece>;

/** Footnote numbers are smaller and raised, so the longest piece speaks for the rest. */
export function mainOf<Text extends { text: string }>(
  pieces: Some<Text>,
): Text {
  return pieces.reduce((a, b) => (b.text.length > a.text.length ? b : a));
}

function joined(pieces: Strip): Piece {
  const [first] = pieces;
  let { text, right } = first;
  pieces.reduce((before, piece) => {
    text += following(before, piece);
    right = Math.max(right, piece.right);
    return piece;
  });
  return {
    ...mainOf(pieces),
    text,
    left: first.left,
    right,
    order: first.order,
  };
}

/** A timetable sets its figures closer than a gutter, so each is narrowed to leave one. */
function withFiguresApart(words: Piece[]): Piece[] {
  return splitWhere(
    words,
    (a, b) =>
      a.y !== b.y ||
      !FIGURE.test(a.text) ||
      !FIGURE.test(b.text) ||
      b.left - a.right < 0.3 * a.size,
  ).flatMap((run) =>
    run.length < 5
      ? run
      : run.map((word) => {
          const inset = Math.min(
            0.22 * word.size,
            (word.right - word.left) / 3,
          );
          return {
            ...word,
            left: word.left + inset,
            right: word.right - inset,
          };
        }),
  );
}

/** Joins words that are drawn one after the other, with no room for a gutter between them. */
export function phrasesOf(drawn: Piece[]): Piece[] {
  const words = withFiguresApart(drawn);
  const gaps = words.map((word, at) => {
    const before = words[at - 1] ?? word;
    const size = Math.max(before.size, word.size);
    const level =
      Math.abs(before.y - word.y) < 0.6 * size &&
      Math.min(before.size, word.size) > 0.4 * size;
    return level ? (word.left - before.right) / size : Infinity;
  });
  const starts = new Set(
    words.filter(({ text }, at) => {
      const gap = gaps[at] ?? Infinity;
      // A justified line may have wide spaces, but they are all alike.
      const justified =
        gap < SPREAD &&
        [gaps[at - 1], gaps[at + 1]].some(
          (other = 0) => Math.abs(other - gap) < 0.02,
        ) &&
        words
          .slice(Math.max(0, at - 2), at + 2)
          .some((word) => word.text !== text && /^\p{Ll}/u.test(word.text));
      return gap < -0.3 || (gap > GUTTER && !justified);
    }),
  );
  return splitWhere(words, (_, word) => starts.has(word)).map(joined);
}

/** From the top down. */
export function stripsOf(pieces: Piece[]): Strip[] {
  return splitWhere(
    pieces.toSorted((a, b) => b.y - a.y),
    (_, piece, strip) => {
      const main = mainOf(strip);
      const [small = 0, large = 0] = [main.size, piece.size].sort(
        (a, b) => a - b,
      );
      const reach =
        small < 0.85 * large ? Math.min(0.5 * large, 0.8 * small) : 0.4 * small;
      return main.y - piece.y > reach;
    },
  ).map((strip) => strip.sort((a, b) => a.left - b.left));
}

/** The strip's pieces, joined wherever they stand within `gap` text sizes. */
export function partsOf(strip: Strip, gap: number): Strip {
  return splitWhere(
    strip,
    (a, b) => b.left - a.right > gap * Math.max(a.size, b.size),
  ).map(joined) as Strip;
}

export function lineOf(strip: Strip): Line {
  const { text, left, right, y, size, font } = joined(strip);
  return {
    // Hebrew and Arabic are drawn from the left like the rest, which is from their end.
    text: text
      .replace(RIGHT_TO_LEFT, (run) => [...run].reverse().join(''))
      .replace(LEADER, ' … ')
      .trim()
      .normalize('NFC'),
    left,
    right,
    y,
    size,
    font,
    spread: strip.length > 1 && partsOf(strip, SPREAD).length > 1,
  };
}
