import type { FeatureRoutes } from '../types';

export const markersRoutes: FeatureRoutes = {};
