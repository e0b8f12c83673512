import type { Ground } from './ground';

export function groundsAsGeoJson(grounds: readonly Ground[]): string {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: grounds.map(({ name, registry_code, boundary }) => ({
      type: 'Feature',
      properties: { name, registry_code },
      geometry: boundary,
    })),
  });
}
