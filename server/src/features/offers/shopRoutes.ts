import { idSchema } from '@hunting/core/api';
import * as z from 'zod';
import { route, type RouteContext } from '../../http';
import { PASS_PAGE_HEADERS, passPage, type Scan } from './passPage';
import { checkPass, recordUse } from './scanPass';

const page = {
  url: '/pass/:token',
  access: 'anyone',
  params: z.object({ token: z.string() }),
  response: PASS_PAGE_HEADERS['content-type'],
} as const;

function show({ services, reply }: RouteContext, scan: Scan): string {
  const { FEDERATION_NAME: name, FEDERATION_TIME_ZONE: timeZone } =
    services.settings;
  reply.headers(PASS_PAGE_HEADERS);
  return passPage(scan, { name, timeZone });
}

export const shopRoutes = [
  route({
    ...page,
    method: 'GET',
    summary: 'The page that tells a shop whether a pass is valid',
    async handler(context) {
      return show(context, await checkPass(context, context.params.token));
    },
  }),
  route({
    ...page,
    method: 'POST',
    summary: 'Record a use of a valid pass, and answer with the page',
    body: z.object({ use_id: idSchema.optional() }),
    async handler(context) {
      const { params, body } = context;
      return show(context, await recordUse(context, params.token, body.use_id));
    },
  }),
];
