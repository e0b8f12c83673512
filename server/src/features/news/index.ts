import type { Feature } from '../Feature';
import { memberRoutes } from './memberRoutes';
import { staffRoutes } from './staffRoutes';

export const newsFeature: Feature = {
  routes: [...memberRoutes, ...staffRoutes],
};
