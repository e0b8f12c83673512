import type { Feature } from '../Feature';
import { memberRoutes } from './memberRoutes';
import { staffRoutes } from './staffRoutes';

export const competitionsFeature: Feature = {
  routes: [...memberRoutes, ...staffRoutes],
};
