import { toColumns } from '@hunting/core/changes';
import type { Slice } from './queries';

export interface PageSize {
  count: number;
  bytes: number;
}

/** On one bar of signal a request costs as much as 400 markers, and a page takes about 5 seconds. */
export const PAGE_SIZE: PageSize = { count: 3000, bytes: 1_150_000 };

/** Below this, columns would save too little to be worth parsing the text. */
const WORTH_COLUMNS = 50_000;

/** The `lists` of one reply, gathered from the text that the database built. */
export class Page {
  private readonly lists = new Map<
    string,
    { changed: string[]; removed: string[] }
  >();

  constructor(public room: PageSize) {}

  get isFull(): boolean {
    return this.room.count <= 0 || this.room.bytes <= 0;
  }

  /** Makes the list appear, even if it stays empty. */
  name(list: string): void {
    if (!this.lists.has(list))
      this.lists.set(list, { changed: [], removed: [] });
  }

  add(list: string, { changed, removed, count, bytes }: Slice): void {
    this.room = {
      count: this.room.count - count,
      bytes: this.room.bytes - bytes,
    };
    if (!changed && !removed) return;
    this.name(list);
    if (changed) this.lists.get(list)?.changed.push(changed);
    if (removed) this.lists.get(list)?.removed.push(...removed);
  }

  toText(takesColumns = false): string {
    const lists = [...this.lists].map(([name, { changed, removed }]) => {
      const rows = `[${changed.join()}]`;
      const records =
        takesColumns && rows.length > WORTH_COLUMNS
          ? `[],"columns":${JSON.stringify(toColumns(JSON.parse(rows)))}`
          : rows;
      return `"${name}":{"changed":${records},"removed":${JSON.stringify(removed)}}`;
    });
    return `{${lists.join()}}`;
  }
}
