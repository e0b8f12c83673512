import { publishPdf } from '../../../../testing/pdfFixtures';
import { sql } from '../../../src/database';
import { defineRules, EVERYONE, STAFF } from '../rules';

export default defineRules({
  async seed({ staff, server }) {
    const document = await publishPdf(staff, ['Open season']);
    await server.system.rows(
      sql`insert into document_readings values (${document.id}, 1, null, now())`,
      sql`insert into scanned_pages (document_id, page) values (${document.id}, 1)`,
    );
    return document;
  },
  tables: {
    documents: { read: EVERYONE, insert: STAFF, update: STAFF, delete: STAFF },
    document_readings: { read: STAFF },
    scanned_pages: { read: STAFF },
  },
  routes: {
    'GET /documents': { allow: EVERYONE, path: () => '/documents' },
    'GET /documents/search': {
      allow: EVERYONE,
      path: () => '/documents/search?q=season',
    },
    'GET /documents/:id/file': {
      allow: EVERYONE,
      path: (document) => document.file_path,
    },
    'GET /documents/:id/text': {
      allow: EVERYONE,
      path: (document) => document.text_path,
    },
    'GET /staff/documents': STAFF,
    'GET /staff/document-readings': STAFF,
    'GET /staff/documents/:id': {
      allow: STAFF,
      path: ({ id }) => `/staff/documents/${id}`,
    },
    'POST /documents': STAFF,
    'POST /documents/:id/versions': STAFF,
    'PUT /documents/:id': {
      allow: STAFF,
      path: ({ id }) => `/documents/${id}`,
      body: () => ({ withdrawn: true }),
    },
    'DELETE /documents/:id': {
      allow: STAFF,
      path: ({ id }) => `/documents/${id}`,
      body: () => ({}),
    },
  },
});
