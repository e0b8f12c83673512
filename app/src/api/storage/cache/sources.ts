import type { Access } from '@hunting/core/api';
import type * as z from 'zod';
import {
  requestIfChanged,
  requestWholeList,
  type Query,
  type Versioned,
} from '../../transport/client';

interface Definition {
  /** Unique, and fit to be a file name: `events`, `grounds/<id>`. */
  name: string;
  path: string;
  query?: Query;
  /** Anything but `anyone` is kept for one account, and hidden from whoever lacks the access. */
  access: Access;
  /** For how long a newly mounted screen or a return to the app does not ask again. */
  freshForMs?: number;
}

export interface CachedSource<Value> extends Definition {
  fetch: (
    accountId: string | null,
    etag: string | null,
  ) => Promise<Versioned<Value> | null>;
  isList: boolean;
  /** Lets go of the files that `before` owns and `after` does not. */
  releaseFiles?(
    before: Value,
    after: Value | undefined,
    accountId: string,
  ): Promise<void>;
}

export interface CachedList<Row> extends CachedSource<Row[]> {
  item: z.ZodType<Row>;
}

export function defineList<Row>(
  list: Definition & { item: z.ZodType<Row> } & Pick<
      CachedList<NoInfer<Row>>,
      'releaseFiles'
    >,
): CachedList<Row> {
  const { path, query, item } = list;
  return {
    ...list,
    isList: true,
    fetch: (accountId, etag) =>
      requestWholeList({ path, query, item, accountId }, etag),
  };
}

/** Cheap to call on each render: a source is known by its name. */
export function defineRecord<Value>(
  record: Definition & { schema: z.ZodType<Value> },
): CachedSource<Value> {
  const { path, query, schema } = record;
  return {
    ...record,
    isList: false,
    fetch: (accountId, etag) =>
      requestIfChanged({ path, query, schema, accountId }, etag),
  };
}
