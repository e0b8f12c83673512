import type { FeatureRoutes } from '../types';

export const competitionsRoutes: FeatureRoutes = {};
