import type { Page } from '@hunting/core/api';
import {
  inLibraryOrder,
  TextLibrary,
  type DocumentHit,
  type LibraryDocument,
} from '@hunting/core/documents';
import { type Queries, sql } from '../../database';
import type { Services } from '../../services';
import { shortSteps } from '../../shortSteps';
import { allDocuments } from './queries';
import { textFileReader } from './textFileReader';

/** One server's view of the library. The database says when another server has changed it. */
class Shelf {
  private listed?: { state: string; documents: LibraryDocument[] };
  private readonly library: TextLibrary;

  constructor(services: Services) {
    this.library = new TextLibrary(textFileReader(services), shortSteps);
  }

  async search(
    db: Queries,
    { q, cursor }: { q: string; cursor?: string },
    signal: AbortSignal,
  ): Promise<Page<DocumentHit>> {
    const documents = await this.documents(db);
    return this.library.search(documents, q, cursor, shortSteps(signal));
  }

  /** The last first, so that the text of those that rank highest is what stays in memory. */
  async prepare(db: Queries, stopping: AbortSignal): Promise<void> {
    for (const document of [...(await this.documents(db))].reverse()) {
      if (stopping.aborted) return;
      await this.library.prepare(document);
    }
  }

  private async documents(db: Queries): Promise<LibraryDocument[]> {
    // A row's xmin changes with every write to it.
    const { today, rows } = await db.one<{
      today: string;
      rows: string | null;
    }>(sql`
      select app.today() as today, sum(uuid_hash_extended(id, xmin::text::bigint))::text as rows
      from documents`);
    const state = `${today} ${rows}`;
    if (this.listed?.state !== state) {
      const documents = inLibraryOrder(
        await db.rows<LibraryDocument>(allDocuments),
        today,
      );
      this.library.keepOnly(documents);
      this.listed = { state, documents };
    }
    return this.listed.documents;
  }
}

const shelves = new WeakMap<Services, Shelf>();

export function shelfOf(services: Services): Shelf {
  const shelf = shelves.get(services) ?? new Shelf(services);
  shelves.set(services, shelf);
  return shelf;
}

/** Reads the index while the server already answers. Gives back a way to stop. */
export function prepareSearch(services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const preparing = shelfOf(services)
    .prepare(services.database.system, stopping.signal)
    // The first search reads whatever is missing.
    .catch((err: unknown) =>
      services.log.warn({ err }, 'The search index was not read ahead'),
    );
  return () => {
    stopping.abort();
    return preparing;
  };
}
