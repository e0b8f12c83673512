import { defineRules, EVERYONE, STAFF } from '../rules';

const body = () => ({
  name: 'Emergency',
  group: 'emergency',
  phone_e164: '112',
});
const path = ({ id }) => `/contacts/${id}`;

export default defineRules({
  seed: ({ staff }) => staff.post('/contacts', body()),
  tables: {
    contacts: { read: EVERYONE, insert: STAFF, update: STAFF, delete: STAFF },
  },
  routes: {
    'GET /contacts': EVERYONE,
    'GET /staff/contacts': STAFF,
    'GET /staff/contacts/:id': {
      allow: STAFF,
      path: ({ id }) => `/staff/contacts/${id}`,
    },
    'POST /contacts': { allow: STAFF, path: () => '/contacts', body },
    'PUT /contacts/:id': { allow: STAFF, path, body },
    'DELETE /contacts/:id': { allow: STAFF, path },
  },
});
