/** Whole rows that are new or changed, and the ids of those that have gone. */
export interface Patch<Row> {
  changed: Row[];
  removed: string[];
  /** Set on the patch that makes the list whole. */
  fetched_at?: number;
}

export type IdOf<Row> = (row: Row) => string;

/** New rows go first, and untouched rows keep their identity. `displaced` are the rows that went or gave way. */
export function applyPatch<Row>(
  before: Row[],
  { changed, removed }: Patch<Row>,
  idOf: IdOf<Row>,
): { rows: Row[]; displaced: Row[] } {
  const unplaced = new Map<string, Row | null>();
  for (const id of removed) unplaced.set(id, null);
  for (const row of changed) unplaced.set(idOf(row), row);
  if (unplaced.size === 0) return { rows: before, displaced: [] };

  const kept: Row[] = [];
  const displaced: Row[] = [];
  for (const row of before) {
    const next = unplaced.get(idOf(row));
    if (next !== null) kept.push(next ?? row);
    if (next === undefined) continue;
    displaced.push(row);
    unplaced.delete(idOf(row));
  }
  const added: Row[] = [...unplaced.values()].filter((row) => row !== null);
  return { rows: added.length > 0 ? added.concat(kept) : kept, displaced };
}

/** The patch that turns one list into the other. Rows are compared by identity. */
export function patchBetween<Row>(
  before: Row[],
  after: Row[],
  idOf: IdOf<Row>,
): Patch<Row> {
  const left = new Map(before.map((row) => [idOf(row), row]));
  const changed = after.filter((row) => left.get(idOf(row)) !== row);
  for (const row of after) left.delete(idOf(row));
  return { changed, removed: [...left.keys()] };
}
