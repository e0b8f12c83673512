import * as z from 'zod';
import { empty, join, type Queries, raw, type Sql, sql } from '../database';
import { invalidInput } from '../errors/ApiError';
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
   * For a list that is kept whole: the names under which all that it shows is tracked. They give it
   * one ETag, which is checked without reading the list. Otherwise each page's ETag is its hash.
   */
  trackedAs?: string[];
  /** The request's `If-None-Match`. */
  heldTags?: string;
}

export const ON_SCROLL = { pageSize: 50 };

/** As `app.list_tag` writes it. */
const LIST_TAG = /"([0-9a-f]{32}(?:-[1-9]\d{0,17}){0,200})"/;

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
  tag: string | null;
}

/**
 * One page as `{items, next}`, built by the database in one statement. The ETag covers the whole
 * collection: the first page works it out and the cursor carries it on, so that a change made
 * while a client pages shows at its next refresh. With a tag that still stands, no row is read.
 */
export async function listPage(
  db: Queries,
  {
    select,
    orderBy,
    descending,
    cursor,
    pageSize = 500,
    trackedAs,
    heldTags = '',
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
  const tracked = trackedAs && !from;
  const held = (tracked && LIST_TAG.exec(heldTags)?.[1]) || '';
  const currentTag = tracked
    ? sql`app.list_tag(${trackedAs}, ${held})`
    : sql`null::text`;
  const { items, last, ...page } = await db.one<PageRow>(sql`
    select tag, array_to_string(items[1:${size}], ',') as items,
      case when cardinality(items) > ${size} then (
        select json_build_array(${raw(orderBy.map((key) => `edge -> '${key}'`).join(', '))})
        from (select items[${size}] as edge) as last_item
      ) end as last
    from (
      select tag, case when tag is distinct from ${held} then array(
        select row_to_json(item) from (
          select * from (${select}) item ${rest} order by ${order} limit ${size} + 1
        ) item
      ) end as items
      from (select ${currentTag} as tag offset 0) as version offset 0
    ) page`);
  const tag = from?.tag ?? page.tag ?? undefined;
  const next =
    last &&
    Buffer.from(JSON.stringify({ after: last, tag })).toString('base64url');
  return new RawJson(
    `{"items":[${items ?? ''}],"next":${JSON.stringify(next)}}`,
    tag,
  );
}
