import type { FeatureRoutes } from '../types';

export const accountsRoutes: FeatureRoutes = {};
