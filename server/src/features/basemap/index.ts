import type { Feature } from '../Feature';

export const basemapFeature: Feature = { routes: [] };
