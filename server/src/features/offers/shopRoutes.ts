import * as z from 'zod';
import { route, type Route } from '../../http';
import { PASS_PAGE_HEADERS, passPage } from './passPage';
import { checkPass, recordUse } from './scanPass';

function pageRoute(
  method: Route['method'],
  summary: string,
  scan: typeof checkPass,
): Route {
  return route({
    method,
    url: '/pass/:token',
    access: 'anyone',
    summary,
    params: z.object({ token: z.string() }),
    response: PASS_PAGE_HEADERS['content-type'],
    async handler({ params: { token }, services, reply }) {
      const { FEDERATION_NAME: name, FEDERATION_TIME_ZONE: timeZone } =
        services.settings;
      const page = passPage(await scan(services, token), { name, timeZone });
      reply.headers(PASS_PAGE_HEADERS);
      return page;
    },
  });
}

export const shopRoutes = [
  pageRoute(
    'GET',
    'The page that tells a shop whether a pass is valid',
    checkPass,
  ),
  pageRoute(
    'POST',
    'Record a use of a valid pass, and answer with the page',
    recordUse,
  ),
];
