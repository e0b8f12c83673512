import {
  groundSummarySchema,
  shapeSearchSchema,
  viewQuerySchema,
} from '@hunting/core/grounds';
import { shapeViewSchema } from '@hunting/core/zones';
import { sql } from '../../database';
import { listRoute, ON_SCROLL, route } from '../../http';
import { listedGrounds } from '../grounds/routes';
import { readView } from './shapes/readView';

export const registerBrowsingRoutes = [
  listRoute({
    url: '/staff/grounds',
    access: 'staff',
    summary: 'The official grounds by name, without boundaries',
    query: shapeSearchSchema,
    item: groundSummarySchema,
    list: ({ query: { q = '' } }) => ({
      select: sql`${listedGrounds} and owner_profile_id is null
        and (${q} = '' or strpos(app.folded(name || ' ' || registry_code), app.folded(${q})) > 0)`,
      orderBy: ['name', 'id'],
      ...ON_SCROLL,
    }),
  }),
  route({
    method: 'GET',
    url: '/staff/grounds/view',
    access: 'staff',
    summary: 'The official grounds in a view, simplified for drawing',
    query: viewQuerySchema,
    response: shapeViewSchema,
    handler: (context) =>
      readView(
        context,
        sql`
        select id, name, bbox, pg_column_size(boundary) / 10 as vertices,
          extract(epoch from updated_at)::text as version, boundary as shape
        from grounds where owner_profile_id is null and archived_at is null`,
      ),
  }),
];
