import type { Feature } from '../Feature';

export const markersFeature: Feature = { routes: [] };
