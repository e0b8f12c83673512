import type { Feature } from '../Feature';

export const groundsFeature: Feature = { routes: [] };
