import type { FeatureRoutes } from '../types';

export const offersRoutes: FeatureRoutes = {};
