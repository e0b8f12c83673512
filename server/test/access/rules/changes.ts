import { beginRun } from '../../../src/changes';
import { defineRules, EVERYONE } from '../rules';

export default defineRules({
  seed: ({ server }) => beginRun(server.services),
  tables: { 'app.feed': {}, 'app.past_runs': {}, 'app.placements': {} },
  routes: { 'GET /changes': { allow: EVERYONE, path: () => '/changes' } },
});
