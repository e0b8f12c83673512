import {
  surroundingsQuerySchema,
  surroundingsSchema,
} from '@hunting/core/zones';
import { RawJson, route } from '../../../http';
import { isUnchanged, tagOf } from '../../../http/jsonReply';
import { shortSteps } from '../../../shortSteps';
import { WaitingLine } from '../../../WaitingLine';
import { gatherSurroundings } from './gather';
import { readSources } from './sources';

/** Each holds its whole answer in memory. */
const gatherings = new WaitingLine({
  atOnce: 8,
  atOnceEach: 2,
  mostWaiting: 500,
  longestWaitMs: 15_000,
});

export const surroundingsRoute = route({
  method: 'GET',
  url: '/grounds/:id/surroundings',
  access: 'member_or_staff',
  summary: 'The official grounds and the zones within 2 km of a ground',
  query: surroundingsQuerySchema,
  response: surroundingsSchema,
  async handler({ db, params, query, request, reply, signal, tokenHash }) {
    const sources = await readSources(db, params.id, query.own !== 'false');
    const tag = tagOf(JSON.stringify([sources.stamp, sources.ownZones]));
    const text = isUnchanged(request, reply, `W/"${tag}"`)
      ? ''
      : await gatherings.run(
          () => gatherSurroundings(db, shortSteps(signal), sources),
          { owner: tokenHash ?? undefined, signal },
        );
    return new RawJson(text, tag);
  },
});
