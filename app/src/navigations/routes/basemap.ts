import type { FeatureRoutes } from '../types';

export const basemapRoutes: FeatureRoutes = {};
