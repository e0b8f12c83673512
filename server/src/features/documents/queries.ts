import { type Sql, sql } from '../../database';
import { type FileContent, type FileStore, newFileKey } from '../../files';
import { toApiError } from '../../http/toApiError';
import type { Edition } from './edition';

export const allDocuments = sql`
  select d.id, d.title, d.category, d.published_on, d.in_force_from, d.in_force_to, d.replaces_id,
    d.withdrawn, d.version, d.change_note, d.uploaded_on, d.size_bytes, d.sha256, d.page_count,
    d.searchable, d.text_size_bytes, d.text_sha256,
    format('/documents/%s/file?version=%s', d.id, d.version) as file_path,
    format('/documents/%s/text?version=%s', d.id, d.version) as text_path,
    newer.id as replaced_by_id, newer.in_force_from as replaced_from
  from documents d
  left join lateral (
    select id, in_force_from from documents where replaces_id = d.id
    order by withdrawn, in_force_from nulls first, id limit 1
  ) newer on true`;

export function oneDocument(id: string): Sql {
  return sql`${allDocuments} where d.id = ${id}`;
}

/** Stores both files, then lets `write` name them in a row. A refused row leaves no file. */
export async function storeEdition<Result>(
  files: FileStore,
  pdf: FileContent,
  { facts, textFile }: Edition,
  write: (columns: Edition['facts']) => Promise<Result>,
): Promise<Result> {
  const keys = { pdf_key: newFileKey(), text_key: newFileKey() };
  await Promise.all([
    files.put(keys.pdf_key, pdf),
    files.put(keys.text_key, textFile),
  ]);
  try {
    return await write({ ...facts, ...keys });
  } catch (error) {
    // After an outage the row may have been written after all, so the nightly sweep decides.
    if (toApiError(error).status < 500)
      await Promise.all(Object.values(keys).map((key) => files.remove(key)));
    throw error;
  }
}
