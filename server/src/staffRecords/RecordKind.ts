import type * as z from 'zod';
import type { Queries, Sql } from '../database';
import type { Listing } from '../http/listPage';
import type { Services } from '../services';
import type { RecordFile } from './recordFile';

export type Fields = Record<string, unknown>;

export interface Writing {
  /** The save's own transaction: a refusal undoes what was done through it. */
  tx: Queries;
  id: string;
  services: Services;
}

/** One kind of record that staff publish. Its table has been through `app.add_edit_version`. */
export interface RecordKind<Input = Fields, Query = unknown> {
  /** It names the routes too. */
  table: string;
  /** With its article, for the routes' summaries. */
  noun: string;
  /** What staff type, whole. */
  input: z.ZodObject & z.ZodType<Input>;
  record: z.ZodType;
  /** Gives the records: `id`, `edit_version`, and each field of `input` under its own name. */
  select: Sql;
  listQuery?: z.ZodType<Query>;
  /** The order of the list, and a `select` of its own where the query narrows it. */
  list(query: Query): Partial<Listing> & Pick<Listing, 'orderBy'>;
  /** The same list is also served to anyone, at `/<table>`. */
  openToAll?: boolean;
  /** For the fields that are not stored as they are. Each runs only when its field changes. */
  toColumns?: {
    [Name in keyof Input]?: (
      value: Exclude<Input[Name], undefined>,
      writing: Writing,
    ) => object | Promise<object>;
  };
  file?: RecordFile;
  /** Runs in the delete's transaction, and may refuse it. */
  beforeDelete?(id: string): Sql;
}
