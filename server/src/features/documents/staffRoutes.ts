import { DONE, doneSchema, idParamsSchema } from '@hunting/core/api';
import {
  documentChangeSchema,
  documentInputSchema,
  documentSchema,
  documentVersionSchema,
  type LibraryDocument,
} from '@hunting/core/documents';
import { limits } from '@hunting/core/limits';
import { setColumns, sql } from '../../database';
import { ApiError, route, type RouteContext } from '../../http';
import { runInWorker } from '../../workerPool';
import { createOnce, newRecordId } from '../createOnce';
import type { Edition } from './edition';
import { oneDocument, storeEdition } from './queries';

const upload = { maxBytes: limits.pdfBytes, label: 'A PDF' };

/** What a repeated upload clears, should it leave these out. */
const BLANK_DETAILS = {
  in_force_from: null,
  in_force_to: null,
  replaces_id: null,
};

async function storeUpload<Result>(
  { file: { path }, services }: RouteContext,
  write: (columns: Edition['facts']) => Promise<Result>,
): Promise<Result> {
  const edition = await runInWorker<Edition>(
    'readPdf',
    { path },
    { seconds: 120, megabytes: 1024 },
  );
  return storeEdition(services.files, { path }, edition, write);
}

export const staffRoutes = [
  route({
    method: 'POST',
    url: '/documents',
    access: 'staff',
    summary: 'Publish a PDF',
    upload,
    body: documentInputSchema,
    response: documentSchema,
    status: 201,
    handler(context) {
      const id = newRecordId(context);
      return storeUpload(context, (columns) =>
        context.db.json(
          sql`${createOnce(id, 'documents', { ...BLANK_DETAILS, ...context.body, ...columns })},
            version = documents.version + (documents.sha256 <> excluded.sha256)::int`,
          oneDocument(id),
        ),
      );
    },
  }),
  route({
    method: 'POST',
    url: '/documents/:id/versions',
    access: 'staff',
    summary: 'Publish a new version under the same id',
    upload,
    params: idParamsSchema,
    body: documentVersionSchema,
    response: documentSchema,
    async handler(context) {
      const { db, params, body } = context;
      const current = await db.one<LibraryDocument>(oneDocument(params.id));
      return storeUpload(context, (columns) => {
        // With the same note, it is this upload again after a lost reply.
        if (
          columns.sha256 === current.sha256 &&
          body.change_note !== current.change_note
        )
          throw new ApiError(
            409,
            'same_file',
            `This file is already published, as version ${current.version}. Choose the changed one.`,
            'file',
          );
        return db.json(
          sql`update documents
            set ${setColumns({ ...body, ...columns })}, uploaded_on = app.today(),
              version = version + (sha256 <> ${columns.sha256})::int
            where id = ${params.id}`,
          oneDocument(params.id),
        );
      });
    },
  }),
  route({
    method: 'PUT',
    url: '/documents/:id',
    access: 'staff',
    summary: "Change a document's details, or withdraw it",
    params: idParamsSchema,
    body: documentChangeSchema,
    response: documentSchema,
    handler: ({ db, params: { id }, body }) =>
      db.json(
        sql`update documents set ${setColumns(body)} where id = ${id}`,
        oneDocument(id),
      ),
  }),
  route({
    method: 'DELETE',
    url: '/documents/:id',
    access: 'staff',
    summary: 'Delete a document and its files',
    params: idParamsSchema,
    response: doneSchema,
    async handler({ db, params: { id } }) {
      await db.rows(
        // What it replaced stays replaced, by whatever replaced it.
        sql`update documents set replaces_id = (select replaces_id from documents where id = ${id})
          where replaces_id = ${id}`,
        sql`delete from documents where id = ${id}`,
      );
      return DONE;
    },
  }),
];
