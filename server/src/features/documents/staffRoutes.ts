import { randomUUID } from 'node:crypto';
import { DONE, doneSchema, idParamsSchema } from '@hunting/core/api';
import {
  documentChangeSchema,
  documentInputSchema,
  documentSchema,
  documentVersionSchema,
} from '@hunting/core/documents';
import { limits } from '@hunting/core/limits';
import { insertValues, setColumns, sql } from '../../database';
import { route, type RouteContext } from '../../http';
import { runInWorker } from '../../workerPool';
import type { Edition } from './edition';
import { oneDocument, storeEdition } from './queries';

const upload = { maxBytes: limits.pdfBytes, label: 'A PDF' };

async function storeUpload<Result>(
  { file: { path }, services }: RouteContext,
  write: (columns: object) => Promise<Result>,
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
      const id = randomUUID();
      return storeUpload(context, (columns) =>
        context.db.json(
          sql`insert into documents ${insertValues({ id, ...context.body, ...columns })}`,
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
      await db.one(oneDocument(params.id));
      return storeUpload(context, (columns) =>
        db.json(
          sql`update documents
            set ${setColumns({ ...body, ...columns })}, version = version + 1, uploaded_on = app.today()
            where id = ${params.id}`,
          oneDocument(params.id),
        ),
      );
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
