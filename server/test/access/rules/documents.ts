import { publishPdf } from '../../../../testing/pdfFixtures';
import { defineRules, EVERYONE, STAFF } from '../rules';

export default defineRules({
  seed: ({ staff }) => publishPdf(staff, ['Open season']),
  tables: {
    documents: { read: EVERYONE, insert: STAFF, update: STAFF, delete: STAFF },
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
