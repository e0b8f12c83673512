import type { FeatureRoutes } from '../types';
import { accountsRoutes } from './accounts';
import { basemapRoutes } from './basemap';
import { calendarRoutes } from './calendar';
import { competitionsRoutes } from './competitions';
import { directoryRoutes } from './directory';
import { fieldReadyRoutes } from './fieldReady';
import { groundsRoutes } from './grounds';
import { incidentsRoutes } from './incidents';
import { mapRoutes } from './map';
import { markersRoutes } from './markers';
import { newsRoutes } from './news';
import { notificationsRoutes } from './notifications';
import { offersRoutes } from './offers';
import { queueRoutes } from './queue';
import { regulationsRoutes } from './regulations';

export const features: FeatureRoutes[] = [
  accountsRoutes,
  basemapRoutes,
  calendarRoutes,
  competitionsRoutes,
  directoryRoutes,
  fieldReadyRoutes,
  groundsRoutes,
  incidentsRoutes,
  mapRoutes,
  markersRoutes,
  newsRoutes,
  notificationsRoutes,
  offersRoutes,
  queueRoutes,
  regulationsRoutes,
];
