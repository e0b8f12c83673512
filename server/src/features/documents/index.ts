import type { Feature } from '../Feature';

export const documentsFeature: Feature = { routes: [] };
