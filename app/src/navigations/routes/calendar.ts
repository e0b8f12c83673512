import type { FeatureRoutes } from '../types';

export const calendarRoutes: FeatureRoutes = {};
