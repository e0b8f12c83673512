import type { FeatureRoutes } from '../types';

export const directoryRoutes: FeatureRoutes = {};
