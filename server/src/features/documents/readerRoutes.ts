import { pageOf } from '@hunting/core/api';
import {
  documentHitSchema,
  documentSearchSchema,
} from '@hunting/core/documents';
import * as z from 'zod';
import { type Sql, sql } from '../../database';
import { refusal } from '../../errors/ApiError';
import {
  attachAs,
  route,
  type RouteContext,
  storedFile,
  storedText,
} from '../../http';
import { shelfOf } from './search';

const FILE_NAME_LENGTH = 100;
const versionQuery = z.object({ version: z.coerce.number().int().optional() });
const textQuery = versionQuery.extend({
  /** The start of the text's SHA-256, since one version's text can be made anew. */
  text: z.string().optional(),
});

interface StoredVersion {
  title: string;
  version: number;
  key: string;
  size: number;
  tag: string;
}

async function findVersion(
  {
    db,
    params,
    query,
  }: RouteContext<{ id: string }, z.infer<typeof textQuery>>,
  file: Sql,
): Promise<StoredVersion> {
  const stored = await db.one<StoredVersion>(
    sql`select title, version, ${file} from documents where id = ${params.id}`,
  );
  if (
    (query.version ?? stored.version) !== stored.version ||
    !stored.tag.startsWith(query.text ?? '')
  )
    throw refusal('old_version');
  return stored;
}

export const readerRoutes = [
  route({
    method: 'GET',
    url: '/documents/search',
    access: 'anyone',
    summary: 'Pages that have every word, those with the exact phrase first',
    query: documentSearchSchema,
    response: pageOf(documentHitSchema),
    handler: ({ db, query, services, signal }) =>
      shelfOf(services).search(db, query, signal),
  }),
  route({
    method: 'GET',
    url: '/documents/:id/file',
    access: 'anyone',
    summary: 'The PDF, whole or by range',
    query: versionQuery,
    response: 'application/pdf',
    async handler(context) {
      const stored = await findVersion(
        context,
        sql`pdf_key as key, size_bytes as size, sha256 as tag`,
      );
      attachAs(
        context.reply,
        `${[...stored.title].slice(0, FILE_NAME_LENGTH).join('')}.pdf`,
      );
      return storedFile(context, stored);
    },
  }),
  route({
    method: 'GET',
    url: '/documents/:id/text',
    access: 'anyone',
    summary: "The document's outline, text and search index, for use offline",
    query: textQuery,
    response: 'application/x-ndjson',
    handler: async (context) =>
      storedText(
        context,
        await findVersion(
          context,
          sql`text_key as key, text_size_bytes as size, text_sha256 as tag`,
        ),
      ),
  }),
];
