import { empty, join, raw, type Sql, sql } from '../database';
import type { ChangeList } from './ChangeList';
import type { Snapshot, Viewpoint } from './cursor';

/** Who the caller is at this instant, and how far back a cursor may be. */
export interface Standing {
  instant: number;
  horizon: number;
  caller: string | null;
  is_member: boolean;
  is_staff: boolean;
  groups: string[];
}

/** The present, as `app.feed_head` gives it. */
export interface Head extends Standing, Snapshot {
  run: string;
  touched: string[];
  topics: Viewpoint['topics'] | null;
}

/** A stretch of one list in the order of its ids. */
export interface Slice {
  /** JSON objects, joined by commas. */
  changed: string | null;
  removed: string[] | null;
  count: number;
  bytes: number;
  /** The last id, when more follow. */
  cut_at: string | null;
}

export interface SliceOrder {
  list: ChangeList;
  from?: Viewpoint;
  target: Viewpoint;
  /** A condition on `id`. */
  among?: Sql;
  after: string;
  most: { count: number; bytes: number };
}

export function oldestUnseen({ next, open }: Snapshot): number {
  return open[0] ?? next;
}

function snapshotText(snapshot: Snapshot): string {
  return `${oldestUnseen(snapshot)}:${snapshot.next}:${snapshot.open.join()}`;
}

function viewpoint(seen?: Viewpoint): Sql {
  return seen
    ? sql`row(${snapshotText(seen.snapshot)}::pg_snapshot, ${seen.instant}::bigint,
        ${seen.groups}::uuid[], ${seen.topics}::jsonb)::app.viewpoint`
    : sql`null::app.viewpoint`;
}

function idsOf(selects: Sql[]): Sql {
  return selects.length === 0
    ? sql`'{}'::uuid[]`
    : sql`array(select distinct id from (${join(
        selects.map((select) => sql`(${select})`),
        ' union all ',
      )}) as every (id) order by id)`;
}

export function selectHead(groups: Sql[], since?: Viewpoint): Sql {
  return sql`select *, ${idsOf(groups)} as groups from app.feed_head(
    ${since ? snapshotText(since.snapshot) : null}, ${since?.instant ?? null}, ${since?.groups ?? []})`;
}

/** Of those that are `due`. Any that is left out follows a page's worth of bytes, and so cannot fit. */
function idsToBuild({ sizes }: ChangeList, bytes: number): Sql {
  const wanted = sql`array(select id from due where wanted)`;
  return sizes
    ? sql`array(select id from (
        select id, sum(bytes) over (order by id) - bytes as before
        from (${sizes}) as size where id = any(${wanted})) as running
      where before < ${bytes}::int)`
    : wanted;
}

/**
 * The placements say which ids to look at, and the list's own query, as the caller, gives the
 * records. The standing comes with them, to show that the caller is still who the round began with.
 * A full join is never a nested loop, whatever sizes the planner expects.
 */
export function selectSlice(
  groups: Sql[],
  { list, from, target, among, after, most }: SliceOrder,
): Sql {
  const followers = Object.entries(from ? (list.follows ?? {}) : {}).map(
    ([name, idsFor]) =>
      idsFor(
        sql`(select app.touched_ids(${name}, ${viewpoint(from)}))::uuid[]`,
      ),
  );
  return sql`
    with due as materialized (
      select id, held, wanted
      from app.pending(${list.name}, ${viewpoint(from)}, ${viewpoint(target)}, ${idsOf(followers)}, ${after})
      where (held or wanted) ${among ? sql`and ${among}` : empty}
      order by id limit ${most.count}::int + 1
    ), found as materialized (
      select id, row_to_json(item)::text as record, ${raw(list.alikeBy ?? 'id')} as rank
      from (${list.select}) item
      where id = any(${idsToBuild(list, most.bytes)})
    ), measured as (
      select *, row_number() over running <= ${most.count}::int
        and sum(size) over running - size < ${most.bytes}::int as fits
      from (select *, coalesce(octet_length(record), 0) as size from due full join found using (id)) as sized
      window running as (order by id rows unbounded preceding)
    )
    select *, ${idsOf(groups)} as groups from app.feed_standing(), (
      select string_agg(record, ',' order by rank) filter (where fits) as changed,
        array_agg(id) filter (where fits and held and record is null) as removed,
        count(*) filter (where fits) as count,
        coalesce(sum(size) filter (where fits), 0) as bytes,
        case when not bool_and(fits) then max(id::text collate "C") filter (where fits) end as cut_at
      from measured) as slice`;
}
