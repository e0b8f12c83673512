import type { FeatureRoutes } from '../types';

export const incidentsRoutes: FeatureRoutes = {};
