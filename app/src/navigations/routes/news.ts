import type { FeatureRoutes } from '../types';

export const newsRoutes: FeatureRoutes = {};
