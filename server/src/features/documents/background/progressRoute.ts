import { documentReadingsSchema } from '@hunting/core/documents';
import { sql } from '../../../database';
import { route } from '../../../http';
import { READER_VERSION } from '../edition';
import { TRIES } from './Turn';

export const progressRoute = route({
  method: 'GET',
  url: '/staff/document-readings',
  access: 'staff',
  summary: 'The documents whose text is being read, or could not all be read',
  response: documentReadingsSchema,
  handler: async ({ db }) => ({
    items: await db.rows(sql`
      select d.id as document_id,
        case when d.reader_version >= ${READER_VERSION} then 'finished'
          when r.failures >= ${TRIES} then 'failed'
          when count(page) > 0 then 'recognising' else 'waiting' end as state,
        count(page) as pages,
        count(page) filter (where text is not null or p.failures >= ${TRIES}) as pages_done,
        coalesce(json_agg(page order by page) filter (where text is null and p.failures >= ${TRIES}), '[]')
          as failed_pages
      from documents d
      left join document_readings r on r.document_id = d.id
      left join scanned_pages p on p.document_id = d.id
      where d.reader_version < ${READER_VERSION} or r.document_id is not null
      group by d.id, r.document_id order by d.id`),
  }),
});
