/**
 * The file that goes with each PDF. It is one JSON value a line: the outline, then the pages in
 * blocks, so that a phone can read a long document in short steps.
 */
import { foldPage } from './query';
import { writeRunFilter } from './wordRuns';

const PAGES_PER_BLOCK = 50;

export interface OutlineEntry {
  title: string;
  page: number;
  depth: number;
}

export interface DocumentText {
  outline: OutlineEntry[];
  /** One paragraph or table row a line. See `rows.ts`. */
  pages: string[];
  /** The pages, counted from 1, whose text was recognised from a picture. */
  recognised?: number[];
}

export interface IndexBlock {
  firstPage: number;
  /** Every word of the block once, sorted, with a space on both sides. */
  vocabulary: string;
  /** See `wordRuns.ts`. */
  runs: string;
  folded: string[];
}

export function writeTextFile(text: DocumentText): string {
  const { outline, pages } = text;
  const lines = [JSON.stringify(outline)];
  for (let first = 0; first < pages.length; first += PAGES_PER_BLOCK) {
    const block = pages.slice(first, first + PAGES_PER_BLOCK);
    const folded = block.map(foldPage);
    const words = [...new Set(folded.join('').split(' '))].filter(Boolean);
    const vocabulary = ` ${words.sort().join(' ')} `;
    const runs = writeRunFilter(folded);
    const recognised = text.recognised?.filter(
      (page) => page > first && page <= first + block.length,
    );
    lines.push(
      JSON.stringify({
        firstPage: first + 1,
        vocabulary,
        runs,
        folded,
        block,
        recognised,
      }),
    );
  }
  return lines.join('\n');
}

export async function readTextFile(
  file: string,
  breathe: () => Promise<void>,
): Promise<{ text: DocumentText; index: IndexBlock[] }> {
  const [outline = '[]', ...lines] = file.split('\n');
  const pages: string[] = [];
  const recognised: number[] = [];
  const index: IndexBlock[] = [];
  for (const line of lines) {
    await breathe();
    const {
      block,
      recognised: scans = [],
      ...searchable
    } = JSON.parse(line) as IndexBlock & {
      block: string[];
      recognised?: number[];
    };
    pages.push(...block);
    recognised.push(...scans);
    index.push(searchable);
  }
  return {
    text: { outline: JSON.parse(outline) as OutlineEntry[], pages, recognised },
    index,
  };
}

/** Bisects the vocabulary, so that a block without the word costs next to nothing. */
export function blockHas({ vocabulary }: IndexBlock, needle: string): boolean {
  let low = 0;
  let high = vocabulary.length - 1;
  while (low < high) {
    const start = vocabulary.lastIndexOf(' ', (low + high) >> 1);
    const word = vocabulary.slice(start, start + needle.length);
    if (word === needle) return true;
    if (word > needle) high = start;
    else low = vocabulary.indexOf(' ', start + 1);
  }
  return false;
}
