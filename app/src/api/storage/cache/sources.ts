import type { Access } from '@hunting/core/api';
import type { ListName } from '@hunting/core/changes';
import type * as z from 'zod';
import {
  requestIfChanged,
  requestWholeList,
  type Versioned,
} from '../../transport/client';
import { loadList } from './storedLists';
import { loadTable, type Table } from './tables';

interface Definition {
  /** Unique, and fit to be a file name: `events`, `grounds/<id>`. */
  name: string;
  /** Anything but `anyone` is kept for one account, and hidden from whoever lacks the access. */
  access: Access;
}

export interface CachedSource<Value> extends Definition {
  load(key: string): Promise<Table<Value> | null>;
}

interface ListRules<Row> {
  idOf(row: Row): string;
  /** The server sends rows in no order. Only for a short list, since each change sorts it. */
  order?(a: Row, b: Row): number;
  /** Lets go of the files that the rows `before` own and their successors in `after` do not. */
  releaseFiles?(before: Row[], after: Row[], accountId: string): Promise<void>;
}

/** A list that is stored, and changed, a few rows at a time. */
export type PatchedList<Row> = CachedSource<Row[]> & ListRules<Row>;

/** A list that `GET /changes` keeps current. */
export interface CachedList<Row> extends PatchedList<Row> {
  item: z.ZodType<Row>;
}

/** What `GET /changes` does not carry, and so is fetched whole from its own route. */
export interface FetchedSource<Value> extends CachedSource<Value> {
  path: string;
  fetch(
    accountId: string | null,
    etag: string | null,
  ): Promise<Versioned<Value> | null>;
  /** For a file that is not one JSON value. `load` reads it back. */
  print?(this: void, table: Table<Value>): Promise<string>;
  /** Whether the device's copy stays although the server says that there is none. */
  outlivesServer?(accountId: string | null): Promise<boolean>;
}

export function patchedList<Row>(
  list: Definition & ListRules<Row>,
): PatchedList<Row> {
  return {
    ...list,
    async load(key) {
      const table = await loadList(key, list.idOf);
      if (list.order) table?.rows.sort(list.order);
      return table;
    },
  };
}

/** Rows are known by their `id`, unless `idOf` says otherwise. */
export function defineList<Row>({
  name,
  item,
  ...rules
}: { name: ListName; access: Access; item: z.ZodType<Row> } & Partial<
  ListRules<NoInfer<Row>>
>): CachedList<Row> {
  const idOf = (row: Row): string => (row as { id: string }).id;
  return {
    ...patchedList<Row>({ name: name.replace(/_/g, '-'), idOf, ...rules }),
    item,
  };
}

/** Cheap to call on each render: a source is known by its name. */
export function defineRecord<Value>({
  schema,
  ...record
}: Omit<FetchedSource<Value>, 'load' | 'fetch'> & {
  schema: z.ZodType<Value>;
}): FetchedSource<Value> {
  const { path } = record;
  return {
    ...record,
    load: loadTable,
    fetch: (accountId, etag) =>
      requestIfChanged({ path, schema, accountId }, etag),
  };
}

/** For a staff screen, which asks for its list each time that it opens. */
export function defineStaffList<Row>({
  name,
  path,
  item,
}: {
  name: string;
  path: string;
  item: z.ZodType<Row>;
}): FetchedSource<Row[]> {
  return {
    name,
    path,
    access: 'staff',
    load: loadTable,
    fetch: (accountId, etag) =>
      requestWholeList({ path, item, accountId }, etag),
  };
}
