import type { Feature } from '../Feature';
import { readerRoutes } from './readerRoutes';
import { staffRoutes } from './staffRoutes';

export const documentsFeature: Feature = {
  routes: [...readerRoutes, ...staffRoutes],
};
