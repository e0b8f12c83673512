import type { FeatureRoutes } from '../types';

export const mapRoutes: FeatureRoutes = {};
