/**
 * A Bloom filter of the runs of one to three words in a block of pages. Common words are in every
 * block, so only their order can rule a block out.
 */
import { SHORTEST_STEM } from './query';

const BITS_PER_CHARACTER = 6;
const FIRST_CHARACTER = '0'.charCodeAt(0);
const PROBES = 3;

/** FNV-1a over a word's first letters only, so that a word still being typed has the same hash. */
function extend(hash: number, word: string): number {
  for (let at = 0; at < Math.min(word.length, SHORTEST_STEM); at++)
    hash = Math.imul(hash ^ word.charCodeAt(at), 0x01000193);
  // 29 bits keep the sums below within the engine's fast integers.
  return Math.imul(hash ^ 32, 0x01000193) >>> 3;
}

/** A hash for each run of one, two and three words in folded text. */
export function runsIn(folded: string): number[] {
  const runs: number[] = [];
  let single: number | undefined;
  let pair: number | undefined;
  for (const word of folded.trim().split(' ')) {
    if (pair !== undefined) runs.push(extend(pair, word));
    if (single !== undefined) runs.push((pair = extend(single, word)));
    runs.push((single = extend(0x811c9dc5, word)));
  }
  return runs;
}

function bitOf(run: number, probe: number, size: number): number {
  return (run + probe * (run >> 9)) % (size * BITS_PER_CHARACTER);
}
const cellOf = (bit: number): number => (bit / BITS_PER_CHARACTER) | 0;
const maskOf = (bit: number): number => 1 << (bit % BITS_PER_CHARACTER);

/** One character for each distinct run, at which about 6% of absent runs pass. */
export function writeRunFilter(foldedPages: string[]): string {
  const runs = new Set(foldedPages.flatMap(runsIn));
  const cells = new Array<number>(runs.size + 1).fill(0);
  for (const run of runs)
    for (let probe = 0; probe < PROBES; probe++) {
      const bit = bitOf(run, probe, cells.length);
      cells[cellOf(bit)] = (cells[cellOf(bit)] ?? 0) | maskOf(bit);
    }
  return cells
    .map((cell) => String.fromCharCode(FIRST_CHARACTER + cell))
    .join('');
}

/** False only when the block lacks one of the runs. */
export function mayHaveRuns(filter: string, runs: number[]): boolean {
  for (const run of runs)
    for (let probe = 0; probe < PROBES; probe++) {
      const bit = bitOf(run, probe, filter.length);
      const cell = filter.charCodeAt(cellOf(bit)) - FIRST_CHARACTER;
      if (!(cell & maskOf(bit))) return false;
    }
  return true;
}
