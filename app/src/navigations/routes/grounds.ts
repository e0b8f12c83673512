import type { FeatureRoutes } from '../types';

export const groundsRoutes: FeatureRoutes = {};
