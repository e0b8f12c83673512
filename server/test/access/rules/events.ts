import { defineRules, EVERYONE, STAFF } from '../rules';

const body = () => ({
  title: 'Assembly',
  category: 'meeting',
  starts_at: '2030-05-04T10:00:00Z',
  ends_at: '2030-05-04T12:00:00Z',
});
const path = ({ id }) => `/events/${id}`;

export default defineRules({
  seed: ({ staff }) => staff.post('/events', body()),
  tables: {
    events: { read: EVERYONE, insert: STAFF, update: STAFF, delete: STAFF },
  },
  routes: {
    'GET /events': EVERYONE,
    'GET /staff/events': STAFF,
    'GET /staff/events/:id': {
      allow: STAFF,
      path: ({ id }) => `/staff/events/${id}`,
    },
    'POST /events': { allow: STAFF, path: () => '/events', body },
    'PUT /events/:id': { allow: STAFF, path, body },
    'DELETE /events/:id': { allow: STAFF, path },
  },
});
