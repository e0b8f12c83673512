import * as z from 'zod';
import { type Marker, markerFieldsSchema } from './marker';

export const waypointSchema = markerFieldsSchema.pick({
  type: true,
  name: true,
  notes: true,
  lat: true,
  lon: true,
});
export type Waypoint = z.infer<typeof waypointSchema>;

export const previewedWaypointSchema = waypointSchema.extend({
  /** The fields that were longer in the file than a marker allows. */
  cut: z.array(z.enum(['name', 'notes'])),
});
export type PreviewedWaypoint = z.infer<typeof previewedWaypointSchema>;

export const markerPreviewSchema = z.object({
  items: z.array(previewedWaypointSchema),
  skipped: z.array(z.object({ name: z.string(), reason: z.string() })),
});
export type MarkerPreview = z.infer<typeof markerPreviewSchema>;

/** Five decimals are about a metre, and all that some GPS apps write. */
export function importKeyOf({ lat, lon }: Pick<Marker, 'lat' | 'lon'>): string {
  return `${Math.round(lat * 1e5)},${Math.round(lon * 1e5)}`;
}

type Placed = Pick<Marker, 'name' | 'lat' | 'lon' | 'import_key'>;

/**
 * The waypoints that the member does not have yet. Each marker stands for one
 * waypoint at the spot where it is or was imported, so renaming or dragging it
 * makes no twin, while a feeder and a camera on one tree both come in.
 */
export function newWaypoints<Point extends Waypoint>(
  waypoints: readonly Point[],
  markers: readonly Placed[],
): Point[] {
  const atSpot = new Map<string, Set<Placed>>();
  const spotsOf = (marker: Placed): string[] =>
    marker.import_key
      ? [marker.import_key, importKeyOf(marker)]
      : [importKeyOf(marker)];
  for (const marker of markers) {
    for (const spot of spotsOf(marker)) {
      atSpot.set(spot, (atSpot.get(spot) ?? new Set<Placed>()).add(marker));
    }
  }

  const claim = (point: Point, fits: (marker: Placed) => boolean): boolean => {
    for (const marker of atSpot.get(importKeyOf(point)) ?? []) {
      if (!fits(marker)) continue;
      for (const spot of spotsOf(marker)) atSpot.get(spot)?.delete(marker);
      return true;
    }
    return false;
  };

  return waypoints
    .filter((point) => !claim(point, ({ name }) => name === point.name))
    .filter((point) => !claim(point, () => true));
}
