import * as z from 'zod';
import { empty, join, type Queries, raw, type Sql, sql } from '../database';
import { invalidInput } from '../errors/ApiError';
import { tagOf } from './jsonReply';
import { RawJson } from '../database/RawJson';

export interface Listing {
  /** Gives the items' fields, with no `order by` or `limit`. */
  select: Sql;
  /** Columns of `select`, never null and together unique, such as `['starts_at', 'id']`. */
  orderBy: string[];
  descending?: boolean;
  cursor?: string;
  pageSize?: number;
  /**
   * False for a list that is paged on scroll and never kept whole: its first page then skips
   * reading every row for the collection's ETag.
   */
  keptWhole?: boolean;
}

export const ON_SCROLL = { pageSize: 50, keptWhole: false };

const cursorSchema = z.object({
  after: z.array(z.union([z.string(), z.number(), z.boolean()])),
  tag: z
    .string()
    .regex(/^[\w-]+$/)
    .optional(),
});
type Cursor = z.infer<typeof cursorSchema>;

function readCursor(text: string, keys: number): Cursor {
  try {
    const json: unknown = JSON.parse(Buffer.from(text, 'base64url').toString());
    return cursorSchema
      .refine(({ after }) => after.length === keys)
      .parse(json);
  } catch {
    throw invalidInput('cursor', 'cursor');
  }
}

interface PageRow {
  items: string | null;
  last: Cursor['after'] | null;
  whole: string | null;
}

/**
 * One page as `{items, next}`, built by the database in one statement. The ETag covers the whole
 * collection: the first page works it out and the cursor carries it on, so that a change made
 * while a client pages shows at its next refresh.
 */
export async function listPage(
  db: Queries,
  {
    select,
    orderBy,
    descending,
    cursor,
    pageSize = 500,
    keptWhole = true,
  }: Listing,
): Promise<RawJson> {
  const from = cursor ? readCursor(cursor, orderBy.length) : undefined;
  const keys = raw(orderBy.join(', '));
  const order = raw(
    orderBy.map((key) => (descending ? `${key} desc` : key)).join(', '),
  );
  const size = raw(String(pageSize));
  const rest = from
    ? sql`where (${keys}) ${raw(descending ? '<' : '>')} (${join(from.after)})`
    : empty;
  const wholeHash =
    keptWhole && !from
      ? sql`(select sum(hashtextextended(item::text, 0))::text from (${select}) item)`
      : sql`null::text`;
  const { items, last, whole } = await db.one<PageRow>(sql`
    select array_to_string(items[1:${size}], ',') as items,
      case when cardinality(items) > ${size} then (
        select json_build_array(${raw(orderBy.map((key) => `edge -> '${key}'`).join(', '))})
        from (select items[${size}] as edge) as last_item
      ) end as last,
      case when cardinality(items) > ${size} then ${wholeHash} end as whole
    from (
      select array(
        select row_to_json(item) from (
          select * from (${select}) item ${rest} order by ${order} limit ${size} + 1
        ) item
      ) as items offset 0
    ) page`);
  const tag = from?.tag ?? (whole ? tagOf(whole) : undefined);
  const next =
    last &&
    Buffer.from(JSON.stringify({ after: last, tag })).toString('base64url');
  return new RawJson(
    `{"items":[${items ?? ''}],"next":${JSON.stringify(next)}}`,
    tag,
  );
}
