import { ownZoneSchema, zoneExtentSchema } from '@hunting/core/zones';
import { sql } from '../../database';
import { listRoute } from '../../http';
import type { Feature } from '../Feature';
import { forgetUnusedZoneImports, zoneImportRoutes } from './layers/imports';
import { layerRoutes } from './layers/layerRoutes';
import { ownZoneRoutes, ownZones } from './ownZones';
import { registerBrowsingRoutes } from './registerBrowsing';
import { staffZoneRoutes } from './staffZones';
import { surroundingsRoute } from './surroundings/route';

const extents = sql`select id, bbox, revision from zone_extents`;

export const zonesFeature: Feature = {
  lists: [
    {
      name: 'zones',
      access: 'member',
      item: ownZoneSchema,
      select: ownZones,
      sizes: sql`select id, octet_length(geometry) as bytes from private_zones`,
    },
    {
      name: 'zone_extents',
      access: 'member',
      item: zoneExtentSchema,
      select: extents,
    },
  ],
  routes: [
    ...ownZoneRoutes,
    ...staffZoneRoutes,
    ...zoneImportRoutes,
    ...layerRoutes,
    ...registerBrowsingRoutes,
    surroundingsRoute,
    listRoute({
      url: '/zone-extents',
      access: 'member',
      summary:
        'How far each layer and each zone that staff drew reaches, and its revision',
      item: zoneExtentSchema,
      list: () => ({
        select: extents,
        orderBy: ['id'],
        trackedAs: ['zone_extents'],
      }),
    }),
  ],
  nightly: { forgetUnusedZoneImports },
};
