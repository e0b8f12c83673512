import { offerSchema, offerUseSchema } from '@hunting/core/offers';
import { sql } from '../../database';
import type { Feature } from '../Feature';
import { liveOffers, ownUses } from './queries';
import { figureRoutes } from './figureRoutes';
import { memberRoutes } from './memberRoutes';
import { shopRoutes } from './shopRoutes';
import { sponsorRoutes } from './sponsorRoutes';
import { staffRoutes } from './staffRoutes';

export const offersFeature: Feature = {
  lists: [
    {
      name: 'offers',
      access: 'member',
      item: offerSchema,
      select: liveOffers,
      follows: {
        sponsors: (ids) =>
          sql`select id from offers where sponsor_id = any(${ids})`,
      },
    },
    {
      name: 'offer_uses',
      access: 'member',
      item: offerUseSchema,
      select: ownUses,
    },
  ],
  routes: [
    ...memberRoutes,
    ...shopRoutes,
    ...staffRoutes,
    ...sponsorRoutes,
    ...figureRoutes,
  ],
};
