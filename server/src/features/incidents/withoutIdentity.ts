import { normaliseNationalId } from '@hunting/core/accounts';
import { foldedWords, foldText } from '@hunting/core/text';
import type { Services } from '../../services';
import { serverWords } from '../../words';
import { nationalIdHash } from '../accounts/queries';

// The one rule that takes a reporter out of free text, for every export and for account deletion.

/** From `app.identities`: what staff have verified, and what a waiting request says. */
export interface Identity {
  names: string[];
  email_and_licences: string[];
  national_id_hashes: string[];
}

/** A run of letters or of digits, from `start` to `end` in the text and `from` to `to` in its letters. */
interface Word {
  start: number;
  end: number;
  from: number;
  to: number;
}

interface Text {
  typed: string;
  /** All its letters and digits in a row, with no case, accents or separators. */
  letters: string;
  words: Word[];
}

/** Gives each place in the letters at which a match that starts with this word could end. */
type Finder = (text: Text, first: Word, index: number) => number[];

const REMOVED = serverWords.cells.removed;
/** A word ends at the sign in "nº", which is a letter and is often typed with no space after it. */
const WORD = /(?:(?![ºª])[\p{L}\p{M}\u00ad\u200b-\u200d\u2060])+|[ºª]|\p{N}+/gu;
const PARTICLES =
  'de del la las los el y i e da das do dos di della du des le van von der den ten ter zu'.split(
    ' ',
  );
/** Anything shorter would be found in every text. */
const SHORTEST_WHOLE = 3;
/** Each guess at a national ID costs a hash, so only what is shaped like one is tried. */
const FOUR_DIGITS = /^(\D*\d){4}/;
const SEVEN_LETTERS_IN_A_ROW = /\D{7}/;
const MOST_ID_WORDS = 10;
const IN_NO_ID = /[,:;()]/;

const squeezed = (text: string): string => foldText(text).replaceAll(' ', '');

function wordsOf(typed: string): Text {
  const words: Word[] = [];
  let letters = '';
  for (const { 0: word, index: start } of typed.matchAll(WORD)) {
    const from = letters.length;
    letters += squeezed(word);
    if (letters.length > from)
      words.push({ start, end: start + word.length, from, to: letters.length });
  }
  return { typed, letters, words };
}

// Each of these gives false for a text whose letters cannot hold a match, which spares most texts the search.

function findWhole(allLetters: string, value: string): Finder | false {
  const wanted = squeezed(value);
  return (
    wanted.length >= SHORTEST_WHOLE &&
    allLetters.includes(wanted) &&
    (({ letters }, { from }) =>
      letters.startsWith(wanted, from) ? [from + wanted.length] : [])
  );
}

/** Two or more of the name's words in a row, in any order. Particles and initials may stand between. */
function findPartOfName(allLetters: string, name: string): Finder | false {
  const own = foldedWords(name).filter((part) => allLetters.includes(part));
  const counted = own.filter(
    (part) => part.length > 1 && !PARTICLES.includes(part),
  );
  if (counted.length < 2) return false;
  const allowed = new Set([...own, ...PARTICLES]);
  // What follows a place that an earlier word has reached is part of that word's match.
  const reached = new Set<number>();
  return ({ letters }, { from }) => {
    const ends: number[] = [];
    const firsts = counted.filter((part) => letters.startsWith(part, from));
    // The loop also visits the places that it adds.
    const places = new Set(firsts.map((part) => from + part.length));
    for (const at of places) {
      if (reached.has(at)) continue;
      reached.add(at);
      for (const part of allowed) {
        if (!letters.startsWith(part, at)) continue;
        places.add(at + part.length);
        if (counted.includes(part)) ends.push(at + part.length);
      }
    }
    return ends;
  };
}

function findNationalId(
  allLetters: string,
  isOwn: (guess: string) => boolean,
): Finder | false {
  if (!FOUR_DIGITS.test(allLetters)) return false;
  return ({ typed, letters, words }, first, index) => {
    const ends: number[] = [];
    for (const last of words.slice(index, index + MOST_ID_WORDS)) {
      const plain = letters.slice(first.from, last.to);
      if (SEVEN_LETTERS_IN_A_ROW.test(plain)) break;
      if (!FOUR_DIGITS.test(plain)) continue;
      // The stored hash keeps an ID's own slashes and accents.
      const asTyped = normaliseNationalId(typed.slice(first.start, last.end));
      const differs =
        asTyped !== plain.toUpperCase() && !IN_NO_ID.test(asTyped);
      if (isOwn(plain) || (differs && isOwn(asTyped))) ends.push(last.to);
    }
    return ends;
  };
}

/** Matches that overlap become one mark. A match that ends inside a word is none. */
function replaceMatches(typed: string, finders: Finder[]): string {
  const text = wordsOf(typed);
  const { words } = text;
  const typedEnds = new Map(words.map(({ to, end }) => [to, end]));
  let result = '';
  let copied = 0;
  words.forEach((word, index) => {
    let end = 0;
    for (const find of finders) {
      for (const to of find(text, word, index))
        end = Math.max(end, typedEnds.get(to) ?? 0);
    }
    if (end <= copied) return;
    if (word.start >= copied)
      result += typed.slice(copied, word.start) + REMOVED;
    copied = end;
  });
  return result + typed.slice(copied);
}

/** With no identity, the account has been deleted, and its texts were cleaned then. */
export function withoutIdentity<Typed extends string | null>(
  typed: Typed,
  identity: Identity | null,
  services: Pick<Services, 'keyedHash'>,
): Typed | string {
  if (!typed || !identity) return typed;
  const { names, email_and_licences, national_id_hashes } = identity;
  const allLetters = squeezed(typed);
  const finders = [
    ...[...names, ...email_and_licences].map((value) =>
      findWhole(allLetters, value),
    ),
    ...names.map((name) => findPartOfName(allLetters, name)),
    findNationalId(allLetters, (guess) =>
      national_id_hashes.includes(nationalIdHash(services, guess)),
    ),
  ].filter((finder) => finder !== false);
  return finders.length > 0 ? replaceMatches(typed, finders) : typed;
}
