import type { Feature } from '../Feature';

export const offersFeature: Feature = { routes: [] };
