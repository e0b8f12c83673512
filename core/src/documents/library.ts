import type { Page } from '../api';
import type { DocumentHit, LibraryDocument } from './document';
import { hasEveryWord, parseQuery, type Query } from './query';
import { snippetOf } from './snippets';
import {
  blockHas,
  readTextFile,
  type DocumentText,
  type IndexBlock,
} from './textFile';
import { mayHaveRuns, runsIn } from './wordRuns';

const HITS_PER_PAGE = 20;
const LONGEST_STEP_MS = 8;
/** Readable text is kept for recent documents only. The index is kept for all. */
const RECENT_TEXT_BYTES = 32 * 1024 * 1024;

export type TextSource = Pick<
  LibraryDocument,
  'id' | 'text_sha256' | 'text_size_bytes'
>;
type Place = { document: TextSource; page: number; exact: boolean };
type Loaded = Awaited<ReturnType<typeof readTextFile>>;

/** Awaited often during long work, to let other work through. Rejecting ends the work. */
type Breathe = () => Promise<void>;

/** Lets typing through once a step has run long enough. */
function typingPacer(): Breathe {
  let since = Date.now();
  return async () => {
    if (Date.now() - since < LONGEST_STEP_MS) return;
    await new Promise((resume) => setTimeout(resume, 0));
    since = Date.now();
  };
}

interface Pass {
  exact: boolean;
  /** A quick test that rules most blocks out. */
  inBlock(block: IndexBlock): boolean;
  onPage(folded: string): boolean;
}

function passesOf(query: Query): Pass[] {
  const { phrase, phraseWords, words } = query;
  const blockTest =
    (runs: number[], needles: string[]) =>
    (block: IndexBlock): boolean =>
      mayHaveRuns(block.runs, runs) &&
      needles.every((needle) => blockHas(block, needle));
  const exact: Pass = {
    exact: true,
    inBlock: blockTest(runsIn(phrase), phraseWords),
    onPage: (folded) => folded.includes(phrase),
  };
  const scattered: Pass = {
    exact: false,
    inBlock: blockTest(words.flatMap(runsIn), words),
    onPage: (folded) => hasEveryWord(folded, query) && !folded.includes(phrase),
  };
  return [exact, scattered];
}

/** Searches documents' text files. The server runs it on all of them, a phone on those it saved. */
export class TextLibrary {
  private readonly indexes = new Map<string, IndexBlock[]>();
  private readonly recent = new Map<string, [DocumentText, number]>();
  private readonly loading = new Map<string, Promise<Loaded>>();

  /** `readFile` gives null for a file that has gone, which then has no hits. */
  constructor(
    private readonly readFile: (document: TextSource) => Promise<string | null>,
    private readonly pacer: () => Breathe = typingPacer,
  ) {}

  async textOf(document: TextSource): Promise<DocumentText> {
    return (
      this.recent.get(document.text_sha256)?.[0] ??
      (await this.load(document)).text
    );
  }

  /** Reads a document's index ahead of the first search. */
  async prepare(document: TextSource): Promise<void> {
    if (!this.indexes.has(document.text_sha256)) await this.load(document);
  }

  /** Frees the memory of every document but these. */
  keepOnly(documents: readonly TextSource[]): void {
    const kept = new Set(documents.map((document) => document.text_sha256));
    for (const cache of [this.indexes, this.recent])
      for (const hash of cache.keys()) if (!kept.has(hash)) cache.delete(hash);
  }

  /** Pages with the exact phrase, then pages with every word; each in the documents' order. */
  async search(
    documents: readonly TextSource[],
    typed: string,
    cursor?: string,
    breathe = this.pacer(),
  ): Promise<Page<DocumentHit>> {
    const query = parseQuery(typed);
    if (!query) return { items: [], next: null };
    const skipped = Math.max(0, Math.trunc(Number(cursor)) || 0);
    const places = await this.find(documents, query, breathe, {
      skipped,
      wanted: HITS_PER_PAGE + 1,
    });
    const items: DocumentHit[] = [];
    for (const { document, page, exact } of places.slice(0, HITS_PER_PAGE)) {
      const { pages, recognised = [] } = await this.textOf(document);
      await breathe();
      const { text, marks } = snippetOf(pages[page - 1] ?? '', query);
      items.push({
        document_id: document.id,
        page,
        snippet: text,
        marks,
        exact,
        recognised: recognised.includes(page),
      });
    }
    const hasMore = places.length > HITS_PER_PAGE;
    return { items, next: hasMore ? String(skipped + HITS_PER_PAGE) : null };
  }

  /** Every page of one document that a search finds, in reading order. */
  async pagesWith(document: TextSource, typed: string): Promise<number[]> {
    const query = parseQuery(typed);
    if (!query) return [];
    const places = await this.find([document], query, this.pacer());
    return places.map(({ page }) => page).sort((a, b) => a - b);
  }

  private async find(
    documents: readonly TextSource[],
    query: Query,
    breathe: Breathe,
    { skipped = 0, wanted = Infinity } = {},
  ): Promise<Place[]> {
    const places: Place[] = [];
    let found = 0;
    const stems = query.words.flatMap(runsIn);
    // The first pass narrows them for the second.
    let candidates = documents;
    for (const { exact, inBlock, onPage } of passesOf(query)) {
      const promising: TextSource[] = [];
      for (const document of candidates) {
        const index =
          this.indexes.get(document.text_sha256) ??
          (await this.load(document)).index;
        await breathe();
        if (!index.some((block) => mayHaveRuns(block.runs, stems))) continue;
        promising.push(document);
        for (const block of index) {
          if (!inBlock(block)) continue;
          block.folded.forEach((folded, offset) => {
            if (onPage(folded) && (found += 1) > skipped)
              places.push({ document, page: block.firstPage + offset, exact });
          });
          if (places.length >= wanted) return places;
          await breathe();
        }
      }
      candidates = promising;
    }
    return places;
  }

  /** Searches share it, so it keeps a pace of its own and outlives the one that began it. */
  private load(document: TextSource): Promise<Loaded> {
    const hash = document.text_sha256;
    const loading =
      this.loading.get(hash) ??
      this.read(document).finally(() => this.loading.delete(hash));
    this.loading.set(hash, loading);
    return loading;
  }

  private async read(document: TextSource): Promise<Loaded> {
    const file = await this.readFile(document);
    if (file === null) return { text: { outline: [], pages: [] }, index: [] };
    const loaded = await readTextFile(file, this.pacer());
    this.indexes.set(document.text_sha256, loaded.index);
    let room = RECENT_TEXT_BYTES - document.text_size_bytes;
    for (const [hash, [, bytes]] of [...this.recent].reverse()) {
      room -= bytes;
      if (room < 0) this.recent.delete(hash);
    }
    this.recent.set(document.text_sha256, [
      loaded.text,
      document.text_size_bytes,
    ]);
    return loaded;
  }
}
