import { incidentSchema } from '@hunting/core/incidents';
import { type Sql, sql } from '../../database';
import { photoRoutes } from '../../photos';
import type { Feature } from '../Feature';
import { ownIncidents } from './queries';
import { exportRoutes } from './exportRoutes';
import { reportRoutes } from './reportRoutes';
import { triageRoutes } from './triageRoutes';

function reportsOn(groundIds: Sql): Sql {
  return sql`select id from (${ownIncidents}) own where ground_id = any(${groundIds})`;
}

export const incidentsFeature: Feature = {
  lists: [
    {
      name: 'incidents',
      access: 'member',
      item: incidentSchema,
      select: ownIncidents,
      ofGround: (id) => reportsOn(sql`array[${id}::uuid]`),
      follows: { grounds: reportsOn, archived_grounds: reportsOn },
    },
  ],
  routes: [
    ...reportRoutes,
    ...photoRoutes('incidents'),
    ...triageRoutes,
    ...exportRoutes,
  ],
};
