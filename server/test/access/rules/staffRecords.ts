import { defineRules, STAFF } from '../rules';

export default defineRules({
  seed: ({ staff }) => staff.post('/sponsors', { name: 'Attempted' }),
  tables: { create_attempts: { read: STAFF, insert: STAFF, update: STAFF } },
  routes: {},
});
