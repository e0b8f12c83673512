import type { Feature } from '../Feature';

export const incidentsFeature: Feature = { routes: [] };
