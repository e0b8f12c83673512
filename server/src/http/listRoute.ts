import { pageOf, pageQuerySchema } from '@hunting/core/api';
import type * as z from 'zod';
import { type Listing, listPage } from './listPage';
import { type Route, route, type RouteContext } from './route';

interface ListRoute<Query> extends Pick<Route, 'url' | 'access' | 'summary'> {
  /** For a list with filters: `pageQuerySchema`, extended. */
  query?: z.ZodType<Query>;
  item: z.ZodType;
  list(context: RouteContext<{ id: string }, Query>): Listing;
}

/** A GET that answers with one page of a list. */
export function listRoute<Query extends { cursor?: string }>({
  item,
  list,
  ...definition
}: ListRoute<Query>): Route {
  return route({
    method: 'GET',
    query: pageQuerySchema as z.ZodType<Query>,
    ...definition,
    response: pageOf(item),
    handler(context) {
      const { db, query, request } = context;
      const listing = list(context);
      // The others include searches.
      return listPage(listing.trackedAs ? db.brief : db, {
        ...listing,
        cursor: query.cursor,
        heldTags: request.headers['if-none-match'],
      });
    },
  });
}
