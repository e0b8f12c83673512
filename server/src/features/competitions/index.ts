import type { Feature } from '../Feature';
import { memberRoutes } from './memberRoutes';
import { staffRoutes } from './staffRoutes';
import { withdrawalRoute } from './withdrawalRoute';

export const competitionsFeature: Feature = {
  routes: [...memberRoutes, ...staffRoutes, withdrawalRoute],
};
