import type { Feature } from '../Feature';

export const competitionsFeature: Feature = { routes: [] };
