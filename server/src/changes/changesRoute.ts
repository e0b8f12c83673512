import {
  changesQuerySchema,
  changesSchema,
  listChangesOf,
} from '@hunting/core/changes';
import * as z from 'zod';
import { RawJson, type Route, route } from '../http';
import type { Services } from '../services';
import type { ChangeList } from './ChangeList';
import { readCursor, writeCursor } from './cursor';
import { PAGE_SIZE } from './Page';
import { readChanges } from './readChanges';

export function changesRoute(
  lists: ChangeList[],
  settingsTagOf: (services: Services) => string,
  pageSize = PAGE_SIZE,
): Route {
  return route({
    method: 'GET',
    url: '/changes',
    access: 'anyone',
    knowsCaller: true,
    summary:
      "What changed since the cursor, in every list that a phone keeps. A token adds the caller's lists",
    query: changesQuerySchema,
    response: changesSchema.extend({
      lists: z.object(
        Object.fromEntries(
          lists.map(({ name, item }) => [name, listChangesOf(item).optional()]),
        ),
      ),
    }),
    async handler({ db, system, query, services }) {
      const { keyedHash } = services;
      const { cursor, more, reset, page } = await readChanges({
        db,
        system,
        lists,
        pageSize,
        query,
        cursor: query.since ? readCursor(keyedHash, query.since) : undefined,
      });
      const facts = JSON.stringify({
        cursor: writeCursor(keyedHash, cursor),
        more,
        reset: reset !== undefined,
        reset_reason: reset,
        settings: settingsTagOf(services),
      });
      return new RawJson(
        `${facts.slice(0, -1)},"lists":${page.toText(query.columns)}}`,
      );
    },
  });
}
