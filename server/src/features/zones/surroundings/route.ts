import {
  surroundingsQuerySchema,
  surroundingsSchema,
} from '@hunting/core/zones';
import { RawJson, route } from '../../../http';
import { isUnchanged, tagOf } from '../../../http/jsonReply';
import { shortSteps } from '../../../shortSteps';
import { gatherSurroundings } from './gather';
import { readSources } from './sources';

export const surroundingsRoute = route({
  method: 'GET',
  url: '/grounds/:id/surroundings',
  access: 'member_or_staff',
  summary: 'The official grounds and the zones within 2 km of a ground',
  query: surroundingsQuerySchema,
  response: surroundingsSchema,
  async handler({ db, params, query, request, reply, signal }) {
    const sources = await readSources(db, params.id, query.own !== 'false');
    const tag = tagOf(JSON.stringify([sources.stamp, sources.ownZones]));
    const text = isUnchanged(request, reply, `W/"${tag}"`)
      ? ''
      : await gatherSurroundings(db, shortSteps(signal), sources);
    return new RawJson(text, tag);
  },
});
