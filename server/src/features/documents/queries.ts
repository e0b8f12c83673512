import { type Sql, sql } from '../../database';

/** A withdrawn document replaces nothing, but what replaces it also replaces its predecessor. */
export const allDocuments = sql`
  select d.id, d.title, d.category, d.published_on, d.in_force_from, d.in_force_to, d.replaces_id,
    d.withdrawn, d.version, d.change_note, d.uploaded_on, d.size_bytes, d.sha256, d.page_count,
    d.searchable, d.text_size_bytes, d.text_sha256, d.edit_version,
    format('/documents/%s/file?version=%s', d.id, d.version) as file_path,
    format('/documents/%s/text?version=%s&text=%s', d.id, d.version, left(d.text_sha256, 16)) as text_path,
    newer.id as replaced_by_id, newer.in_force_from as replaced_from
  from documents d
  left join lateral (
    with recursive later as (
      select id, in_force_from, withdrawn from documents where replaces_id = d.id
      union
      select next.id, next.in_force_from, next.withdrawn
      from later join documents next on next.replaces_id = later.id where later.withdrawn
    )
    select id, in_force_from from later where not withdrawn
    order by in_force_from nulls first, id limit 1
  ) newer on true`;

/** These documents, and the earlier ones that their successors replace through a withdrawn one. */
export function withPredecessors(ids: Sql): Sql {
  return sql`
    with recursive earlier as (
      select id, replaces_id, withdrawn from documents where id = any(${ids})
      union
      select d.id, d.replaces_id, d.withdrawn
      from earlier join documents d on d.id = earlier.replaces_id where earlier.withdrawn
    )
    select id from earlier`;
}
