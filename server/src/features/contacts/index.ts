import type { Feature } from '../Feature';

export const contactsFeature: Feature = { routes: [] };
