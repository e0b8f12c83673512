import {
  documentInputSchema,
  documentSchema,
  documentVersionSchema,
} from '@hunting/core/documents';
import { limits } from '@hunting/core/limits';
import { sql } from '../../database';
import { invalidInput, refusal } from '../../errors/ApiError';
import { recordRoutes } from '../../staffRecords';
import { runInWorker } from '../../workerPool';
import { type Edition, filesOf, READING_CAPS } from './edition';
import { allDocuments } from './queries';

export const staffRoutes = recordRoutes({
  table: 'documents',
  noun: 'a document',
  input: documentInputSchema,
  record: documentSchema,
  select: allDocuments,
  list: () => ({
    orderBy: ['published_on', 'id'],
    descending: true,
    trackedAs: ['documents', 'replaced_documents'],
  }),
  readers: { access: 'anyone' },
  file: {
    upload: { maxBytes: limits.pdfBytes, label: 'pdf' },
    async prepare({ file: { path, ticket } }) {
      const edition = await runInWorker<Edition>(
        'readPdf',
        { path },
        { ...READING_CAPS, ticket },
      );
      return filesOf({ path }, edition);
    },
    hashColumn: 'sha256',
    checkReplacement(row, { change_note }, { sha256 }) {
      if (!change_note) throw invalidInput('changeNote', 'change_note');
      // With the same note, it is this upload again after a lost reply.
      if (sha256 === row.sha256 && change_note !== row.change_note)
        throw refusal('same_file', { version: Number(row.version) }).at('file');
    },
    route: { method: 'POST', name: 'versions', body: documentVersionSchema },
  },
  // What it replaced stays replaced, by whatever replaced it.
  beforeDelete: (id) => sql`
    update documents set replaces_id = (select replaces_id from documents where id = ${id})
    where replaces_id = ${id}`,
});
