import { photoRoutes } from '../../photos';
import type { Feature } from '../Feature';
import { exportRoutes } from './exportRoutes';
import { reportRoutes } from './reportRoutes';
import { triageRoutes } from './triageRoutes';

export const incidentsFeature: Feature = {
  routes: [
    ...reportRoutes,
    ...photoRoutes('incidents'),
    ...triageRoutes,
    ...exportRoutes,
  ],
};
