import type { Feature } from '../Feature';
import { readerRoutes } from './readerRoutes';
import { prepareSearch } from './search';
import { staffRoutes } from './staffRoutes';

export const documentsFeature: Feature = {
  routes: [...readerRoutes, ...staffRoutes],
  start: async (services) => prepareSearch(services),
};
