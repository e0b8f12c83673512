import { randomUUID } from 'node:crypto';
import {
  markerLimits,
  markerTypes,
  type Waypoint,
} from '@hunting/core/markers';
import type { Client } from './client';

/** Scattered evenly over about 10 by 8 km around 42.8 N, 1.45 W. */
export function scatteredWaypoints(count: number): Waypoint[] {
  return Array.from({ length: count }, (_, at) => ({
    type: markerTypes[at % markerTypes.length] ?? 'other',
    name: `Marker ${at}`,
    notes: 'Follow the fence uphill, then left at the gate.',
    lat: 42.755 + ((at * 0.7548776662) % 1) * 0.09,
    lon: -1.5 + ((at * 0.569840291) % 1) * 0.1,
  }));
}

export async function postMarkers(
  member: Client,
  count: number,
): Promise<void> {
  const items = scatteredWaypoints(count).map((waypoint) => ({
    ...waypoint,
    id: randomUUID(),
  }));
  while (items.length > 0) {
    await member.post('/markers/batch', {
      items: items.splice(0, markerLimits.batch),
    });
  }
}

/** A register, as GeoJSON, of small square grounds. */
export function registerOfSquares(count: number): Buffer {
  const features = Array.from({ length: count }, (_, at) => {
    const [x, y] = [-2 + (at % 100) / 100, 42.5 + Math.floor(at / 100) / 100];
    const ring = [
      [x, y],
      [x + 0.009, y],
      [x + 0.009, y + 0.009],
      [x, y + 0.009],
      [x, y],
    ];
    return {
      type: 'Feature',
      properties: {
        name: `Hunting ground number ${at}`,
        registry_code: `SQ-${at}`,
      },
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
  });
  return Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
}
