import type { Feature } from '../Feature';
import { figureRoutes } from './figureRoutes';
import { memberRoutes } from './memberRoutes';
import { shopRoutes } from './shopRoutes';
import { sponsorRoutes } from './sponsorRoutes';
import { staffRoutes } from './staffRoutes';

export const offersFeature: Feature = {
  routes: [
    ...memberRoutes,
    ...shopRoutes,
    ...staffRoutes,
    ...sponsorRoutes,
    ...figureRoutes,
  ],
};
