// Ranges are spelled out because Babel expands `\p{…}` into very large tables for Hermes.
const ACCENTS_AND_INVISIBLES =
  /[\u0300-\u036f\u00ad\u200b-\u200d\u2060\ufeff]/g;

/** The characters that words are made of, as the inside of a regular expression's brackets. */
export const WORD_CHARACTERS =
  '0-9A-Za-z\\u00aa\\u00b5\\u00ba\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0370-\\u1fff\\u3040-\\ud7ff\\ufb00-\\ufdff';
const SEPARATORS = new RegExp(`[^${WORD_CHARACTERS}]+`, 'g');
const PLAIN_WORD = /^[0-9A-Za-z]*$/;

/** Letters that Unicode does not decompose, as people type them on a plain keyboard. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(
  `[${Object.keys(PLAIN_SPELLINGS).join('')}]`,
  'g',
);

/** Lower-case words without accents, ligatures or punctuation, one space apart. */
export function foldText(text: string): string {
  if (PLAIN_WORD.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS_AND_INVISIBLES, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

export function foldedWords(text: string): string[] {
  const folded = foldText(text);
  return folded === '' ? [] : folded.split(' ');
}

/**
 * Prepares a list for searching by name, folding each item once. The search keeps, in order, the
 * items whose text contains every typed word; with no words it keeps them all.
 */
export function searchableList<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (query: string) => Item[] {
  let folded: string[] | undefined;
  return (query) => {
    const words = foldedWords(query);
    if (words.length === 0) return [...items];
    const texts = (folded ??= items.map((item) => foldText(textOf(item))));
    return items.filter((_, index) =>
      words.every((word) => texts[index]?.includes(word)),
    );
  };
}

/** By character code, which suits days, ids and folded text. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Never ends on half of an emoji, which PostgreSQL would refuse. */
export function cutTo(text: string, most: number): string {
  return text
    .slice(0, most)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd();
}
