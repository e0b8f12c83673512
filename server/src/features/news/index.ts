import type { Feature } from '../Feature';

export const newsFeature: Feature = { routes: [] };
