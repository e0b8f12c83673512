import { photoRoutes } from '../../photos';
import type { Feature } from '../Feature';
import { markerRoutes } from './routes';

export const markersFeature: Feature = {
  routes: [...markerRoutes, ...photoRoutes('markers')],
};
