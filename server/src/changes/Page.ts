import type { Slice } from './queries';

export interface PageSize {
  count: number;
  bytes: number;
}

/** On one bar of signal a request costs as much as 400 markers, and a page takes about 5 seconds. */
export const PAGE_SIZE: PageSize = { count: 3000, bytes: 1_150_000 };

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

  toText(): string {
    const lists = [...this.lists].map(
      ([name, { changed, removed }]) =>
        `"${name}":{"changed":[${changed.join()}],"removed":${JSON.stringify(removed)}}`,
    );
    return `{${lists.join()}}`;
  }
}
