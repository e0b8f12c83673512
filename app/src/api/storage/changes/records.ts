import type { ListChanges } from '@hunting/core/changes';
import type * as z from 'zod';
import { letScreenDraw } from '../../../helpers/letScreenDraw';

/** About 10 ms of checking with no JIT. */
const RECORDS_A_STEP = 500;

export interface Checked<Row> extends ListChanges<Row> {
  /** The ids of the records that this release cannot read. The phone keeps what it has of them. */
  skipped: string[];
}

/** Checks records in short steps. One of an unknown kind costs only itself. */
export function recordChecker(): <Row>(
  item: z.ZodType<Row>,
  changes: ListChanges | undefined,
) => Promise<Checked<Row>> {
  let count = 0;
  return async <Row>(item: z.ZodType<Row>, changes?: ListChanges) => {
    const checked: Checked<Row> = {
      changed: [],
      removed: changes?.removed ?? [],
      skipped: [],
    };
    for (const record of changes?.changed ?? []) {
      if (++count % RECORDS_A_STEP === 0) await letScreenDraw();
      const parsed = item.safeParse(record);
      if (parsed.success) checked.changed.push(parsed.data);
      else checked.skipped.push(String((record as { id?: unknown })?.id));
    }
    return checked;
  };
}
