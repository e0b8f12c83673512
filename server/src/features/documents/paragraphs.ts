import { LINE_END_HYPHEN } from '@hunting/core/documents';

/** A piece of text as a PDF draws it. `y` grows towards the top of the page. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  size: number;
  endsLine?: boolean;
}

interface Line {
  text: string;
  left: number;
  right: number;
  y: number;
  size: number;
  /** It has a gap too wide for prose, as a row of a table does. */
  spread: boolean;
}

const ENDS_SENTENCE = /[.:;!?»”]$/;
const STARTS_ITEM = /^([•▪◦–—-]|\(?(\d{1,3}|[a-z])(\.[ªº]|[.)]))\s/;
const ENDS_IN_HYPHEN = /(?<=[\p{L}\p{N}])[-\u00ad\u2010\u2011]$/u;
const NEVER_ONE_WORD = /\d|\p{Ll}\p{Lu}/u;
const WORD = /[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/gu;

function lineOf(runs: TextRun[]): Line[] {
  const inked = runs.filter((run) => run.text.trim() !== '');
  const [first, last] = [inked[0], inked.at(-1)];
  if (!first || !last) return [];
  // Footnote numbers are smaller and raised, so the longest run speaks for the line.
  const main = inked.reduce((a, b) => (b.text.length > a.text.length ? b : a));
  const text = runs
    .map((run) => run.text)
    .join('')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
  const spread = inked.some(
    (run, index) =>
      (inked[index + 1]?.x ?? 0) - (run.x + run.width) > 3 * main.size,
  );
  const right = last.x + last.width;
  return [{ text, left: first.x, right, y: main.y, size: main.size, spread }];
}

function linesOf(runs: TextRun[]): Line[] {
  let start = 0;
  return runs.flatMap((run, index) =>
    (run.endsLine ?? run.y !== runs[index + 1]?.y) || index === runs.length - 1
      ? lineOf(runs.slice(start, (start = index + 1)))
      : [],
  );
}

/** The distance between the lines of a paragraph, in text sizes. */
function usualLeading(lines: Line[]): number {
  const steps = lines
    .map((line, index) => (line.y - (lines[index + 1]?.y ?? NaN)) / line.size)
    .filter((step) => step > 0.5)
    .sort((a, b) => a - b);
  return Math.min(steps[Math.floor(steps.length / 4)] ?? 1.2, 2.4);
}

function startsParagraph(above: Line, line: Line, leading: number): boolean {
  const { size } = line;
  if (above.spread || Math.abs(above.size - size) > size / 10) return true;
  if (above.y - line.y > 1.25 * leading * size) return true;
  if (above.right < (line.left + line.right) / 2 && above.y > line.y)
    return true;
  return (
    ENDS_SENTENCE.test(above.text) &&
    (STARTS_ITEM.test(line.text) ||
      line.left > above.left + size / 2 ||
      above.right < line.right - 2 * size)
  );
}

/** What joins a word that runs over two lines, judged by the document's own spelling. Else null. */
function jointOf(
  above: string,
  below: string,
  spellings: Set<string>,
): string | null {
  const hyphenated = ENDS_IN_HYPHEN.test(above);
  const end = hyphenated ? above.slice(0, -1) : above;
  const head = /[\p{L}\p{N}]+$/u.exec(end.slice(-40))?.[0].toLowerCase();
  const tail = /^[\p{L}\p{N}]+/u.exec(below)?.[0].toLowerCase();
  if (!head || !tail) return null;
  if (hyphenated) {
    const compound =
      spellings.has(`${head}-${tail}`) ||
      NEVER_ONE_WORD.test(end.slice(-1) + below.charAt(0));
    return compound ? `-${LINE_END_HYPHEN}` : LINE_END_HYPHEN;
  }
  // pdf.js drops soft hyphens, which leaves two halves that are not both words.
  const broken =
    spellings.has(head + tail) && !(spellings.has(head) && spellings.has(tail));
  return broken ? LINE_END_HYPHEN : null;
}

/** Words that stand inside a line, where no line break can have cut them. */
function spellingsIn(pages: Line[][]): Set<string> {
  const spellings = new Set<string>();
  for (const line of pages.flat())
    for (const word of line.text.toLowerCase().match(WORD)?.slice(1, -1) ?? [])
      spellings.add(word);
  return spellings;
}

/** Collects a document's pages and turns their lines back into paragraphs, one a line. */
export class Reflow {
  private readonly pages: Line[][] = [];

  addPage(runs: TextRun[]): void {
    this.pages.push(linesOf(runs));
  }

  finish(): string[] {
    const spellings = spellingsIn(this.pages);
    return this.pages.map((lines) => {
      const leading = usualLeading(lines);
      return lines
        .map((line, index) => {
          const below = lines[index + 1];
          if (!below) return line.text;
          const joint = jointOf(line.text, below.text, spellings);
          if (joint) return line.text.replace(ENDS_IN_HYPHEN, '') + joint;
          return (
            line.text + (startsParagraph(line, below, leading) ? '\n' : ' ')
          );
        })
        .join('');
    });
  }
}

/** The text of a page that is read by itself, as a recognised one is. */
export function layOutPage(runs: TextRun[]): string {
  const reflow = new Reflow();
  reflow.addPage(runs);
  return reflow.finish().join('');
}
