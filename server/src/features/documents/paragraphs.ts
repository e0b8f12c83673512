import { LINE_END_HYPHEN, writeRow } from '@hunting/core/documents';
import { Headings } from './layout/headings';
import { layOut } from './layout/page';
import {
  isTable,
  splitWhere,
  type Line,
  type Rule,
  type TableCell,
  type TextRun,
} from './layout/shapes';

const ENDS_SENTENCE = /[.:;!?»”]$/;
const STARTS_ITEM = /^([•▪◦–—-]|\(?(\d{1,3}|[a-z])(\.[ªº]|[.)]))\s/;
const ENDS_IN_HYPHEN = /(?<=[\p{L}\p{N}])[-\u00ad\u2010\u2011]$/u;
const NEVER_ONE_WORD = /\d|\p{Ll}\p{Lu}/u;
const WORD = /[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/gu;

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
  const endsShort = above.right < line.right - 2 * size;
  if (endsShort && above.font !== line.font && /^\p{Lu}/u.test(line.text))
    return true;
  if (above.y - line.y > 1.25 * leading * size) return true;
  if (above.right < (line.left + line.right) / 2 && above.y > line.y)
    return true;
  return (
    ENDS_SENTENCE.test(above.text) &&
    (STARTS_ITEM.test(line.text) ||
      line.left > above.left + size / 2 ||
      endsShort)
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
  // Some programs draw a hyphen that has no text, which leaves two halves that are not both words.
  const broken =
    spellings.has(head + tail) && !(spellings.has(head) && spellings.has(tail));
  return broken ? LINE_END_HYPHEN : null;
}

/** Words that stand inside a line, where no line break can have cut them. */
function spellingsIn(lines: Line[]): Set<string> {
  const spellings = new Set<string>();
  for (const line of lines)
    for (const word of line.text.toLowerCase().match(WORD)?.slice(1, -1) ?? [])
      spellings.add(word);
  return spellings;
}

function proseOf(
  lines: Line[],
  spellings: Set<string>,
  inCell = false,
): string {
  const leading = usualLeading(lines);
  return lines
    .map((line, index) => {
      const below = lines[index + 1];
      if (!below) return line.text;
      const joint = jointOf(line.text, below.text, spellings);
      if (joint) return line.text.replace(ENDS_IN_HYPHEN, '') + joint;
      return (
        line.text +
        (!inCell && startsParagraph(line, below, leading) ? '\n' : ' ')
      );
    })
    .join('');
}

function rowText(row: TableCell[], spellings: Set<string>): string {
  const textOf = ({ lines }: TableCell): string =>
    proseOf(lines, spellings, true).replace(/ …$/, '');
  return writeRow(
    row
      .filter(({ lines }) => lines.length > 0)
      .map((cell) => ({
        heading: (cell.heading ?? [])
          .map((level) => level.map(textOf).join(' / '))
          .filter(Boolean)
          .join(', ')
          .replace(/:$/, ''),
        text: textOf(cell),
      })),
  );
}

/** Collects a document's pages and turns them into paragraphs and table rows, one a line. */
export class Reflow {
  private readonly pages: (Line | TableCell[])[][] = [];
  private readonly headings = new Headings();

  addPage(runs: TextRun[], rules: Rule[] = []): void {
    const blocks = layOut(runs, rules);
    this.headings.addPage(blocks);
    this.pages.push(
      blocks.flatMap((block) => (isTable(block) ? block.rows : [block])),
    );
  }

  finish(): string[] {
    const spellings = spellingsIn(
      this.pages
        .flat()
        .flatMap((part) =>
          Array.isArray(part) ? part.flatMap(({ lines }) => lines) : part,
        ),
    );
    return this.pages.map((parts) =>
      splitWhere(parts, (a, b) => Array.isArray(a) || Array.isArray(b))
        .map((group) =>
          Array.isArray(group[0])
            ? rowText(group[0], spellings)
            : proseOf(group as Line[], spellings),
        )
        .join('\n'),
    );
  }
}

/** The text of a page that is read by itself, as a recognised one is. */
export function layOutPage({
  runs,
  rules,
}: {
  runs: TextRun[];
  rules?: Rule[];
}): string {
  const reflow = new Reflow();
  reflow.addPage(runs, rules);
  return reflow.finish().join('');
}
