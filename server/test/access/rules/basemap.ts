import { defineRules, MEMBERS_AND_STAFF } from '../rules';

export default defineRules({
  seed: async () => undefined,
  tables: {},
  routes: {
    'GET /basemap': MEMBERS_AND_STAFF,
    'GET /basemap/:z/:x/:y': MEMBERS_AND_STAFF,
    'GET /basemap/pack': MEMBERS_AND_STAFF,
    'POST /basemap/sizes': MEMBERS_AND_STAFF,
    'POST /basemap/packs': MEMBERS_AND_STAFF,
  },
});
