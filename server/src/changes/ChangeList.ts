import type { ChangesQuery, ListName } from '@hunting/core/changes';
import type * as z from 'zod';
import type { Sql } from '../database';

/** A list that phones keep. A migration has given its name to `app.track_changes`. */
export interface ChangeList {
  name: ListName;
  access: 'anyone' | 'signed_in' | 'member';
  item: z.ZodType;
  /** Gives the records, each with its `id`. It runs as the caller, so the policies decide. */
  select: Sql;
  /** A column in whose order neighbours are alike, so that a page compresses better. */
  alikeBy?: string;
  /** For records that may be large: each `id` with the least `bytes` that it takes. A page then builds only those that it has room for. */
  sizes?: Sql;
  /** For a list that may be long, which a whole load sends last: the ids to send first instead. */
  ofGround?(groundId: string): Sql;
  /**
   * For records that show values of other rows. By the name under which those are tracked, it gives
   * the ids to send again when the rows with the ids in that array have changed.
   */
  follows?: Record<string, (changedIds: Sql) => Sql>;
  /** For a list that is placed before groups: those that the caller is in, each an `app.group_of`. */
  groups?(query: ChangesQuery): Sql;
}
