import { fromColumns, type ListChanges } from '@hunting/core/changes';
import type * as z from 'zod';
import { letScreenDraw } from '../../../helpers/letScreenDraw';

/** About 10 ms of checking with no JIT. */
const RECORDS_A_STEP = 500;

export interface Checked<Row> extends ListChanges<Row> {
  /** The ids of the records that this release cannot read. The phone keeps what it has of them. */
  skipped: string[];
}

/** A record of an unknown kind costs only itself. */
export async function checkRecords<Row>(
  item: z.ZodType<Row>,
  sent: ListChanges = { changed: [], removed: [] },
): Promise<Checked<Row>> {
  const { columns, removed } = sent;
  const changed = columns ? fromColumns(columns) : sent.changed;
  const checked: Checked<Row> = { changed: [], removed, skipped: [] };
  // A long page is read before this and stored after it, which are each a step of their own.
  const isLong = changed.length > RECORDS_A_STEP;
  for (let at = 0; at < changed.length; at += RECORDS_A_STEP) {
    if (isLong) await letScreenDraw();
    for (const record of changed.slice(at, at + RECORDS_A_STEP)) {
      const parsed = item.safeParse(record);
      if (parsed.success) checked.changed.push(parsed.data);
      else checked.skipped.push(String((record as { id?: unknown })?.id));
    }
  }
  if (isLong) await letScreenDraw();
  return checked;
}
