import type { FeatureRoutes } from '../types';

export const queueRoutes: FeatureRoutes = {};
