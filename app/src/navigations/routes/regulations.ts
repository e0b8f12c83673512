import type { FeatureRoutes } from '../types';

export const regulationsRoutes: FeatureRoutes = {};
