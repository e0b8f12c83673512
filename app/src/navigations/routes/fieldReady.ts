import type { FeatureRoutes } from '../types';

export const fieldReadyRoutes: FeatureRoutes = {};
