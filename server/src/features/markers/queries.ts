import { randomUUID } from 'node:crypto';
import {
  type MarkerChanges,
  markerLimits,
  type NewMarker,
  newMarkerSchema,
} from '@hunting/core/markers';
import {
  insertValues,
  raw,
  setColumns,
  type Sql,
  sql,
  fail,
} from '../../database';
import { deleteStands } from '../deleteStands';
import { isLatestEdit, unlessEditedSince } from '../replay/latestEdit';
import { refusal } from '../../errors/ApiError';

/** A ground may have been deleted while the marker waited on a phone. The marker stays. */
function groundOrNone(id: string | null | undefined): Sql | null | undefined {
  return id
    ? sql`(select id from grounds where id = ${id})`
    : (id as null | undefined);
}

/** Now if none is given, and within what a clock can truly have shown. */
function timeMade(given: Sql): Sql {
  return sql`greatest(least(${given}, now()), 'epoch')`;
}

/** One statement. A repeat gives the marker as it is now. */
export function insertMarker({ id, ...marker }: NewMarker): Sql {
  const checkedId = id
    ? sql`(select ${id}::uuid where app.refuse_if_deleted(${id}))`
    : randomUUID();
  const values = {
    ...marker,
    id: checkedId,
    ground_id: groundOrNone(marker.ground_id),
    created_at: timeMade(sql`${marker.created_at ?? null}::timestamptz`),
  };
  return sql`
    insert into markers ${insertValues(values)}
    on conflict (id) do update set name = markers.name
    returning *`;
}

const givenColumns = raw(
  newMarkerSchema
    .omit({ ground_id: true, created_at: true })
    .keyof()
    .options.join(),
);

/** Leaves out the markers that are there already or have been deleted. */
export function insertMarkers(markers: NewMarker[]): Sql {
  const rows = markers.map((marker) => ({ notes: '', ...marker }));
  return sql`
    insert into markers (ground_id, created_at, ${givenColumns})
    select (select id from grounds where id = given.ground_id),
      ${timeMade(sql`created_at`)}, ${givenColumns}
    from jsonb_populate_recordset(null::markers, ${JSON.stringify(rows)}) as given
    where not app.is_deleted(id)
    on conflict do nothing`;
}

/** Changes the given fields alone, and only the first time that the key is seen. */
export function changeMarker(
  id: string,
  {
    added_checks = [],
    removed_check_ids = [],
    ground_id,
    saved_at,
    ...fields
  }: MarkerChanges,
  writeKey: string | null,
): Sql[] {
  const added = sql`(select coalesce(jsonb_agg(entry), '[]')
    from jsonb_array_elements(${JSON.stringify(added_checks)}) as entry
    where ${isLatestEdit(id, sql`entry ->> 'id'`, saved_at)})`;
  const removed = sql`array(select gone from unnest(${removed_check_ids}::uuid[]) as gone
    where ${isLatestEdit(id, sql`gone::text`, saved_at)})`;
  const checks =
    added_checks.length + removed_check_ids.length > 0
      ? sql`app.merge_checks(checks, ${added}, ${removed}, ${markerLimits.checks})`
      : undefined;
  const changes = setColumns({
    ...unlessEditedSince(id, saved_at, {
      ...fields,
      ground_id: groundOrNone(ground_id),
    }),
    checks,
    updated_at: sql`now()`,
  });
  return [
    sql`select app.refuse_if_deleted(${id})`,
    // Fails inside the transaction, so that the key is not spent.
    sql`select ${fail(refusal('not_found'))}
      where not exists (select from markers where id = ${id})`,
    sql`update markers set ${changes} where id = ${id} and (select app.first_use(${writeKey}))`,
    sql`select * from markers where id = ${id}`,
  ];
}

/** An id that has not arrived yet is marked too, so that a late create cannot bring it back. */
export function deleteMarker(id: string, writeKey: string | null): Sql[] {
  return [
    sql`select ${fail(refusal('not_found'))} where app.is_anothers_marker(${id})`,
    sql`select app.mark_deleted(${id}) where ${deleteStands(id, writeKey)}`,
    sql`delete from markers where id = ${id} and (select app.is_deleted(${id}))`,
  ];
}
