import { markerSchema } from '@hunting/core/markers';
import { sql } from '../../database';
import { photoRoutes } from '../../photos';
import type { Feature } from '../Feature';
import { markerRoutes } from './routes';

export const markersFeature: Feature = {
  lists: [
    {
      name: 'markers',
      access: 'member',
      item: markerSchema,
      select: sql`select * from markers`,
      alikeBy: 'created_at',
      ofGround: (id) => sql`select id from markers where ground_id = ${id}`,
    },
  ],
  routes: [...markerRoutes, ...photoRoutes('markers')],
};
