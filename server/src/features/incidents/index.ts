import { incidentSchema } from '@hunting/core/incidents';
import { sql } from '../../database';
import { photoRoutes } from '../../photos';
import type { Feature } from '../Feature';
import { ownIncidents } from './queries';
import { exportRoutes } from './exportRoutes';
import { reportRoutes } from './reportRoutes';
import { triageRoutes } from './triageRoutes';

export const incidentsFeature: Feature = {
  lists: [
    {
      name: 'incidents',
      access: 'member',
      item: incidentSchema,
      select: ownIncidents,
      ofGround: (id) =>
        sql`select id from (${ownIncidents}) own where ground_id = ${id}`,
      follows: {
        grounds: (ids) =>
          sql`select id from (${ownIncidents}) own where ground_id = any(${ids})`,
      },
    },
  ],
  routes: [
    ...reportRoutes,
    ...photoRoutes('incidents'),
    ...triageRoutes,
    ...exportRoutes,
  ],
};
