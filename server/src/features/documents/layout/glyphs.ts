import type { TextRun } from './shapes';

/** The second print of a bold or shadowed glyph is this close to the first, in text sizes and in points. */
const OVERPRINT = 0.12;
const WIDEST_OVERPRINT = 4;
const COMBINING: Record<string, string> = {
  '`': '\u0300',
  ˋ: '\u0300',
  '´': '\u0301',
  ˊ: '\u0301',
  '^': '\u0302',
  ˆ: '\u0302',
  '~': '\u0303',
  '˜': '\u0303',
  '¯': '\u0304',
  '˘': '\u0306',
  '˙': '\u0307',
  '¨': '\u0308',
  '˚': '\u030a',
  '˝': '\u030b',
  ˇ: '\u030c',
  '¸': '\u0327',
  '˛': '\u0328',
};

export function withoutOverprint(runs: TextRun[]): TextRun[] {
  const squares = new Map<number, TextRun[]>();
  const square = (at: number): number => Math.floor(at / 8) & 0xfff;
  return runs.filter((run) => {
    const { text, x, y, size } = run;
    const offset = Math.min(size * OVERPRINT, WIDEST_OVERPRINT);
    const reach = Math.min(offset, run.width * 0.45);
    const twin = (other: TextRun): boolean =>
      other.text === text &&
      Math.abs(other.x - x) < reach &&
      Math.abs(other.y - y) < offset &&
      other.turn === run.turn;
    if (squares.get((square(x) << 12) | square(y))?.some(twin)) return false;
    // It is entered in every square where a twin could fall.
    for (let column = square(x - reach); column <= square(x + reach); column++)
      for (let row = square(y - offset); row <= square(y + offset); row++) {
        const others = squares.get((column << 12) | row);
        if (others) others.push(run);
        else squares.set((column << 12) | row, [run]);
      }
    return true;
  });
}

function accentOf({ text }: TextRun): string | undefined {
  if (text < '^' && text.length === 1) return undefined;
  return COMBINING[text] ?? /^ ?([\u0300-\u036f])$/.exec(text)?.[1];
}

/** Puts each accent that is drawn as a glyph of its own on the letter below it. */
export function withAccentsJoined(runs: TextRun[]): TextRun[] {
  const accents = new Map<TextRun, string>();
  const rest = runs.filter((run, at) => {
    const accent = accentOf(run);
    if (!accent) return true;
    // A mark with no width is drawn back over the letter before it.
    const middle = run.x + (run.width > 0 ? run.width / 2 : -run.size / 10);
    const bears = (letter: TextRun): boolean =>
      middle > letter.x &&
      middle < letter.x + letter.width &&
      Math.abs(run.y - letter.y) < 0.7 * letter.size &&
      !accentOf(letter) &&
      /^\p{L}/u.test(letter.text);
    const letter =
      runs.slice(Math.max(0, at - 2), at + 3).find(bears) ?? runs.find(bears);
    if (letter) accents.set(letter, (accents.get(letter) ?? '') + accent);
    return !letter;
  });
  return rest.map((run) => {
    const accent = accents.get(run);
    return accent ? { ...run, text: run.text.replace('ı', 'i') + accent } : run;
  });
}
