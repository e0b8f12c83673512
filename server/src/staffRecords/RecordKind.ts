import type { Access } from '@hunting/core/api';
import type * as z from 'zod';
import type { Queries, Sql } from '../database';
import type { FileContent } from '../files';
import type { Listing } from '../http/listPage';
import type { RouteContext, UploadRule } from '../http/route';
import type { Services } from '../services';
import type { Ticket } from '../WaitingLine';

export type Fields = Record<string, unknown>;
export type Row = Fields & { edit_version: number };

export interface Saving {
  /** The save's own transaction: a refusal undoes what was done through it. */
  tx: Queries;
  id: string;
  services: Services;
  /** The columns of the file that was sent. */
  file?: Fields;
}

/** The order of a list, and a `select` of its own where it leaves records out. */
type List = Partial<Listing> & Pick<Listing, 'orderBy'>;

/** One kind of record that staff publish. Its table has been through `app.add_edit_version`. */
export interface RecordKind<Input = Fields, Query = unknown> {
  /** It names the routes too, unless there is a `path`. */
  table: string;
  /** Where staff both read and write a kind that has no `readers`. */
  path?: string;
  /** For a record that may pass 1 MB. */
  bodyLimit?: number;
  /** With its article, for the routes' summaries. */
  noun: string;
  input: z.ZodObject & z.ZodType<Input>;
  record: z.ZodType;
  /** Gives the records: `id`, `edit_version`, and each field of `input` under its own name. */
  select: Sql;
  listQuery?: z.ZodType<Query>;
  list(query: Query): List;
  /** Who gets the list at `/<table>`, and how it differs from that of staff. */
  readers?: { access: Access; record?: z.ZodType; list?(): List };
  /** Long work on the fields that were sent, which is done before the save's transaction. */
  prepare?(fields: Partial<Input>, ticket: Ticket): Promise<Partial<Input>>;
  /** For the fields that are not stored as they are. Each runs only when its field changes. */
  toColumns?: {
    [Name in keyof Input]?: (value: Input[Name], saving: Saving) => object;
  };
  file?: RecordFile;
  /** Runs in the save's transaction once the row is written, and may refuse it. */
  afterWrite?(saving: Saving): Promise<void>;
  /** Runs in the delete's transaction, and may refuse it. */
  beforeDelete?(id: string): Sql;
}

/** The picture or PDF that is saved with a record. */
interface RecordFile {
  upload: UploadRule;
  /** Reads `context.file`, or refuses it. */
  prepare(context: RouteContext): Promise<PreparedFile>;
  /** The column that tells whether two files are the same. */
  hashColumn: string;
  /** The columns of a record with no file. Left out, every record needs one. */
  none?: Record<string, null>;
  /** May refuse a file that is sent, with these fields, for a row that exists. */
  checkReplacement?(row: Row, fields: Fields, file: Fields): void;
  /** A route below the record's path that takes the file alone. */
  route?: { method: 'POST' | 'PUT'; name: string; body?: z.ZodObject };
}

export interface PreparedFile {
  /** The columns that describe it. */
  columns: Fields;
  /** What to store, by the `file_key` column that will name it. */
  contents: Record<string, FileContent>;
}
